/** The operator's commands: `npm run admin -- <command> <argument>`. */
import { makeModerator } from './accounts/makeModerator';
import { required } from './config';
import { createDb } from './db/db';
import { createPool } from './db/pool';
import { BEACHES } from './forecast/beaches';
import { noaaSource } from './forecast/noaa/source';
import { createLog } from './log';

async function readForecast(folder: string): Promise<string> {
  const source = noaaSource(folder, { now: () => new Date() }, (file, reason) =>
    console.error(`Skipped ${file}: ${reason}`),
  );
  const beaches = await Promise.all(
    BEACHES.map(async (beach) => [beach.slug, await source.fetch(beach)] as const),
  );
  if (beaches.every(([, hours]) => hours.length === 0))
    throw new Error(`Nothing in ${folder} is usable.`);
  return JSON.stringify(Object.fromEntries(beaches), (_, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(2)) : value,
  );
}

async function promote(who: string): Promise<string> {
  const pool = createPool(required(process.env, 'DATABASE_URL'), createLog('error'));
  const name = await makeModerator(createDb(pool), who).finally(() => pool.end());
  if (!name) throw new Error('No account has that id, or that email or number verified.');
  return `${name} is now a moderator.`;
}

const COMMANDS = new Map([
  ['read-forecast', readForecast],
  ['make-moderator', promote],
]);

try {
  const [name = '', argument] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command || !argument)
    throw new Error('Usage: admin read-forecast DIR | admin make-moderator WHO');
  console.log(await command(argument));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
