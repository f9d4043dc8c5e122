import { once } from 'node:events';
import { WebSocketServer } from 'ws';
import type { ReportMessage } from '../../core/reports/report';

/** A stand-in for `/ws` that answers each subscription with one report, and nothing else. */
export async function startEchoSocket(report: ReportMessage['report']): Promise<WebSocketServer> {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket) =>
    socket.on('message', (data) => {
      const { type, beachId } = JSON.parse(data.toString());
      if (type === 'subscribe')
        socket.send(JSON.stringify({ type: 'report', report: { ...report, beachId } }));
    }),
  );
  await once(server, 'listening');
  return server;
}
