/** The bundled beaches, north to south. Their ids are the same in every database. */
import type { Beach } from '../../core/forecast/types';
import bundled from '../data/beaches.json' with { type: 'json' };
import { sql, type Db } from '../db/db';

export const BEACHES = bundled as Beach[];

const byId = new Map(BEACHES.map((beach) => [beach.id, beach]));

export const findBeach = (id: string): Beach | undefined => byId.get(id);

export async function storeBeaches(db: Db): Promise<void> {
  await db.run(sql`
    INSERT INTO beaches (id, slug, name_he, name_en, lat, lng, region, facing_deg)
    SELECT * FROM json_to_recordset(${JSON.stringify(BEACHES)}) AS bundled (
      id uuid, slug text, "nameHe" text, "nameEn" text, lat float8, lng float8, region text, "facingDeg" int)
    ON CONFLICT (id) DO UPDATE SET
      slug = excluded.slug, name_he = excluded.name_he, name_en = excluded.name_en, lat = excluded.lat,
      lng = excluded.lng, region = excluded.region, facing_deg = excluded.facing_deg`);
}
