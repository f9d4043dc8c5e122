/** The texts of the app and of the server, in Hebrew and English. */
import 'intl-pluralrules';
import { createInstance, type ParseKeys, type TFunction, type i18n } from 'i18next';
import { en } from './en';
import { he } from './he';

export const LOCALES = ['he', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
/** A name in each language. */
export type Names = Record<Locale, string>;
export type Translate = TFunction;
export type TextKey = ParseKeys;
export type TextValues = Record<string, string | number>;

/** A text that is not in a language yet. */
export type Message = { key: TextKey; values?: TextValues };

function load(lng: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng,
    resources: { he: { translation: he }, en: { translation: en } },
    initAsync: false,
    // React and the server's HTML templates escape for themselves.
    interpolation: { escapeValue: false },
  });
  return instance;
}

const languages: Record<Locale, i18n> = { he: load('he'), en: load('en') };

export const translator = (locale: Locale): Translate => languages[locale].t;

export const say = (t: Translate, { key, values }: Message): string => t(key, { ...values });

/** The first of Hebrew and English in a list of language tags, else Hebrew. */
export function pickLocale(tags: readonly string[]): Locale {
  // Older Android versions call Hebrew "iw".
  const first = tags.find((tag) => /^(he|iw|en)\b/i.test(tag));
  return first?.toLowerCase().startsWith('en') ? 'en' : 'he';
}

export const directionOf = (locale: Locale): 'rtl' | 'ltr' => (locale === 'he' ? 'rtl' : 'ltr');
