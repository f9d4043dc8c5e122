/** Production servers of a test's own, and a proxy that can take their database away. */
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { FROM_SOURCE, spawnServer } from '../../dev/server/serverProcess';
import { scratchFolder } from './open';

export async function production(DATABASE_URL, folder = scratchFolder(), settings = {}) {
  const server = await spawnServer(FROM_SOURCE, folder, { DATABASE_URL, ...settings });
  onTestFinished(() => server.end('SIGKILL'));
  return server;
}

export async function databaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const proxy = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('error', () => {})
        .on('close', () => to.destroy())
        .pipe(to);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const own = proxy.address().port;
  const cut = () => {
    proxy.close();
    sockets.forEach((socket) => socket.destroy());
  };
  onTestFinished(cut);
  return {
    url: `postgres://${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}@127.0.0.1:${own}/${database}`,
    cut,
    /** The open connections go silent, as when a host vanishes. */
    freeze: () => sockets.forEach((socket) => socket.unpipe().pause()),
    mend: () => once(proxy.listen(own, '127.0.0.1'), 'listening'),
  };
}
