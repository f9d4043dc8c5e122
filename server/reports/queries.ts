import type { InputOf } from '../../core/api/endpoint';
import { optionalPhotoUrl } from '../../core/media/urls';
import type { createReport } from '../../core/reports/endpoints';
import { COOLDOWN_MS, FRESH_FOR_MS, SHOWN_FOR_MS, type Report } from '../../core/reports/report';
import { startOfHour } from '../../core/time';
import { personColumn, toPerson, type PersonRow } from '../accounts/people';
import { sql, type Db, type Sql } from '../db/db';
import { pastCursor, type Cursor } from '../db/paging';
import { hourOf } from '../forecast/queries';
import { shownTo } from '../moderation/visibility';

export const PAGE_SIZE = 20;

export interface ReportRow extends Omit<Report, 'author' | 'photoUrl'> {
  author: PersonRow | null;
  photoId: string | null;
}

export const toReport = (publicUrl: string, { author, photoId, ...row }: ReportRow): Report => ({
  ...row,
  author: author && toPerson(publicUrl, author),
  photoUrl: optionalPhotoUrl(publicUrl, photoId),
});

const COLUMNS = sql`
  r.id, r.beach_id, r.author_id, ${personColumn(sql`r.author_id`)} AS author, r.wave_band, r.crowd,
  r.wind, r.entry, r.comment, r.photo_id, r.distance_km IS NOT NULL AS verified,
  r.forecast -> 'waveHeightM' AS forecast_height_m,
  CASE WHEN r.hidden_at IS NULL THEN 'visible' ELSE 'hidden' END AS status, r.created_at`;

const visible = (viewerId?: string): Sql =>
  sql`r.hidden_at IS NULL AND ${shownTo(viewerId, sql`r.author_id`)}`;

const newestFirst = (db: Db, where: Sql, cursor: Cursor): Promise<ReportRow[]> =>
  db.rows(sql`
    SELECT ${COLUMNS} FROM reports r WHERE ${where} AND ${pastCursor(cursor, sql`r.created_at, r.id`, 'DESC')}
    ORDER BY r.created_at DESC, r.id DESC LIMIT ${PAGE_SIZE + 1}`);

export const reportsAt = (
  db: Db,
  beachId: string,
  viewerId: string | undefined,
  now: Date,
  cursor: Cursor,
): Promise<ReportRow[]> =>
  newestFirst(
    db,
    sql`r.beach_id = ${beachId} AND r.created_at > ${new Date(now.getTime() - SHOWN_FOR_MS)} AND ${visible(viewerId)}`,
    cursor,
  );

export const reportsBy = (db: Db, authorId: string, cursor: Cursor): Promise<ReportRow[]> =>
  newestFirst(db, sql`r.author_id = ${authorId}`, cursor);

export const freshReports = (
  db: Db,
  viewerId: string | undefined,
  now: Date,
): Promise<ReportRow[]> =>
  db.rows(sql`
    SELECT ${COLUMNS} FROM beaches b, LATERAL (
      SELECT * FROM reports r
      WHERE r.beach_id = b.id AND r.created_at > ${new Date(now.getTime() - FRESH_FOR_MS)} AND ${visible(viewerId)}
      ORDER BY r.created_at DESC LIMIT 1) r`);

export const publicReport = (db: Db, id: string): Promise<ReportRow | undefined> =>
  db.row(sql`SELECT ${COLUMNS} FROM reports r WHERE r.id = ${id} AND ${visible()}`);

export const reportsById = (db: Db, ids: string[]): Promise<ReportRow[]> =>
  db.rows(sql`SELECT ${COLUMNS} FROM reports r WHERE r.id = ANY (${ids})`);

/** Starts the wait before this person's next report here, or says how much of the last one is left. */
export async function startCooldown(
  db: Db,
  userId: string,
  beachId: string,
  now: Date,
): Promise<{ leftMs: number }> {
  const started = await db.run(sql`
    INSERT INTO report_cooldowns AS c VALUES (${userId}, ${beachId}, ${new Date(now.getTime() + COOLDOWN_MS)})
    ON CONFLICT (user_id, beach_id) DO UPDATE SET ends_at = excluded.ends_at WHERE c.ends_at <= ${now}`);
  if (started) return { leftMs: 0 };
  const { endsAt } = await db.one<{ endsAt: string }>(sql`
    SELECT ends_at FROM report_cooldowns WHERE user_id = ${userId} AND beach_id = ${beachId}`);
  return { leftMs: Math.min(COOLDOWN_MS, Date.parse(endsAt) - now.getTime()) };
}

interface NewReport extends Omit<InputOf<typeof createReport>, 'location' | 'photoUrl'> {
  beachId: string;
  authorId: string;
  photoId?: string | null;
  distanceKm?: number;
}

export async function insertReport(db: Db, report: NewReport, now: Date): Promise<ReportRow> {
  const hour = await hourOf(db, report.beachId, new Date(startOfHour(now)));
  return db.one(sql`
    INSERT INTO reports AS r (beach_id, author_id, wave_band, crowd, wind, entry, comment, photo_id,
      distance_km, forecast, created_at)
    VALUES (${report.beachId}, ${report.authorId}, ${report.waveBand}, ${report.crowd}, ${report.wind},
      ${report.entry}, ${report.comment}, ${report.photoId}, ${report.distanceKm?.toFixed(1)},
      ${hour}, ${now})
    RETURNING ${COLUMNS}`);
}

export const removeReport = (db: Db, id: string): Promise<number> =>
  db.run(sql`DELETE FROM reports WHERE id = ${id}`);

export const forgetOldCooldowns = (db: Db, now: Date): Promise<number> =>
  db.run(sql`DELETE FROM report_cooldowns WHERE ends_at <= ${now}`);
