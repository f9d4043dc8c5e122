/** The lists that moderators work from. */
import type { Page } from '../../core/api/endpoint';
import { FLAGS_THAT_HIDE, TARGET_TYPES, type Case, type Target } from '../../core/moderation/flags';
import { id, object, timestamp, whole } from '../../core/validation';
import { personColumn, toPerson, type PersonRow } from '../accounts/people';
import { allOf, sql, type Sql } from '../db/db';
import { pastCursor, readCursor, toPage, type Cursor } from '../db/paging';
import type { Viewing } from '../http/route';
import { KINDS } from './targets';

const PAGE_SIZE = 20;

interface CaseRow extends Target {
  author: PersonRow | null;
  hidden: boolean;
  reasons: string[];
  rank: number;
  at: string;
}

const COLUMNS = sql`
  t.target_type, t.target_id, ${personColumn(sql`t.author_id`)} AS author, t.hidden_at IS NOT NULL AS hidden,
  ARRAY(SELECT reason FROM flags WHERE target_id = t.target_id AND state = 'open' ORDER BY created_at) AS reasons`;

/** Adds the items, with one query for each kind. */
async function pageOf({ db, now }: Viewing, publicUrl: string, query: Sql): Promise<Page<Case>> {
  const rows = await db.rows<CaseRow>(query);
  const items = new Map<string, Case['item']>();
  for (const type of TARGET_TYPES) {
    const ids = rows
      .filter(({ targetType }) => targetType === type)
      .map(({ targetId }) => targetId);
    if (ids.length === 0) continue;
    for (const item of await KINDS[type].load(db, ids, publicUrl, now)) items.set(item.id, item);
  }
  const page = toPage(
    rows,
    PAGE_SIZE,
    ({ rank, at, targetId }) => ({ rank, at, id: targetId }),
    ({ rank: _rank, at: _at, author, ...row }) =>
      ({
        id: row.targetId,
        ...row,
        author: author && toPerson(publicUrl, author),
        item: items.get(row.targetId),
      }) as Case,
  );
  return { ...page, items: page.items.filter(({ item }) => item) };
}

const queueKey = object({
  rank: whole(0, 1).required(),
  at: timestamp().required(),
  id: id().required(),
});

export function flaggedCases(
  call: Viewing,
  publicUrl: string,
  cursor: Cursor,
): Promise<Page<Case>> {
  const after = readCursor(queueKey, cursor);
  return pageOf(
    call,
    publicUrl,
    sql`
    WITH flagged AS (
      SELECT target_id, (count(*) < ${FLAGS_THAT_HIDE})::int AS rank, min(created_at) AS at
      FROM flags WHERE state = 'open' GROUP BY target_id
    ), page AS (
      SELECT * FROM flagged
      WHERE ${allOf([after && sql`(rank, at, target_id) > (${after.rank}, ${after.at}, ${after.id})`])}
      ORDER BY rank, at, target_id LIMIT ${PAGE_SIZE + 1}
    )
    SELECT ${COLUMNS}, page.rank, page.at
    FROM page, LATERAL (SELECT * FROM targets WHERE target_id = page.target_id LIMIT 1) t
    ORDER BY page.rank, page.at, t.target_id`,
  );
}

export const hiddenCases = (
  call: Viewing,
  publicUrl: string,
  cursor: Cursor,
): Promise<Page<Case>> =>
  pageOf(
    call,
    publicUrl,
    sql`
    SELECT ${COLUMNS}, 0 AS rank, t.hidden_at AS at FROM targets t
    WHERE t.hidden_at IS NOT NULL AND ${pastCursor(cursor, sql`t.hidden_at, t.target_id`, 'DESC')}
    ORDER BY t.hidden_at DESC, t.target_id DESC LIMIT ${PAGE_SIZE + 1}`,
  );
