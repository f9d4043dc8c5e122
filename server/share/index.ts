/** Small pages for links sent to chats: a preview, the essentials, and a way into the app. */
import type { Translate } from '../../core/i18n';
import { thumbnailOf } from '../../core/media/urls';
import { APP_SCHEME, shareUrl, type Shareable } from '../../core/screens';
import { directionOfText, keepFiguresInOrder } from '../../core/text';
import { UUID } from '../../core/validation';
import type { Feature } from '../feature';
import { findBeach } from '../forecast/beaches';
import { explain } from '../http/errors';
import { Problem, found } from '../http/problem';
import { html, type Html } from '../pages/html';
import { languageOf, sendPage, type Page } from '../pages/layout';
import type { Services } from '../ports';
import { seaPictures } from './picture';
import { PREVIEWS, type Preview } from './previews';

const intoApp = (t: Translate, screen: string): Html => html`
  <a class="button" href="${APP_SCHEME}:/${screen}">${t('share.openInApp')}</a>
  <p class="note">${t('about.pitch')}</p>
`;

const pageOf = (
  t: Translate,
  url: string,
  { title, summary, imageUrl, rows = [], text, screen }: Preview,
): Page => ({
  title,
  head: html`
    <meta name="description" content="${summary}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="${t('common.appName')}" />
    <meta property="og:url" content="${url}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:image" content="${thumbnailOf(imageUrl)}" />
    <meta name="twitter:card" content="summary_large_image" />
  `,
  body: html`
    <img src="${imageUrl}" alt="" />
    <h1><bdi dir="${directionOfText(title)}">${keepFiguresInOrder(title)}</bdi></h1>
    <p class="lead">${summary}</p>
    ${text && html`<p dir="${directionOfText(text)}">${keepFiguresInOrder(text)}</p>`}
    <table>
      ${rows.map(
        ([name, ...cells]) =>
          html`<tr>
            <th scope="row">${name}</th>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </table>
    ${intoApp(t, screen)}
  `,
});

export const share = ({ db, clock, log, settings }: Services): Feature => ({
  mountRaw(router) {
    const pictureOf = seaPictures(db);
    router.get('/share/beaches/:id/picture.png', async (request, response) => {
      const png = await pictureOf(found(findBeach(request.params.id)).id, clock.now());
      response.set('Cache-Control', 'public, max-age=3600').type('png').send(png);
    });

    for (const kind of Object.keys(PREVIEWS) as Shareable[]) {
      router.get(`/share/${kind}/:id`, async (request, response) => {
        const { locale, t } = languageOf(request);
        const { id } = request.params;
        const { publicUrl } = settings;
        try {
          if (!UUID.test(id)) throw new Problem('not_found');
          const preview = await PREVIEWS[kind](id, { db, publicUrl, locale, t, now: clock.now() });
          sendPage(response, pageOf(t, shareUrl(publicUrl, kind, id, locale), preview));
        } catch (error) {
          const title = explain(error, response, t, log).message;
          sendPage(response, {
            title,
            body: html`<h1>${title}</h1>
              ${intoApp(t, '/')}`,
          });
        }
      });
    }
  },
});
