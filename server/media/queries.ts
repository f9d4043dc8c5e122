import { photoIdOf } from '../../core/media/photo';
import { sql, type Db } from '../db/db';
import { Problem } from '../http/problem';

/** The ids behind photo URLs, if they are all this person's uploads. They cannot be swept meanwhile. */
export async function claimPhotos(db: Db, ownerId: string, urls: string[]): Promise<string[]> {
  const ids = urls.flatMap((url) => photoIdOf(url) ?? []);
  const owned = await db.run(
    sql`SELECT FROM media WHERE id = ANY (${ids}) AND owner_id = ${ownerId} FOR KEY SHARE`,
  );
  if (ids.length < urls.length || owned < new Set(ids).size) throw new Problem('photo_not_yours');
  return ids;
}

/** As `claimPhotos`, for a field that may be null or left out. */
export async function claimPhoto(
  db: Db,
  ownerId: string,
  url: string | null | undefined,
): Promise<typeof url> {
  return url && (await claimPhotos(db, ownerId, [url]))[0];
}
