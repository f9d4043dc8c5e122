/** What a signed-in person does with their own account. */
import {
  deleteMe,
  getMe,
  requestEmailCode,
  setEmail,
  setPassword,
  updateMe,
} from '../../core/accounts/endpoints';
import { MINUTE } from '../../core/time';
import { invalidField } from '../http/problem';
import { route, routeWithoutTransaction, type Call, type Route } from '../http/route';
import { claimPhoto } from '../media/queries';
import type { Services } from '../ports';
import { codesOf } from './codes';
import { deleteAccount } from './deletion';
import { hashPassword, passwordsOf } from './passwords';
import { loadUser, passwordHashOf, setIdentifier, updateUser } from './queries';
import { closeOtherSessions, lockLogin } from './sessions';

/** How long after signing in with a code a forgotten password can be replaced. */
const RESET_WITHIN_MS = 30 * MINUTE;

export function profileRoutes(services: Services): Route[] {
  const { settings } = services;
  const codes = codesOf(services);
  const passwords = passwordsOf(services);

  async function requirePassword(
    { db, user, now, request }: Omit<Call<typeof getMe>, 'input'>,
    typed = '',
  ): Promise<void> {
    const stored = await passwordHashOf(db, user.id);
    const justProved = user.provedAt && now.getTime() - Date.parse(user.provedAt) < RESET_WITHIN_MS;
    if (!stored || justProved) return;
    if (!(await passwords.matches(user.id, stored, typed, { address: request.ip, now })))
      throw invalidField('currentPassword', 'accounts.wrongPassword');
  }

  return [
    route(getMe, ({ db, user }) => loadUser(db, settings.publicUrl, user.id)),

    route(updateMe, async ({ db, user, input }) => {
      await updateUser(db, user.id, {
        display_name: input.displayName,
        // A business account stays one, so that no card is left without an owner who can edit it.
        account_type: user.accountType === 'business' ? undefined : input.accountType,
        whatsapp: input.whatsapp,
        avatar_id: await claimPhoto(db, user.id, input.avatarUrl),
        locale: input.locale,
        notify_by_push: input.notifyByPush,
        notify_by_email: input.notifyByEmail,
      });
      return loadUser(db, settings.publicUrl, user.id);
    }),

    routeWithoutTransaction(setPassword, async (call) => {
      const { db, user, input } = call;
      await requirePassword(call, input.currentPassword);
      const passwordHash = await hashPassword(input.password);
      return db.transaction(async (tx) => {
        await lockLogin(tx, user);
        await updateUser(tx, user.id, { password_hash: passwordHash });
        await closeOtherSessions(tx, user);
        return loadUser(tx, settings.publicUrl, user.id);
      });
    }),

    routeWithoutTransaction(requestEmailCode, ({ user, input, now, request }) =>
      codes.send({ identifier: input.email, purpose: 'email' }, user.locale, {
        address: request.ip,
        now,
      }),
    ),

    routeWithoutTransaction(setEmail, async (call) => {
      const { db, user, input, now, request } = call;
      // A verified email can reset the password, so replacing it is guarded like the password.
      const before = await loadUser(db, settings.publicUrl, user.id);
      if (before.emailVerified) await requirePassword(call, input.currentPassword);
      const subject = { identifier: input.email, purpose: 'email' } as const;
      return codes.redeem(subject, input.code, { address: request.ip, now }, async (tx) => {
        await lockLogin(tx, user);
        await setIdentifier(tx, user.id, input.email, now);
        return loadUser(tx, settings.publicUrl, user.id);
      });
    }),

    route(deleteMe, ({ db, user, now }) => deleteAccount(services, db, user.id, now)),
  ];
}
