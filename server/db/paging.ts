/** Keyset paging. A cursor is the sort key of a page's last row, opaque to clients. */
import type { Page } from '../../core/api/endpoint';
import {
  id,
  object,
  parse,
  timestamp,
  type AnyObjectSchema,
  type InferType,
} from '../../core/validation';
import { invalidField } from '../http/problem';
import { sql, type Sql } from './db';

export type Cursor = string | null | undefined;

/** The key of a list that runs in order of time. */
const timeKey = object({ at: timestamp().required(), id: id().required() });

export function readCursor<S extends AnyObjectSchema>(
  keySchema: S,
  cursor: Cursor,
): InferType<S> | undefined {
  if (!cursor) return undefined;
  const key = new URLSearchParams(Buffer.from(cursor, 'base64url').toString());
  const parsed = parse(keySchema, Object.fromEntries(key));
  if (!parsed.ok) throw invalidField('cursor', 'form.invalid');
  return parsed.value;
}

/** Takes the rows of a query with `LIMIT size + 1`; the extra row tells that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  size: number,
  keyOf: (row: Row) => Record<string, string | number>,
  toItem: (row: Row) => Item,
): Page<Item> {
  const items = rows.slice(0, size).map((row) => toItem(row));
  const last = rows.length > size ? rows[size - 1] : undefined;
  if (!last) return { items, nextCursor: null };
  const key = new URLSearchParams();
  for (const [name, value] of Object.entries(keyOf(last))) key.set(name, String(value));
  return { items, nextCursor: Buffer.from(key.toString()).toString('base64url') };
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

/** The condition for the rows after a cursor, in a list ordered by a time and then by id. */
export function pastCursor(cursor: Cursor, columns: Sql, order: 'ASC' | 'DESC'): Sql {
  const key = readCursor(timeKey, cursor);
  if (!key) return sql`true`;
  return order === 'ASC'
    ? sql`(${columns}) > (${key.at}, ${key.id})`
    : sql`(${columns}) < (${key.at}, ${key.id})`;
}

export const byCreation = ({
  createdAt,
  id,
}: {
  createdAt: string;
  id: string;
}): InferType<typeof timeKey> => ({ at: createdAt, id });
