import type { ForecastHour, Hour, Readings } from '../../core/forecast/types';
import { allOf, sql, type Db } from '../db/db';
import type { ForecastSource } from '../ports';

export interface Refresh {
  number: number;
  source: ForecastSource['name'];
  refreshedAt: string;
}

export interface StoredHour extends Hour {
  beachId: string;
  fetchedMs: number;
}

const READINGS = sql`wave_height_m, wave_period_s, wave_dir_deg, wind_kph, wind_dir_deg, air_temp_c, water_temp_c`;

export const lastRefresh = (db: Db): Promise<Refresh | undefined> =>
  db.row(sql`SELECT number, source, refreshed_at FROM forecast_refresh`);

export async function recordRefresh(
  db: Db,
  source: ForecastSource['name'],
  now: Date,
): Promise<void> {
  await db.run(sql`
    INSERT INTO forecast_refresh AS last (number, source, refreshed_at)
    VALUES (1, ${JSON.stringify(source)}, ${now})
    ON CONFLICT (only_row) DO UPDATE
    SET number = last.number + 1, source = excluded.source, refreshed_at = excluded.refreshed_at`);
}

/** Each beach's hours in order, from `from` up to and including `until`. */
export async function hoursByBeach(
  db: Db,
  from: Date,
  until: Date,
  onlyBeachId?: string,
): Promise<Map<string, StoredHour[]>> {
  const rows = await db.rows<StoredHour>(sql`
    SELECT beach_id, date_part('epoch', time) * 1000 AS at,
      round(date_part('epoch', fetched_at) * 1000) AS fetched_ms,
      ${READINGS}
    FROM forecast_hours
    WHERE ${allOf([sql`time BETWEEN ${from} AND ${until}`, onlyBeachId && sql`beach_id = ${onlyBeachId}`])}
    ORDER BY beach_id, time`);
  const byBeach = new Map<string, StoredHour[]>();
  for (const row of rows) {
    const hours = byBeach.get(row.beachId);
    if (hours) hours.push(row);
    else byBeach.set(row.beachId, [row]);
  }
  return byBeach;
}

export const hourOf = (db: Db, beachId: string, time: Date): Promise<Readings | undefined> =>
  db.row(
    sql`SELECT ${READINGS} FROM forecast_hours WHERE beach_id = ${beachId} AND time = ${time}`,
  );

/** A beach's old hours stay only beyond its last new wave height, so half a run cuts no week short. */
export async function replaceHours(db: Db, hours: ForecastHour[]): Promise<void> {
  const ends: Record<string, string> = {};
  for (const { beachId, time, waveHeightM } of hours) {
    if (waveHeightM !== null && time > (ends[beachId] ?? '')) ends[beachId] = time;
  }
  await db.run(sql`
    DELETE FROM forecast_hours USING json_each_text(${ends}) given
    WHERE beach_id = given.key::uuid AND time <= given.value::timestamptz`);
  await db.run(sql`
    INSERT INTO forecast_hours (beach_id, time, wave_height_m, wave_period_s, wave_dir_deg,
      wind_kph, wind_dir_deg, air_temp_c, water_temp_c, fetched_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(hours)}) AS given (
      "beachId" uuid, time timestamptz, "waveHeightM" numeric, "wavePeriodS" int, "waveDirDeg" int,
      "windKph" int, "windDirDeg" int, "airTempC" int, "waterTempC" int, "fetchedAt" timestamptz)
    ON CONFLICT DO NOTHING`);
}
