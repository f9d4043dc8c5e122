import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startWorld } from '../support/world';

/** A world that ends with the test. */
export async function openWorld(options?) {
  const world = await startWorld(options);
  onTestFinished(world.stop);
  return world;
}

export const eventually = (check) => vi.waitFor(check, { timeout: 20_000, interval: 50 });

/** A socket whose subscriptions the server has taken in. `reports` fills with what it is sent. */
export async function openSocket(url, ...beachIds) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  onTestFinished(() => socket.terminate());
  const reports = [];
  socket.on('message', (data) => reports.push(...[JSON.parse(data).report].filter(Boolean)));
  await once(socket, 'open');
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => {}));
  for (const beachId of beachIds) socket.send(JSON.stringify({ type: 'subscribe', beachId }));
  socket.send('{"type":"ping"}');
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, reports, closed };
}

export const statuses = async (answers) =>
  (await Promise.all(answers)).map(({ status }) => status).sort();

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A folder that is removed when the test ends. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'yalla-yam-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
