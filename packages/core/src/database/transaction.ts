import type { SqlDriver } from '../types/sql-driver';

export async function inTransaction<Result>(
  driver: SqlDriver,
  work: () => Promise<Result>,
): Promise<Result> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK then fails. The first error
    // is the one that explains what happened.
    await Promise.allSettled([driver.exec('ROLLBACK')]);
    throw error;
  }
}
