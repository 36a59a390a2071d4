import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TrackRecord } from '@library-manager/core';
import { openNodeSqlite } from '@library-manager/core/node-sqlite';
import { SimulatedPhone } from '@library-manager/core/stand-in/simulated-phone';
import { BUILDS } from './serve';

export interface Seeding {
  start: number;
  recordsUrl: string;
  databaseUrl: string;
}

/** Lives a listener's past in Node, and returns the set-up that opens the stand-in build on it. */
export async function seedStandIn(
  start: number,
  records: TrackRecord[],
  live: (phone: SimulatedPhone) => Promise<void>,
): Promise<Seeding> {
  const file = join(BUILDS.standIn, 'seed.db');
  rmSync(file, { force: true });
  const phone = new SimulatedPhone({ start, records, driver: openNodeSqlite(file) });
  await phone.foreground();
  await live(phone);
  await phone.background();
  // SQLite in a browser cannot read a file that is marked as having a write-ahead log.
  await phone.driver.exec('PRAGMA journal_mode = DELETE');
  await phone.driver.close();
  writeFileSync(join(BUILDS.standIn, 'records.json'), JSON.stringify(records));
  return { start: phone.clock.now(), recordsUrl: '/records.json', databaseUrl: '/seed.db' };
}
