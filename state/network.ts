/** Tells react-query, and through it the screens, whether the phone is online and in front. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function watchNetworkAndFocus(apiUrl: string): () => void {
  // By default NetInfo polls Google. The app's own requests show whether its server is reachable.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const focus = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    focus.remove();
  };
}

export const isOnline = (): boolean => onlineManager.isOnline();

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** Calls back each time the app returns to the front. Returns the function that stops that. */
export const onForeground = (callback: () => void): (() => void) =>
  focusManager.subscribe((focused) => focused && callback());
