/** The server's dev entry: stand-ins handed in, sample data, and the test logins printed. */
import { fileURLToPath } from 'node:url';
import { createDb } from '../../server/db/db';
import { withLock } from '../../server/db/lock';
import { createPool } from '../../server/db/pool';
import { runUntilSignal } from '../../server/lifecycle';
import { createLog } from '../../server/log';
import { diskStore } from '../../server/media/diskStore';
import { seed } from '../seed';
import { TEST_LOGINS } from '../seed/accounts';
import { claimDatabase, markFilled } from './claim';
import { MovableClock } from './clock';
import { startDevServer, type DevServer } from './devServer';
import { recordingSenders } from './outbox';
import { devDatabaseUrl, ensureDevDatabase } from './postgres';

const log = createLog('warn');
const clock = new MovableClock();

const start = (): Promise<DevServer> =>
  startDevServer({
    databaseUrl: devDatabaseUrl,
    host: process.env.HOST || '127.0.0.1',
    port: Number(process.env.PORT || 4000),
    publicUrl: process.env.PUBLIC_URL,
    log,
    clock,
    senders: recordingSenders(console.log),
    mediaStore: diskStore(fileURLToPath(new URL('../../.cache/media', import.meta.url))),
  });

await runUntilSignal(async () => {
  await ensureDevDatabase();
  const pool = createPool(devDatabaseUrl, log);
  const db = createDb(pool);
  const server = await withLock(pool, 'sample-data', async () => {
    const empty = await claimDatabase(db);
    const started = await start();
    if (empty) {
      console.log('Filling the database with sample data…');
      await started.refresh();
      await seed({ apiUrl: started.url, db, clock });
      await markFilled(db);
    }
    return started;
  });
  await pool.end();
  server.jobs.start();

  console.log(`\nThe API is at ${server.url}. Test logins:`);
  console.table(TEST_LOGINS);
  return server.stop;
});
