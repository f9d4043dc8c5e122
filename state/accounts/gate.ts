import { useRef, useState } from 'react';
import { ApiError } from '../../core/api/client';
import { isOnline } from '../network';
import { useT } from '../preferences';
import { useToast } from '../toast';
import { useSession } from './session';

export interface Gate {
  pass(action: () => unknown): void;
  /** An action is under way. Another tap meanwhile does nothing. */
  busy: boolean;
}

/**
 * The way to anything that needs an account. Offline it shows the offline notice. A guest signs in
 * first, and the action then runs once, back on this screen; backing out drops it.
 */
export function useGate(): Gate {
  const session = useSession();
  const toast = useToast();
  const t = useT();
  const underWay = useRef(false);
  const [busy, setBusy] = useState(false);

  async function pass(action: () => unknown): Promise<void> {
    if (underWay.current) return;
    if (!isOnline()) return toast(t('problems.offline'));
    setBusy((underWay.current = true));
    try {
      if (await session.ensure()) await action();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code !== 'dropped') toast(error.message);
    } finally {
      setBusy((underWay.current = false));
    }
  }

  return { pass, busy };
}
