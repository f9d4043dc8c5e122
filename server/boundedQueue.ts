import pLimit from 'p-limit';
import { Problem } from './http/problem';

/**
 * Lets a few heavy tasks run at a time, so that they never fill Node's thread pool, and refuses at
 * once when too many are waiting.
 */
export function boundedQueue({
  atOnce,
  waiting,
}: {
  atOnce: number;
  waiting: number;
}): <T>(task: () => Promise<T>) => Promise<T> {
  const limit = pLimit(atOnce);
  return async (task) => {
    if (limit.pendingCount >= waiting) throw new Problem('unavailable', { waitMs: 5000 });
    return limit(task);
  };
}
