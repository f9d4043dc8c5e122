import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useSession } from '../../state/accounts/session';
import type { Reading } from '../../state/api/read';
import { Pending } from '../Pending';
import { Screen } from '../Screen';

interface Props<T> {
  title: string;
  reading: Reading<T>;
  children(thing: T): ReactNode;
}

function Kept<T>({ title, reading, children }: Props<T>): ReactNode {
  const [last, setLast] = useState(reading.data);
  if (reading.data !== undefined && reading.data !== last) setLast(reading.data);
  if (last !== undefined) return children(last);
  return (
    <Screen title={title}>
      <Pending reading={reading} />
    </Screen>
  );
}

/**
 * Waits for the thing to edit, and from then on keeps its form, whatever becomes of the reading or
 * the login. It starts over only if someone else signs in.
 */
export function Editing<T>(props: Props<T>): ReactNode {
  const { subscribe, lastPersonId } = useSession();
  return <Kept key={useSyncExternalStore(subscribe, lastPersonId)} {...props} />;
}
