/** Messages between server processes, over LISTEN/NOTIFY. They leave when the transaction commits. */
import pg from 'pg';
import type { Logger } from 'pino';
import { sql, type Db } from './db';

const CHANNEL = 'events';
const RECONNECT_MS = 1000;
const HEARTBEAT_MS = 20_000;

/** Raised in this process when it hears the database again. Events sent meanwhile are lost. */
export const RECONNECTED = 'reconnected';

type Listener = (detail: string) => unknown;

export interface Events {
  on(topic: string, listener: Listener): void;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** `detail` is an id or nothing: PostgreSQL refuses long messages. */
export async function publish(db: Db, topic: string, detail = ''): Promise<void> {
  await db.run(sql`SELECT publish(${topic}, ${detail})`);
}

export function createEvents(pool: pg.Pool, log: Logger): Events {
  const listeners = new Map<string, Listener[]>();
  let client: pg.Client | undefined;
  let timer: NodeJS.Timeout | undefined;

  function emit(topic: string, detail: string): void {
    for (const listener of listeners.get(topic) ?? []) {
      Promise.resolve(detail)
        .then(listener)
        .catch((error: unknown) => log.error({ err: error, topic }, 'an event listener failed'));
    }
  }

  async function listen(): Promise<void> {
    const own = new pg.Client({ ...pool.options, query_timeout: HEARTBEAT_MS });
    client = own;
    const reconnect = (): void => {
      if (client !== own) return;
      void stop();
      timer = setTimeout(
        () =>
          listen().then(
            () => emit(RECONNECTED, ''),
            () => {},
          ),
        RECONNECT_MS,
      );
    };
    own.on('error', (error) => {
      log.warn({ err: error }, 'lost the connection that listens for events');
      reconnect();
    });
    own.on('notification', ({ payload = '' }) => {
      const [topic = '', detail = ''] = payload.split(' ');
      emit(topic, detail);
    });
    try {
      await own.connect();
      await own.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      reconnect();
      throw error;
    }
    // A connection that only listens would never notice that its peer has vanished.
    timer = setInterval(() => own.query('SELECT 1').catch(reconnect), HEARTBEAT_MS).unref();
  }

  async function stop(): Promise<void> {
    const last = client;
    client = undefined;
    clearTimeout(timer);
    await last?.end();
  }

  return {
    on: (topic, listener) => void listeners.set(topic, [...(listeners.get(topic) ?? []), listener]),
    start: listen,
    stop,
  };
}
