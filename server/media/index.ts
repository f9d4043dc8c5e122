import { pipeline } from 'node:stream';
import { photoIdOf, uploadPhoto } from '../../core/media/photo';
import { photoUrl } from '../../core/media/urls';
import { DAY } from '../../core/time';
import { sql } from '../db/db';
import type { Feature } from '../feature';
import { onlyOnce } from '../http/idempotency';
import { limiter } from '../http/limits';
import { Problem, found } from '../http/problem';
import { routeWithoutTransaction } from '../http/route';
import type { Services } from '../ports';
import { fileNames, mediaJobs } from './jobs';
import { processPhoto } from './process';
import { receiveFile } from './receive';

export function media(services: Services): Feature {
  const { settings, mediaStore } = services;
  const uploads = limiter(settings, { name: 'upload', most: 200, perMs: DAY });

  return {
    jobs: mediaJobs(services),
    routes: [
      routeWithoutTransaction(uploadPhoto, async ({ db, user, now, request, response }) => {
        await uploads.spend(db, user.id, now);
        const photo = await processPhoto(await receiveFile(request, response));
        // The row comes first, so that the sweep finds the files of a crashed or repeated upload.
        const { id } = await db.one<{ id: string }>(
          sql`INSERT INTO media (owner_id, created_at) VALUES (${user.id}, ${now}) RETURNING id`,
        );
        const names = fileNames(id);
        await mediaStore.put(names.full, photo.full);
        await mediaStore.put(names.thumbnail, photo.thumbnail);
        const ownerLeft = await db.run(sql`
          INSERT INTO media_trash SELECT ${id} WHERE NOT EXISTS (SELECT FROM media WHERE id = ${id})
          ON CONFLICT DO NOTHING`);
        if (ownerLeft) throw new Problem('sign_in_needed');
        const url = photoUrl(settings.publicUrl, id);
        return db.transaction((tx) =>
          onlyOnce({ db: tx, user, request, now }, async () => ({ url })),
        );
      }),
    ],
    mountRaw(router) {
      router.get('/media/:name', async (request, response) => {
        const names = fileNames(found(photoIdOf(request.path)));
        const file = found(
          await mediaStore.open(
            request.path.endsWith(names.thumbnail) ? names.thumbnail : names.full,
          ),
        );
        response.set({
          'Content-Type': 'image/jpeg',
          'Content-Length': file.size,
          'Cache-Control': 'public, max-age=31536000, immutable',
        });
        // It closes both ends when either fails, and a reader that leaves is no fault of the server's.
        pipeline(file.stream, response, () => {});
      });
    },
  };
}
