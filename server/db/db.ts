/** Runs plain SQL. Values in a `sql` template are always parameters; columns come back in camelCase. */
import type { Pool, PoolClient } from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';

export { raw, sql, type Sql };

/** Joins the conditions that are given with AND. */
export const allOf = (conditions: (Sql | false | '' | null | undefined)[]): Sql =>
  join([sql`true`, ...conditions.filter(Boolean)], ' AND ');

/** Values by column name. The names are written in the code, never taken from a request. */
export type Columns = Record<string, unknown>;

/** `(a, b) VALUES ($1, $2)`, for an INSERT. */
export const valuesOf = (columns: Columns): Sql =>
  sql`(${raw(Object.keys(columns).join(', '))}) VALUES (${join(Object.values(columns))})`;

/** `a = $1, b = $2`, for an UPDATE. A column whose value is undefined keeps the one it has. */
export const changesOf = (columns: Columns): Sql =>
  join(
    Object.entries(columns).map(
      ([name, value]) => sql`${raw(name)} = ${value === undefined ? raw(name) : value}`,
    ),
  );

export interface Db {
  /** A `prepared` statement is parsed once on each connection, and may keep its plan. */
  rows<Row>(query: Sql, options?: { prepared: boolean }): Promise<Row[]>;
  row<Row>(query: Sql): Promise<Row | undefined>;
  /** For a statement that always gives a row, such as INSERT … RETURNING. */
  one<Row>(query: Sql): Promise<Row>;
  /** Resolves to the number of rows changed. */
  run(query: Sql): Promise<number>;
  /** Commits when `work` resolves. Inside a transaction, `work` joins it. */
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
}

/** A connection whose peer has vanished would otherwise keep its request waiting for minutes. */
const IN_TIME = { query_timeout: 10_000 };

const camelCase = (name: string): string =>
  name.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());

/** Each takes memory in every connection, so any further ones run unprepared. */
const MOST_PREPARED = 100;
const statementNames = new Map<string, string>();

function nameOf(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED)
    statementNames.set(text, `statement ${statementNames.size}`);
  return statementNames.get(text);
}

function statements(client: Pool | PoolClient): Omit<Db, 'transaction'> {
  async function rows<Row>({ text, values }: Sql, { prepared = false } = {}): Promise<Row[]> {
    const name = prepared ? nameOf(text) : undefined;
    const result = await client.query({ name, text, values, rowMode: 'array', ...IN_TIME });
    const names = result.fields.map(({ name }) => camelCase(name));
    return result.rows.map((cells) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row as Row;
    });
  }
  return {
    rows,
    row: async <Row>(query: Sql) => (await rows<Row>(query))[0],
    async one<Row>(query: Sql) {
      const [row] = await rows<Row>(query);
      if (!row) throw new Error(`No row came from: ${query.text}`);
      return row;
    },
    run: async ({ text, values }) =>
      (await client.query({ text, values, ...IN_TIME })).rowCount ?? 0,
  };
}

export function createDb(pool: Pool): Db {
  return {
    ...statements(pool),
    async transaction(work) {
      const client = await pool.connect();
      const inside: Db = { ...statements(client), transaction: (more) => more(inside) };
      let broken = false;
      try {
        await inside.run(sql`BEGIN`);
        const result = await work(inside);
        await inside.run(sql`COMMIT`);
        return result;
      } catch (error) {
        await inside.run(sql`ROLLBACK`).catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}
