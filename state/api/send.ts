/** Sends a request as whoever is signed in, and deals with being offline or signed out. */
import { useCallback } from 'react';
import { ApiError, request, type Connection } from '../../core/api/client';
import type { ArgsOf, Endpoint, OutputOf } from '../../core/api/endpoint';
import { useSession } from '../accounts/session';
import { useDevice } from '../deviceContext';
import { isOnline } from '../network';
import { useLocale, useT } from '../preferences';

type Send = <T>(attempt: (connection: Connection) => Promise<T>, needsLogin: boolean) => Promise<T>;
export type Call = <E extends Endpoint>(endpoint: E, args: ArgsOf<E>) => Promise<OutputOf<E>>;

export const hasCode = (error: unknown, code: ApiError['code']): error is ApiError =>
  error instanceof ApiError && error.code === code;

/** A login that the server no longer knows is forgotten here too. */
function useSend(): Send {
  const { apiUrl } = useDevice();
  const session = useSession();
  const locale = useLocale();
  const t = useT();
  return useCallback(
    async (attempt, needsLogin) => {
      const token = session.current()?.token;
      if (!isOnline()) throw new ApiError('offline', t('problems.offline'));
      if (needsLogin && !token) throw new ApiError('sign_in_needed', t('problems.sign_in_needed'));
      try {
        return await attempt({ apiUrl, locale, token });
      } catch (error) {
        if (hasCode(error, 'sign_in_needed') && session.current()?.token === token)
          await session.set(null);
        throw error;
      }
    },
    [apiUrl, locale, session, t],
  );
}

export function useCall(): Call {
  const send = useSend();
  return useCallback(
    (endpoint, args) =>
      send((connection) => request(connection, endpoint, args), endpoint.access !== 'anyone'),
    [send],
  );
}

/** For writes: a guest, or someone whose login has expired, signs in and the write goes on. */
export function useSendSignedIn(): <T>(
  attempt: (connection: Connection) => Promise<T>,
) => Promise<T> {
  const send = useSend();
  const session = useSession();
  const t = useT();
  return useCallback(
    (attempt) =>
      send(attempt, true).catch(async (error: unknown) => {
        if (!hasCode(error, 'sign_in_needed')) throw error;
        const author = session.lastPersonId();
        if (!(await session.ensure())) throw new ApiError('dropped', error.message);
        if (author && author !== session.lastPersonId())
          throw new ApiError('dropped', t('accounts.anotherAccount'));
        return send(attempt, true);
      }),
    [send, session, t],
  );
}
