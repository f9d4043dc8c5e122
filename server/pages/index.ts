/** Terms, privacy, support and account deletion, in both languages. */
import { webPageUrl } from '../../core/screens';
import type { Feature } from '../feature';
import type { Services } from '../ports';
import { mountDeleteAccount } from './deleteAccount';
import { html } from './html';
import { languageOf, sendPage } from './layout';
import { en, type Article } from './texts.en';
import { he } from './texts.he';

export const pages = (services: Services): Feature => ({
  mountRaw(router) {
    mountDeleteAccount(router, services);
    for (const article of Object.keys(en) as Article[]) {
      router.get(`/${article}`, (request, response) => {
        const { supportEmail, publicUrl } = services.settings;
        const { locale, t } = languageOf(request);
        const title = t(`about.${article}`);
        const body = html`
          <h1>${title}</h1>
          ${{ he, en }[locale][article].map(
            ([heading, text]) =>
              html`<h2>${heading}</h2>
                <p>${text}</p>`,
          )}
          <h2>${t('about.writeToUs')}</h2>
          <div><a href="mailto:${supportEmail}">${supportEmail}</a></div>
          <a class="button quiet" href="${webPageUrl(publicUrl, 'delete-account', locale)}"
            >${t('accounts.deletion.title')}</a
          >
        `;
        sendPage(response, { title, body });
      });
    }
  },
});
