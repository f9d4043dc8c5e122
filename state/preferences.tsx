/** Holds the preferences, and gives the app the language and the look that follow from them. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { pickLocale, translator, type Locale, type Translate } from '../core/i18n';
import { toPreferences, type Preferences } from '../core/preferences';
import { LookContext } from '../theme';
import { provided } from './provided';

const STORAGE_KEY = 'preferences.v1';

interface Chosen extends Preferences {
  choose(change: Partial<Preferences>): void;
}

const PreferencesContext = createContext<Chosen | null>(null);
const LocaleContext = createContext<Locale>('he');

export const usePreferences = (): Chosen => provided(use(PreferencesContext));

export const useLocale = (): Locale => use(LocaleContext);

export const useT = (): Translate => translator(useLocale());

export const useIsRtl = (): boolean => useLocale() === 'he';

export const loadPreferences = (): Promise<Preferences> =>
  AsyncStorage.getItem(STORAGE_KEY)
    .then((text): unknown => JSON.parse(text ?? '{}'))
    .then(toPreferences, () => toPreferences({}));

export function PreferencesProvider({
  initial,
  children,
}: {
  initial: Preferences;
  children: ReactNode;
}): ReactNode {
  const [preferences, setPreferences] = useState(initial);
  useEffect(() => {
    if (preferences !== initial)
      void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  }, [preferences, initial]);
  const chosen = useMemo<Chosen>(
    () => ({
      ...preferences,
      choose: (change) => setPreferences((last) => ({ ...last, ...change })),
    }),
    [preferences],
  );

  const { language, appearance } = preferences;
  const systemLocale = pickLocale(useLocales().map(({ languageTag }) => languageTag));
  const systemLook = useColorScheme() === 'dark' ? 'dark' : 'light';
  const locale = language === 'system' ? systemLocale : language;

  return (
    <PreferencesContext value={chosen}>
      <LocaleContext value={locale}>
        <LookContext value={appearance === 'system' ? systemLook : appearance}>
          {children}
        </LookContext>
      </LocaleContext>
    </PreferencesContext>
  );
}
