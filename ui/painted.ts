import { startTransition, useEffect, useState } from 'react';

/** False for a component's first frame, so that a tap is answered before the heavy parts mount. */
export function usePainted(): boolean {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return painted;
}
