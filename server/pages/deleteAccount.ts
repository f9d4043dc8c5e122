/** Deleting one's account without the app, proved by the password or by a one-time code. */
import { urlencoded, type IRouter, type Request } from 'express';
import { logIn, requestCode, verifyCode } from '../../core/accounts/endpoints';
import type { Translate } from '../../core/i18n';
import { codesOf } from '../accounts/codes';
import { deleteAccount } from '../accounts/deletion';
import { passwordsOf } from '../accounts/passwords';
import { findHolder } from '../accounts/queries';
import { explain } from '../http/errors';
import { checked, invalidField } from '../http/problem';
import type { Services } from '../ports';
import { html, type Html } from './html';
import { languageOf, sendPage } from './layout';

interface FormState {
  identifier?: string;
  /** A code has been sent, and takes the password's place. */
  byCode?: boolean;
  wrong?: string;
}

export function mountDeleteAccount(router: IRouter, services: Services): void {
  const { db, clock, log, mailer, smsSender } = services;
  const codes = codesOf(services);
  const passwords = passwordsOf(services);

  const form = (t: Translate, { identifier, byCode, wrong }: FormState): Html => html`
    <p>${t('accounts.deletion.goes')}</p>
    <p>${t('accounts.deletion.stays')}</p>
    <form method="post">
      <label
        >${t('accounts.identifier')}
        <input name="identifier" value="${identifier}" dir="ltr" autocomplete="username" required
      /></label>
      ${
        byCode
          ? html`<label
              >${t('accounts.code')}
              <input
                name="code"
                dir="ltr"
                inputmode="numeric"
                autocomplete="one-time-code"
                required
            /></label>`
          : html`<label
              >${t('accounts.password')}
              <input
                name="password"
                type="password"
                dir="ltr"
                autocomplete="current-password"
                required
            /></label>`
      }
      <label><input type="checkbox" name="sure" required /> ${t('accounts.deletion.sure')}</label>
      ${wrong && html`<p class="wrong" role="alert">${wrong}</p>`}
      <button class="button">${t('accounts.deletion.title')}</button>
      ${
        !!(mailer ?? smsSender) &&
        html`<button class="button quiet" name="send" value="code" formnovalidate>
          ${t(byCode ? 'accounts.resend' : 'accounts.useCode')}
        </button>`
      }
    </form>
  `;

  /** Resolves to whether the account is gone, rather than a code being on its way. */
  async function act(request: Request): Promise<boolean> {
    const sent = request.body ?? {};
    const attempt = { address: request.ip, now: clock.now() };
    const { identifier } = checked(requestCode.input, sent);
    const subject = { identifier, purpose: 'deletion' } as const;
    if (sent.send) {
      await codes.send(subject, languageOf(request).locale, attempt);
      return false;
    }
    if (!sent.sure) throw invalidField('sure', 'form.required');
    if (sent.code === undefined) {
      const { id } = await passwords.holderOf(
        identifier,
        checked(logIn.input, sent).password,
        attempt,
      );
      await db.transaction((tx) => deleteAccount(services, tx, id, attempt.now));
    } else {
      await codes.redeem(subject, checked(verifyCode.input, sent).code, attempt, async (tx) => {
        const holder = await findHolder(tx, identifier);
        if (!holder) throw invalidField('identifier', 'problems.wrong_credentials');
        await deleteAccount(services, tx, holder.id, attempt.now);
      });
    }
    return true;
  }

  const titled = (t: Translate, content: Html): Parameters<typeof sendPage>[1] => {
    const title = t('accounts.deletion.title');
    return {
      title,
      body: html`<h1>${title}</h1>
        ${content}`,
    };
  };

  router
    .route('/delete-account')
    .get((request, response) => {
      const { t } = languageOf(request);
      sendPage(response, titled(t, form(t, {})));
    })
    .post(urlencoded({ limit: '4kb' }), async (request, response) => {
      const { t } = languageOf(request);
      const identifier =
        typeof request.body?.identifier === 'string' ? request.body.identifier : '';
      const content = await act(request).then(
        (gone) =>
          gone
            ? html`<p role="status">${t('accounts.deletion.done')}</p>`
            : form(t, { identifier, byCode: true }),
        (error: unknown) => {
          const { message, fields = {} } = explain(error, response, t, log);
          return form(t, {
            identifier,
            byCode: request.body?.code !== undefined,
            wrong: Object.values(fields)[0] ?? message,
          });
        },
      );
      sendPage(response, titled(t, content));
    });
}
