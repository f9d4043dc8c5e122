import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { directionOf } from '../core/i18n';
import { AccountSync } from '../state/accounts/AccountSync';
import { useLocale } from '../state/preferences';
import { useColors, useLook } from '../theme';
import { PromptsProvider } from '../ui/Prompts';
import { Toast } from '../ui/Toast';

export { Crashed as ErrorBoundary } from '../ui/Crashed';

/** The tabs lie under a screen that a link opens, so that there is a way back. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const { page } = useColors();
  const dark = useLook() === 'dark';
  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [dark, page]);

  return (
    <LocaleProvider direction={directionOf(useLocale())}>
      <ThemeProvider value={theme}>
        <PromptsProvider>
          <StatusBar style={dark ? 'light' : 'dark'} />
          <Stack screenOptions={{ headerShown: false }} />
          <Toast />
          <AccountSync />
        </PromptsProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}
