/** The frame of every page that the server shows in a browser. */
import type { Request, Response } from 'express';
import { LOCALES, directionOf, translator, type Locale, type Translate } from '../../core/i18n';
import { localeOf } from '../http/locale';
import { Html, html } from './html';

const STYLE = new Html(`
  :root { color-scheme: light dark; --page: #F4EEE3; --panel: #fff; --heading: #0C2547; --body: #1F3354;
    --muted: #4F6885; --accent: #0E6B93; --on-accent: #fff; --danger: #B53C38 }
  @media (prefers-color-scheme: dark) { :root { --page: #0A1936; --panel: #0C2547; --heading: #fff;
    --body: #E6E9ED; --muted: #C2C8D1; --accent: #3FC1EF; --on-accent: #0A1936; --danger: #F0938F } }
  * { box-sizing: border-box }
  body { max-width: 36rem; margin: auto; padding: 16px; background: var(--page); color: var(--body);
    font: 17px/1.5 Rubik, system-ui, sans-serif; overflow-wrap: anywhere }
  header { display: flex; justify-content: space-between; padding: 8px 8px 16px }
  main { padding: 20px; border-radius: 24px; background: var(--panel); box-shadow: 0 16px 36px -22px #091c3d52 }
  h1, h2, strong { color: var(--heading); line-height: 1.25 }
  h1 { margin: 0 0 8px; font-size: 28px }
  h2 { margin-bottom: 0; font-size: 19px }
  p { white-space: pre-line }
  a { color: var(--accent) }
  img { width: 100%; max-height: 60vh; margin-bottom: 16px; border-radius: 18px; object-fit: cover }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 8px 0; border-top: 1px solid #8884; text-align: start }
  label { display: block; margin-top: 16px }
  input:not([type=checkbox]) { width: 100%; padding: 12px; border: 1px solid var(--muted); border-radius: 14px; background: none; font: inherit }
  .button { display: block; width: 100%; margin-top: 16px; padding: 12px; border: 0; border-radius: 99px;
    background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-align: center; text-decoration: none }
  .quiet { background: #8883; color: var(--heading) }
  .lead { margin: 0; color: var(--accent); font-size: 20px; font-weight: 600 }
  .note { color: var(--muted); font-size: 14px }
  .wrong { color: var(--danger) }
`);

export interface Page {
  title: string;
  head?: Html;
  body: Html;
}

/** The link's `lang`, else the browser's language. */
export function languageOf(request: Request): { locale: Locale; t: Translate } {
  const locale = LOCALES.find((each) => each === request.query.lang) ?? localeOf(request);
  return { locale, t: translator(locale) };
}

export function sendPage(response: Response, { title, head, body }: Page): void {
  const { locale, t } = languageOf(response.req);
  const other = locale === 'he' ? 'en' : 'he';
  const page = html`<!doctype html>
    <html lang="${locale}" dir="${directionOf(locale)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${t('common.appName')}</title>
        <link rel="icon" href="data:," />
        ${head}
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <strong>${t('common.appName')}</strong>
          <a href="?lang=${other}" lang="${other}">${t(`common.language.${other}`)}</a>
        </header>
        <main>${body}</main>
      </body>
    </html>`;
  response.set('Cache-Control', 'no-store').type('html').send(page.text);
}
