import { countUnread, listNotices, markRead, registerDevice } from '../../core/inbox/endpoints';
import { DAY } from '../../core/time';
import { byCreation, toPage } from '../db/paging';
import type { Feature } from '../feature';
import { limiter } from '../http/limits';
import { localeOf } from '../http/locale';
import { route } from '../http/route';
import type { Services } from '../ports';
import { deliveryJobs } from './deliveryJobs';
import { inWords } from './kinds';
import { PAGE_SIZE, markReadUntil, noticesOf, takeDevice, unreadCount } from './queries';

export function inbox(services: Services): Feature {
  const registrations = limiter(services.settings, { name: 'device', most: 200, perMs: DAY });
  return {
    jobs: deliveryJobs(services),
    routes: [
      route(listNotices, async ({ db, user, input, now, request }) => {
        const locale = localeOf(request, user.locale);
        return toPage(await noticesOf(db, user.id, input.cursor), PAGE_SIZE, byCreation, (row) => {
          const { id, kind, read, createdAt } = row;
          return { id, kind, ...inWords(row, locale, now), read, createdAt };
        });
      }),
      route(countUnread, ({ db, user }) => unreadCount(db, user.id)),
      route(
        markRead,
        async ({ db, user, input }) => void (await markReadUntil(db, user.id, input.until)),
      ),
      route(registerDevice, async ({ db, user, input, now }) => {
        await registrations.spend(db, user.id, now);
        await takeDevice(db, user, input.token, input.platform);
      }),
    ],
  };
}
