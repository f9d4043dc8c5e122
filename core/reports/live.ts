/** Keeps a socket subscribed to one beach, through drops and dead connections. */
import type { ReportMessage } from './report';

const TIMING = { firstRetryMs: 1000, longestRetryMs: 30_000, heartbeatMs: 25_000 };

/** What the phone's, the browser's and Node's WebSockets have in common. */
export interface Socket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

interface Watch {
  beachId: string;
  connect(): Socket;
  /** Called on every connection, since reports sent while it was down are lost. */
  onConnected(): void;
  onReport(report: ReportMessage['report']): void;
}

/** Doubles with each failure. The random half keeps a whole country from reconnecting at one instant. */
export const retryDelay = (failures: number, random: number, timing = TIMING): number =>
  (Math.min(timing.longestRetryMs, timing.firstRetryMs * 2 ** failures) * (1 + random)) / 2;

/** Returns the function that stops watching. */
export function watchReports(
  { beachId, connect, onConnected, onReport }: Watch,
  timing = TIMING,
): () => void {
  let current: Socket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function stop(): void {
    const socket = current;
    current = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function retry(): void {
    stop();
    timer = setTimeout(open, retryDelay(failures++, Math.random(), timing));
  }

  /** After a quiet spell it asks for a sign of life, and after another it gives the socket up. */
  function listenFor(socket: Socket): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      socket.send(JSON.stringify({ type: 'ping' }));
      timer = setTimeout(retry, timing.heartbeatMs);
    }, timing.heartbeatMs);
  }

  function open(): void {
    const socket = connect();
    current = socket;
    timer = setTimeout(retry, timing.heartbeatMs);
    socket.addEventListener('open', () => {
      if (socket !== current) return;
      socket.send(JSON.stringify({ type: 'subscribe', beachId }));
      listenFor(socket);
      onConnected();
    });
    socket.addEventListener('message', ({ data }) => {
      if (socket !== current) return;
      failures = 0;
      listenFor(socket);
      const message: ReportMessage | { type: 'pong' } = JSON.parse(String(data));
      if (message.type === 'report') onReport(message.report);
    });
    socket.addEventListener('close', () => socket === current && retry());
    socket.addEventListener('error', () => socket === current && retry());
  }

  open();
  return stop;
}
