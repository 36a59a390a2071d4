import sql from 'sql-template-tag';
import type { Instant } from '../types/records';
import type { StoredState } from '../types/stored-state';
import { asList, asTable, type Connection } from './connection';

export class StateRepository {
  constructor(private readonly db: Connection) {}

  /** Keys that were never set are left out. */
  async get<Key extends keyof StoredState>(
    ...keys: Key[]
  ): Promise<Partial<Pick<StoredState, Key>>> {
    const rows = await this.db.all<{ key: Key; value: string }>(
      sql`SELECT key, value FROM app_state WHERE key IN ${asList(keys)}`,
    );
    const entries = rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]);
    return Object.fromEntries(entries) as Partial<Pick<StoredState, Key>>;
  }

  /** Nothing up to and including this moment is imported afterwards. */
  noteHistoryDeleted(now: Instant): Promise<void> {
    return this.set({ historyDeletedAt: now, importFloor: now + 1 });
  }

  set(values: Partial<StoredState>): Promise<void> {
    const rows = Object.entries(values).map(([name, value]) => ({
      name,
      json: JSON.stringify(value),
    }));
    return this.db.run(
      sql`REPLACE INTO app_state SELECT * FROM ${asTable(rows, ['name', 'json'])}`,
    );
  }
}
