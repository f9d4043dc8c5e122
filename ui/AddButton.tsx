import type { ReactNode } from 'react';
import { useGate } from '../state/accounts/gate';
import { Button } from './Button';
import { PlusIcon } from './icons';

/** The footer of a list of one's own things. A guest signs in first. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  const { pass } = useGate();
  return <Button kind="filled" icon={PlusIcon} label={label} onPress={() => pass(onPress)} />;
}
