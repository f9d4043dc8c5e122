/** The browser entry as a production bundle, for the tests and the benchmark to drive. */
import { execSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { EXPO_ENV } from './expoEnv';

const project = fileURLToPath(new URL('./browser', import.meta.url));
const root = join(project, 'dist');

export function exportApp(): void {
  execSync('npx expo export --platform web', {
    cwd: project,
    env: { ...process.env, ...EXPO_ENV },
    stdio: 'pipe',
  });
}

export async function serveApp(): Promise<{ url: string; stop(): void }> {
  const server = express()
    .use(express.static(root), (_, response) => response.sendFile('index.html', { root }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
