/** What a person has chosen on this phone. */
import { LEVELS, type Level } from './forecast/rating';
import { WIND_UNITS, type WindUnit } from './forecast/wind';
import { LOCALES, type Locale } from './i18n';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['system', ...LOCALES] as const;

export interface Preferences {
  language: Locale | 'system';
  appearance: (typeof APPEARANCES)[number];
  windUnit: WindUnit;
  level: Level;
  welcomed: boolean;
}

const DEFAULTS: Preferences = {
  language: 'system',
  appearance: 'system',
  windUnit: 'kph',
  level: 'intermediate',
  welcomed: false,
};

const ALLOWED: Record<string, readonly unknown[]> = {
  language: LANGUAGES,
  appearance: APPEARANCES,
  windUnit: WIND_UNITS,
  level: LEVELS,
  welcomed: [true, false],
};

/** Keeps each stored choice that is valid, and takes the default for the rest. */
export function toPreferences(stored: unknown): Preferences {
  const choices: Record<string, unknown> = Object(stored);
  const valid = Object.keys(DEFAULTS).filter((name) => ALLOWED[name]?.includes(choices[name]));
  return { ...DEFAULTS, ...Object.fromEntries(valid.map((name) => [name, choices[name]])) };
}
