/** Short messages that show for a moment over any screen. */
import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { provided } from './provided';

const SHOWN_MS = 4500;

const ShownContext = createContext<{ text: string } | null>(null);
const ShowContext = createContext<((text: string) => void) | null>(null);

export const useToast = (): ((text: string) => void) => provided(use(ShowContext));

export const useShownToast = (): string | undefined => use(ShownContext)?.text;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<{ text: string } | null>(null);
  const show = useCallback((text: string) => setShown({ text }), []);
  useEffect(() => {
    if (!shown) return undefined;
    const timer = setTimeout(() => setShown(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return (
    <ShowContext value={show}>
      <ShownContext value={shown}>{children}</ShownContext>
    </ShowContext>
  );
}
