import { useIsRestoring } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useColors } from '../theme';
import { Direction } from '../ui/Direction';
import { routes } from './routes';

const LIKELY_NEXT = /\(tabs\)|beaches/;

/** Runs the code of the screens that are a tap away, so that the first tap need not. */
function warmUp(): () => void {
  const timers = routes
    .keys()
    .filter((key) => LIKELY_NEXT.test(key))
    .map((key, index) => setTimeout(() => routes(key), 500 + 50 * index));
  return () => timers.forEach(clearTimeout);
}

/** The router, shown once the saved answers are back in the cache. */
export function Screens(): ReactNode {
  const restoring = useIsRestoring();
  const { page } = useColors();

  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => {
    if (restoring) return undefined;
    hideSplash();
    return warmUp();
  }, [restoring]);

  if (restoring) return null;
  return (
    <GestureHandlerRootView>
      <Direction style={StyleSheet.absoluteFill}>
        <ExpoRoot context={routes} />
      </Direction>
    </GestureHandlerRootView>
  );
}
