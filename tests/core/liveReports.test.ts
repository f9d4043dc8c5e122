import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { retryDelay, watchReports } from '../../core/reports/live';
import { startEchoSocket } from '../../dev/server/echoSocket';

async function watching(heartbeatMs) {
  const server = await startEchoSocket({ id: 'one', status: 'hidden' });
  const heard = { onConnected: vi.fn(), onReport: vi.fn() };
  const connect = () => new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  const stop = watchReports(
    { beachId: 'hilton', connect, ...heard },
    { firstRetryMs: 10, longestRetryMs: 50, heartbeatMs },
  );
  onTestFinished(() => {
    stop();
    server.close();
  });
  await vi.waitFor(
    () =>
      expect(heard.onReport).toHaveBeenCalledWith({
        id: 'one',
        status: 'hidden',
        beachId: 'hilton',
      }),
    5000,
  );
  return { server, stop, ...heard };
}

it('subscribes again, and asks for a reload, after the connection drops', async () => {
  const { server, onConnected, onReport } = await watching(60_000);
  server.clients.forEach((socket) => socket.terminate());
  await vi.waitFor(() => expect(onReport).toHaveBeenCalledTimes(2), 5000);
  expect(onConnected).toHaveBeenCalledTimes(2);
});

it('gives up a connection that no longer answers', async () => {
  const { onConnected } = await watching(200);
  await vi.waitFor(() => expect(onConnected.mock.calls.length).toBeGreaterThan(1), 5000);
});

it('stays closed once it is stopped', async () => {
  const { server, stop, onConnected } = await watching(60_000);
  stop();
  await vi.waitFor(() => expect(server.clients.size).toBe(0), 5000);
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect(onConnected).toHaveBeenCalledTimes(1);
});

it('waits longer after each failure, with jitter, and never over 30 seconds', () => {
  expect([0, 1, 2].map((failures) => [retryDelay(failures, 0), retryDelay(failures, 1)])).toEqual([
    [500, 1000],
    [1000, 2000],
    [2000, 4000],
  ]);
  fc.assert(fc.property(fc.nat(5000), (failures) => retryDelay(failures, 1) <= 30_000));
});
