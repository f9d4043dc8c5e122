import { useSyncExternalStore } from 'react';
import { MINUTE } from '../core/time';
import { onForeground } from './network';

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE / 6);
  const stopWatching = onForeground(onChange);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The time in epoch milliseconds, moving on once a minute. */
export const useNow = (): number => useSyncExternalStore(subscribe, thisMinute);
