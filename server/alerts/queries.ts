import { QUIET_MS, type Alert } from '../../core/alerts/alert';
import type { alertFields } from '../../core/alerts/endpoints';
import type { InferType } from '../../core/validation';
import { changesOf, sql, valuesOf, type Columns, type Db } from '../db/db';

type Fields = InferType<typeof alertFields>;

const COLUMNS = sql`id, user_id, beach_id, min_wave_m, min_period_s, max_wind_kph, days, from_hour, to_hour, active, last_sent_at`;

const columnsOf = (alert: Fields): Columns => ({
  beach_id: alert.beachId,
  min_wave_m: alert.minWaveM,
  min_period_s: alert.minPeriodS,
  max_wind_kph: alert.maxWindKph,
  days: [...new Set(alert.days)].sort(),
  from_hour: alert.fromHour,
  to_hour: alert.toHour,
  active: alert.active ?? true,
});

export const alertsOf = (db: Db, userId: string): Promise<Alert[]> =>
  db.rows(sql`SELECT ${COLUMNS} FROM alerts WHERE user_id = ${userId} ORDER BY created_at DESC`);

export const lockAlert = (db: Db, id: string): Promise<Alert | undefined> =>
  db.row(sql`SELECT ${COLUMNS} FROM alerts WHERE id = ${id} FOR UPDATE`);

export const insertAlert = (db: Db, userId: string, alert: Fields, now: Date): Promise<Alert> =>
  db.one(
    sql`INSERT INTO alerts ${valuesOf({ ...columnsOf(alert), user_id: userId, created_at: now })} RETURNING ${COLUMNS}`,
  );

export const saveAlert = (db: Db, id: string, alert: Fields): Promise<Alert> =>
  db.one(
    sql`UPDATE alerts SET ${changesOf(columnsOf(alert))} WHERE id = ${id} RETURNING ${COLUMNS}`,
  );

export const removeAlert = (db: Db, id: string): Promise<number> =>
  db.run(sql`DELETE FROM alerts WHERE id = ${id}`);

/** The next alerts, in order of id, that are on and not in their quiet hours. */
export const alertsThatMayFire = (
  db: Db,
  afterId: string | undefined,
  now: Date,
): Promise<Alert[]> =>
  db.rows(sql`
    SELECT ${COLUMNS} FROM alerts
    WHERE ${afterId ? sql`id > ${afterId}` : sql`true`} AND active
      AND (last_sent_at IS NULL OR last_sent_at <= ${new Date(now.getTime() - QUIET_MS)})
    ORDER BY id LIMIT 1000 FOR NO KEY UPDATE`);

export const markFired = (db: Db, ids: string[], now: Date): Promise<number> =>
  db.run(sql`UPDATE alerts SET last_sent_at = ${now} WHERE id = ANY (${ids})`);
