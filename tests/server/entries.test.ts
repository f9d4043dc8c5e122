import { spawnSync } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { seed } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/seed/accounts';
import { createThrowawayDatabase } from '../../dev/server/postgres';
import { itemsAt } from '../support/samples';
import { httpClient } from '../support/world';
import { openWorld, scratchFolder, statuses, times } from './open';
import { databaseProxy, production } from './processes';

const runDevEntry = (DATABASE_URL) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { ...process.env, DATABASE_URL, PORT: '0' },
    encoding: 'utf8',
    timeout: 40_000,
  });

describe('the production entry', () => {
  it.each([
    ['CODE_SECRET', { CODE_SECRET: '' }],
    ['PUBLIC_URL', { PUBLIC_URL: 'yalla-yam.example' }],
    ['TRUST_PROXY', { TRUST_PROXY: 'true' }],
    ['FORECAST_DIR', { FORECAST_DIR: 'no/such/folder' }],
    ['MAIL_FROM', { SMTP_URL: 'smtp://mail.example', MAIL_FROM: '' }],
  ])('stops with one line that names a wrong %s', async (name, settings) => {
    await expect(
      production('postgres://db.example/unused', scratchFolder(), settings),
    ).rejects.toThrow(new RegExp(`^${name} .*\\n$`));
  });

  it('migrates a new database once when two start together, says what is off, and knows no test login', async () => {
    const database = await createThrowawayDatabase();
    onTestFinished(database.drop);
    const [server] = await Promise.all(times(2, () => production(database.url)));
    const guest = httpClient(server.url);
    expect(server.output()).toMatch(/FORECAST_DIR is not set[^]*SMTP_URL is not set/);
    expect((await guest.get('/senders')).body).toEqual({ email: false, sms: false, push: false });
    expect(
      await statuses([guest.post('/auth/login', TEST_LOGINS.moderator), guest.get('/dev/outbox')]),
    ).toEqual([401, 404]);
  });
});

describe('the dev entry', () => {
  it('refuses a database that it did not fill', async () => {
    const { databaseUrl } = await openWorld();
    expect(runDevEntry(databaseUrl)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('did not make'),
    });
  });

  it('says in one line what to set when it cannot connect', async () => {
    const proxy = await databaseProxy((await openWorld()).databaseUrl);
    proxy.cut();
    expect(runDevEntry(proxy.url).stderr).toMatch(
      /^Cannot connect to PostgreSQL .* Set DATABASE_URL.*\n$/,
    );
  });

  it('has sample data for every tab, and test logins that work', async () => {
    const world = await openWorld();
    await seed({ apiUrl: world.url, db: world.db, clock: world.clock });
    expect(
      await statuses(
        Object.values(TEST_LOGINS).map((login) => world.guest.post('/auth/login', login)),
      ),
    ).toEqual([200, 200, 200, 200]);
    for (const path of ['/listings', '/rides', '/businesses', '/promotions', '/reports/fresh']) {
      expect((await itemsAt(world.guest, path)).length, path).toBeGreaterThan(2);
    }
  });
});
