/** Sends stored notices by push and email. One that fails is tried again after the next refresh. */
import pLimit from 'p-limit';
import { HOUR, MINUTE, toMs } from '../../core/time';
import { markFired } from '../alerts/queries';
import type { Sql } from '../db/db';
import { publish } from '../db/events';
import { lastRefresh } from '../forecast/queries';
import type { Job } from '../jobs';
import type { Services } from '../ports';
import {
  BY_EMAIL,
  BY_PUSH,
  dropStale,
  markSent,
  routeNotices,
  takeDue,
  type Delivery,
} from './deliveries';
import { inWords } from './kinds';
import { NOTICES_STORED } from './notify';

export const DELIVERIES_QUEUED = 'deliveries-queued';
const SEND_TIMEOUT_MS = 10_000;
/** For when no refresh comes. */
const RETRY_WITHIN_MS = 3 * HOUR;

function inTime(sending: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The sender did not answer in time.')),
      SEND_TIMEOUT_MS,
    );
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function deliveryJobs({ db, log, pushSender, mailer }: Services): Job[] {
  const pushes = pLimit(50);
  const emails = pLimit(10);

  async function send(delivery: Delivery, now: Date): Promise<Delivery[]> {
    const { deviceToken, email, locale, id } = delivery;
    try {
      const { title, body } = inWords(delivery, locale, now);
      if (deviceToken && pushSender)
        await pushes(() => inTime(pushSender.send(deviceToken, title, body)));
      if (email && mailer)
        await emails(() => inTime(mailer.send({ to: email, subject: title, text: body })));
      return [delivery];
    } catch (error) {
      // A sender's error may quote the token or the address, so only its kind is logged.
      const { name, code } = Object(error) as NodeJS.ErrnoException;
      log.warn(
        { delivery: id, byEmail: !!email, reason: code ?? name },
        'a notice could not be sent',
      );
      return [];
    }
  }

  /** Sends a channel's queue in batches. `refill` adds to it before each, and says how many it took. */
  async function drain(
    channel: Sql,
    now: Date,
    stopping: AbortSignal,
    refill?: () => Promise<number>,
  ): Promise<void> {
    const refreshedAt = toMs((await lastRefresh(db))?.refreshedAt ?? 0);
    const triedBefore = new Date(Math.max(refreshedAt, now.getTime() - RETRY_WITHIN_MS));
    await dropStale(db, channel, now);
    while (!stopping.aborted) {
      const added = await refill?.();
      const due = await takeDue(db, channel, triedBefore, now);
      if (!added && due.length === 0) return;

      const sent = (await Promise.all(due.map((delivery) => send(delivery, now)))).flat();
      await markSent(
        db,
        sent.map(({ id }) => id),
      );
      // An alert's quiet hours count from its push, also one that got through late.
      const pushedAlerts = sent.flatMap(({ deviceToken, facts }) =>
        deviceToken && 'alertId' in facts ? facts.alertId : [],
      );
      await markFired(db, pushedAlerts, now);
    }
  }

  async function queueNewNotices(): Promise<number> {
    const count = await routeNotices(db, { push: !!pushSender, email: !!mailer });
    if (count > 0) await publish(db, DELIVERIES_QUEUED);
    return count;
  }

  // Two jobs, so that a slow mail server holds up no push.
  return [
    {
      name: 'push-notices',
      everyMs: MINUTE,
      wakeOn: NOTICES_STORED,
      run: (now, stopping) => drain(BY_PUSH, now, stopping, queueNewNotices),
    },
    {
      name: 'email-notices',
      everyMs: MINUTE,
      wakeOn: DELIVERIES_QUEUED,
      run: (now, stopping) => drain(BY_EMAIL, now, stopping),
    },
  ];
}
