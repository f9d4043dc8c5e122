/** Sends stored notices by push and email. One that fails is tried again after the next refresh. */
import pLimit from 'p-limit';
import { MINUTE } from '../../core/time';
import { markFired } from '../alerts/queries';
import { lastRefresh } from '../forecast/queries';
import type { Job } from '../jobs';
import type { Services } from '../ports';
import { dropStale, markSent, routeNotices, takeDue, type Delivery } from './deliveries';
import { inWords } from './kinds';
import { NOTICES_STORED } from './notify';

const SEND_TIMEOUT_MS = 10_000;

function inTime(sending: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The sender did not answer in time.')),
      SEND_TIMEOUT_MS,
    );
    sending.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function deliverJob({ db, log, pushSender, mailer }: Services): Job {
  // Apart, so that a slow mail server takes no turns from push.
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

  return {
    name: 'deliver-notices',
    everyMs: MINUTE,
    wakeOn: NOTICES_STORED,
    async run(now, stopping) {
      const refreshNumber = (await lastRefresh(db))?.number ?? 0;
      while (!stopping.aborted) {
        const routed = await routeNotices(db, { push: !!pushSender, email: !!mailer });
        await dropStale(db, now);
        const due = await takeDue(db, refreshNumber);
        if (routed === 0 && due.length === 0) return;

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
    },
  };
}
