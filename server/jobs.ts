/**
 * Background work. What a job has to do lives in tables, so a run that dies is made up by the next.
 * A lock lets one server run a job at a time.
 */
import { RECONNECTED } from './db/events';
import { withLock } from './db/lock';
import type { Services } from './ports';

export interface Job {
  name: string;
  /** It also runs at start, and when the database comes back. */
  everyMs: number;
  /** A topic that runs it at once. */
  wakeOn?: string;
  /** Long work ends early when `stopping` is aborted. */
  run(now: Date, stopping: AbortSignal): Promise<void>;
}

export interface Scheduler {
  start(): void;
  /** Runs a job now, and rejects if it fails. */
  run(name: string): Promise<void>;
  /** Waits for the runs under way. */
  stop(): Promise<void>;
}

export function createScheduler(jobs: Job[], { pool, clock, events, log }: Services): Scheduler {
  const timers: NodeJS.Timeout[] = [];
  const underWay = new Map<Job, Promise<void>>();
  const wanted = new Set<Job>();
  const stopping = new AbortController();

  const run = (job: Job): Promise<void> =>
    withLock(pool, `job:${job.name}`, () => job.run(clock.now(), stopping.signal));

  async function runWhileWanted(job: Job): Promise<void> {
    while (wanted.delete(job)) {
      await run(job).catch((error: unknown) =>
        log.error({ err: error, job: job.name }, 'a job failed'),
      );
    }
    underWay.delete(job);
  }

  /** Any number of wakes during a run add up to one more run. */
  function wake(job: Job): void {
    if (stopping.signal.aborted) return;
    wanted.add(job);
    if (!underWay.has(job)) underWay.set(job, runWhileWanted(job));
  }

  return {
    start() {
      for (const job of jobs) {
        timers.push(setInterval(() => wake(job), job.everyMs));
        events.on(RECONNECTED, () => wake(job));
        if (job.wakeOn) events.on(job.wakeOn, () => wake(job));
        wake(job);
      }
    },
    async run(name) {
      const job = jobs.find((each) => each.name === name);
      if (!job) throw new Error(`There is no job named ${name}.`);
      await run(job);
    },
    async stop() {
      stopping.abort();
      timers.forEach(clearInterval);
      wanted.clear();
      await Promise.all(underWay.values());
    },
  };
}
