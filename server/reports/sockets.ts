/** The WebSockets at `/ws`, and which beaches each one is watching. */
import type { Server } from 'node:http';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import type { ReportMessage } from '../../core/reports/report';
import { findBeach } from '../forecast/beaches';

export const SOCKET_LIMITS = {
  sockets: 20_000,
  messageBytes: 1024,
  messagesPerBeat: 120,
  subscriptions: 20,
  backlogBytes: 256 * 1024,
  heartbeatMs: 30_000,
};

const POLICY_VIOLATION = 1008;
const SERVICE_RESTART = 1012;
const CLOSE_GRACE_MS = 2000;

class Watcher extends WebSocket {
  beaches = new Set<string>();
  answered = true;
  messages = 0;
}

export interface Sockets {
  attach(http: Server): void;
  isWatched(beachId: string): boolean;
  send(beachId: string, message: ReportMessage): void;
  /** Closes every socket. The apps connect again, and reload what they missed. */
  restart(): void;
  stop(): void;
}

function readMessage(data: RawData): { type?: unknown; beachId?: unknown } {
  try {
    return Object(JSON.parse(data.toString()));
  } catch {
    return {};
  }
}

export function createSockets(limits = SOCKET_LIMITS): Sockets {
  const server = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: limits.messageBytes,
    WebSocket: Watcher,
  });
  const watching = new Map<string, Set<Watcher>>();
  let heartbeat: NodeJS.Timeout | undefined;

  function leave(socket: Watcher, beachId: string): void {
    socket.beaches.delete(beachId);
    watching.get(beachId)?.delete(socket);
  }

  function deliver(socket: Watcher, bytes: Buffer | string): void {
    if (socket.bufferedAmount > limits.backlogBytes) socket.terminate();
    else socket.send(bytes, { binary: false });
  }

  function onMessage(socket: Watcher, data: RawData): void {
    if (++socket.messages > limits.messagesPerBeat)
      return socket.close(POLICY_VIOLATION, 'too many messages');
    const { type, beachId } = readMessage(data);
    if (type === 'ping') return deliver(socket, '{"type":"pong"}');
    const id = typeof beachId === 'string' ? findBeach(beachId)?.id : undefined;
    if (id && type === 'unsubscribe') return leave(socket, id);
    if (!id || type !== 'subscribe')
      return socket.close(POLICY_VIOLATION, 'unknown message or beach');
    if (socket.beaches.add(id).size > limits.subscriptions)
      return socket.close(POLICY_VIOLATION, 'too many subscriptions');
    watching.set(id, (watching.get(id) ?? new Set<Watcher>()).add(socket));
  }

  function welcome(socket: Watcher): void {
    socket
      .on('message', (data) => onMessage(socket, data))
      .on('pong', () => (socket.answered = true))
      .on('close', () => socket.beaches.forEach((id) => leave(socket, id)))
      // ws closes the socket itself, with the code that fits.
      .on('error', () => {});
  }

  function beat(): void {
    for (const socket of server.clients) {
      if (socket.answered) socket.ping();
      else socket.terminate();
      socket.answered = false;
      socket.messages = 0;
    }
  }

  function restart(): void {
    const closing = [...server.clients];
    closing.forEach((socket) => socket.close(SERVICE_RESTART));
    setTimeout(() => closing.forEach((socket) => socket.terminate()), CLOSE_GRACE_MS).unref();
  }

  return {
    attach(http) {
      heartbeat = setInterval(beat, limits.heartbeatMs);
      http.on('upgrade', (request, stream, head) => {
        if (server.clients.size >= limits.sockets) stream.destroy();
        else server.handleUpgrade(request, stream, head, welcome);
      });
    },
    isWatched: (beachId) => !!watching.get(beachId)?.size,
    send(beachId, message) {
      const bytes = Buffer.from(JSON.stringify(message));
      watching.get(beachId)?.forEach((socket) => deliver(socket, bytes));
    },
    restart,
    stop() {
      clearInterval(heartbeat);
      restart();
      server.close();
    },
  };
}
