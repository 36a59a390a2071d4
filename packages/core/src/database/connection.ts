import sql, { raw, type Sql } from 'sql-template-tag';
import type { SqlDriver, SqlValue } from '../types/sql-driver';

/** A row as SQLite returns it, with 0 or 1 in place of each boolean. */
export type Stored<Shape> = {
  [Key in keyof Shape]: Shape[Key] extends boolean ? 0 | 1 : Shape[Key];
};

/** Runs `sql` templates, in which every value is bound and never becomes SQL text. */
export class Connection {
  constructor(private readonly driver: SqlDriver) {}

  all<Row>(query: Sql): Promise<Row[]> {
    return this.driver.all<Row>(query.sql, boundValues(query));
  }

  async first<Row>(query: Sql): Promise<Row | null> {
    const [row] = await this.all<Row>(query);
    return row ?? null;
  }

  /** The column named `value` of every row. */
  async values<Value>(query: Sql): Promise<Value[]> {
    const rows = await this.all<{ value: Value }>(query);
    return rows.map((row) => row.value);
  }

  async count(rows: Sql): Promise<number> {
    const [count = 0] = await this.values<number>(sql`SELECT count(*) AS value FROM (${rows})`);
    return count;
  }

  run(statement: Sql): Promise<void> {
    return this.driver.run(statement.sql, boundValues(statement));
  }

  exec(script: string): Promise<void> {
    return this.driver.exec(script);
  }
}

function boundValues(query: Sql): SqlValue[] {
  return query.values.map((value) =>
    typeof value === 'boolean' ? Number(value) : (value as SqlValue),
  );
}

/**
 * Presents many records as a table through one bound value. A statement for each record is
 * about twenty times slower in the app, where every call crosses to another thread.
 */
export function asTable<Row>(rows: readonly Row[], fields: readonly (keyof Row & string)[]): Sql {
  const columns = raw(fields.map((field, index) => `value ->> ${index} AS "${field}"`).join(', '));
  const json = JSON.stringify(rows.map((row) => fields.map((field) => row[field] ?? null)));
  return sql`(SELECT ${columns} FROM json_each(${json}))`;
}

/** A list for `IN`. */
export function asList(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}
