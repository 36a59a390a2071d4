export type SqlValue = string | number | null;

/** The little that the app needs of SQLite, so that phones and Node run the same SQL. */
export interface SqlDriver {
  exec(script: string): Promise<void>;
  run(statement: string, values: SqlValue[]): Promise<void>;
  all<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
