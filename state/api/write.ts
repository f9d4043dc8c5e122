import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { request } from '../../core/api/client';
import type { ArgsOf, Endpoint, OutputOf } from '../../core/api/endpoint';
import { keyOf } from './read';
import { useSendSignedIn } from './send';

export type Write<E extends Endpoint> = (args: ArgsOf<E>) => Promise<OutputOf<E>>;

/**
 * Calls an endpoint that changes something, and then reloads the endpoints that show it. A refusal
 * reloads them too, since it often means that the screen was out of date.
 */
export function useWrite<E extends Endpoint>(endpoint: E, shownBy: Endpoint[] = []): Write<E> {
  const send = useSendSignedIn();
  const cache = useQueryClient();
  // Sending the same thing again after a failure reuses its key, so a lost answer makes no twin.
  const unanswered = useRef<{ sent: string; key: string }>(undefined);

  return async (args) => {
    const sent = JSON.stringify(args);
    if (unanswered.current?.sent !== sent) unanswered.current = { sent, key: randomUUID() };
    const idempotencyKey = endpoint.creates && unanswered.current.key;
    try {
      const answer = await send((connection) =>
        request({ ...connection, idempotencyKey }, endpoint, args),
      );
      unanswered.current = undefined;
      return answer;
    } finally {
      for (const queryKey of shownBy.map((shown) => keyOf(shown))) {
        // What is not on screen is dropped, so that no screen opens on its old copy.
        if (!unanswered.current) cache.removeQueries({ queryKey, type: 'inactive' });
        void cache.invalidateQueries({ queryKey });
      }
    }
  };
}
