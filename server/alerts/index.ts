import type { Alert } from '../../core/alerts/alert';
import {
  alertFields,
  createAlert,
  deleteAlert,
  getAlert,
  listAlerts,
  updateAlert,
} from '../../core/alerts/endpoints';
import { lockUsers } from '../accounts/queries';
import type { Db } from '../db/db';
import { wholeList } from '../db/paging';
import type { Feature } from '../feature';
import { Problem, checked, found } from '../http/problem';
import { route } from '../http/route';
import type { Services } from '../ports';
import { alertJob } from './job';
import { alertsOf, insertAlert, lockAlert, removeAlert, saveAlert } from './queries';

const MOST_ALERTS = 60;

async function ownAlert(db: Db, id: string, userId: string): Promise<Alert> {
  const alert = found(await lockAlert(db, id));
  if (alert.userId !== userId) throw new Problem('forbidden');
  return alert;
}

export const alerts = (services: Services): Feature => ({
  jobs: [alertJob(services.db)],
  routes: [
    route(listAlerts, async ({ db, user }) => wholeList(await alertsOf(db, user.id))),

    route(createAlert, async ({ db, user, input, now }) => {
      await lockUsers(db, user.id);
      if ((await alertsOf(db, user.id)).length >= MOST_ALERTS)
        throw new Problem('too_many', { values: { most: MOST_ALERTS } });
      return insertAlert(db, user.id, input, now);
    }),

    route(getAlert, ({ db, user, params }) => ownAlert(db, params.id, user.id)),

    route(updateAlert, async ({ db, user, params: { id }, input }) =>
      saveAlert(db, id, checked(alertFields, { ...(await ownAlert(db, id, user.id)), ...input })),
    ),

    route(deleteAlert, async ({ db, user, params: { id } }) => {
      await ownAlert(db, id, user.id);
      await removeAlert(db, id);
    }),
  ],
});
