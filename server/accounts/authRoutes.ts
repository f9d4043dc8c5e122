/** The ways in and out of an account. */
import {
  getSenders,
  logIn,
  logOut,
  register,
  requestCode,
  verifyCode,
} from '../../core/accounts/endpoints';
import type { Login } from '../../core/accounts/user';
import { HOUR } from '../../core/time';
import type { Db } from '../db/db';
import { limiter } from '../http/limits';
import { localeOf } from '../http/locale';
import { Problem } from '../http/problem';
import { route, routeWithoutTransaction, type Route } from '../http/route';
import type { Services } from '../ports';
import { codesOf } from './codes';
import { hashPassword, passwordsOf } from './passwords';
import { createUser, findHolder, loadUser, reclaim, updateUser } from './queries';
import { closeSession, openSession } from './sessions';

export function authRoutes(services: Services): Route[] {
  const { settings, mailer, smsSender, pushSender } = services;
  const codes = codesOf(services);
  const passwords = passwordsOf(services);
  // Mobile carriers put many people behind one address.
  const signUps = limiter(settings, { name: 'sign-up', most: 300, perMs: HOUR });

  const signIn = async (db: Db, userId: string, now: Date, provedAt?: Date): Promise<Login> => ({
    token: await openSession(db, userId, now, provedAt),
    user: await loadUser(db, settings.publicUrl, userId),
  });

  return [
    route(getSenders, async () => ({ email: !!mailer, sms: !!smsSender, push: !!pushSender })),

    routeWithoutTransaction(register, async ({ db, input, now, request }) => {
      await signUps.spend(db, request.ip ?? '', now);
      const user = {
        ...input,
        locale: localeOf(request),
        passwordHash: await hashPassword(input.password),
      };
      return db.transaction(async (tx) => signIn(tx, await createUser(tx, user, now), now));
    }),

    routeWithoutTransaction(logIn, async ({ db, input, now, request }) => {
      const holder = await passwords.holderOf(input.identifier, input.password, {
        address: request.ip,
        now,
      });
      return db.transaction(async (tx) => {
        // The password may have been changed or shut off while it was being checked.
        const still = await findHolder(tx, input.identifier);
        if (still?.passwordHash !== holder.passwordHash) throw new Problem('wrong_credentials');
        return signIn(tx, holder.id, now);
      });
    }),

    routeWithoutTransaction(requestCode, ({ input, now, request }) =>
      codes.send({ ...input, purpose: 'signIn' }, localeOf(request), { address: request.ip, now }),
    ),

    routeWithoutTransaction(verifyCode, ({ input, now, request }) => {
      const { identifier, code, displayName, accountType = 'personal' } = input;
      return codes.redeem(
        { identifier, purpose: 'signIn' },
        code,
        { address: request.ip, now },
        async (tx) => {
          const holder = await findHolder(tx, identifier);
          if (!holder) {
            if (!displayName)
              throw new Problem('details_needed', {
                fields: { displayName: { key: 'form.required' } },
              });
            const user = {
              identifier,
              displayName,
              accountType,
              locale: localeOf(request),
              verified: true,
            };
            return {
              ...(await signIn(tx, await createUser(tx, user, now), now, now)),
              reclaimed: false,
            };
          }
          if (!holder.verified) {
            await reclaim(tx, holder.id, identifier, now);
            await updateUser(tx, holder.id, { display_name: displayName });
          }
          return { ...(await signIn(tx, holder.id, now, now)), reclaimed: !holder.verified };
        },
      );
    }),

    route(logOut, async ({ db, user }) => void (await closeSession(db, user))),
  ];
}
