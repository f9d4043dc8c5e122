/** Who is signed in on this phone. The login is kept in secure storage. */
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createContext, use, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { Login, User } from '../../core/accounts/user';
import { getForecast } from '../../core/forecast/wire';
import { screens } from '../../core/screens';
import { useDevice, type Device } from '../deviceContext';
import { provided } from '../provided';

const STORAGE_KEY = 'login.v1';

export interface Session {
  /** Always the latest, also in a callback that was made before signing in. */
  current(): Login | null;
  /** Who is signed in, or was until their login ended. */
  lastPersonId(): string | undefined;
  subscribe(onChange: () => void): () => void;
  /** When the person changes, whatever was cached for the last one goes. */
  set(login: Login | null): Promise<void>;
  /** Takes newer details of the person who is signed in. */
  update(user: User): Promise<void>;
  /** Opens Sign in if need be. Resolves once it has closed, to whether someone is signed in. */
  ensure(): Promise<boolean>;
  signInClosed(): void;
}

export const loadLogin = ({ secrets }: Device): Promise<Login | null> =>
  secrets
    .get(STORAGE_KEY)
    .then((text): Login | null => JSON.parse(text ?? 'null'))
    .then((login) => (login?.user.id ? login : null))
    .catch(() => null);

function createSession(initial: Login | null, { secrets }: Device, cache: QueryClient): Session {
  const listeners = new Set<() => void>();
  let login = initial;
  let lastPersonId = initial?.user.id;
  let waiting: ((signedIn: boolean) => void)[] = [];
  const session: Session = {
    current: () => login,
    lastPersonId: () => lastPersonId,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    async set(next) {
      const samePerson = next?.user.id === login?.user.id;
      login = next;
      lastPersonId = next?.user.id ?? lastPersonId;
      listeners.forEach((listener) => listener());
      if (!samePerson)
        void cache.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== getForecast.path });
      await (next ? secrets.set(STORAGE_KEY, JSON.stringify(next)) : secrets.remove(STORAGE_KEY));
    },
    async update(user) {
      if (login?.user.id === user.id) await session.set({ token: login.token, user });
    },
    async ensure() {
      if (login) return true;
      if (waiting.length === 0) router.push(screens.signIn);
      return new Promise((resolve) => waiting.push(resolve));
    },
    signInClosed() {
      waiting.forEach((resolve) => resolve(login !== null));
      waiting = [];
    },
  };
  return session;
}

const SessionContext = createContext<Session | null>(null);

export const useSession = (): Session => provided(use(SessionContext));

/** The signed-in person, or undefined for a guest. */
export function useUser(): User | undefined {
  const { subscribe, current } = useSession();
  return useSyncExternalStore(subscribe, current)?.user;
}

export function SessionProvider({
  initial,
  children,
}: {
  initial: Login | null;
  children: ReactNode;
}): ReactNode {
  const device = useDevice();
  const cache = useQueryClient();
  const [session] = useState(() => createSession(initial, device, cache));
  return <SessionContext value={session}>{children}</SessionContext>;
}
