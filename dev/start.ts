/** `npm run dev`: the API and the app in the browser. When one ends, so does the other. */
import { fileURLToPath } from 'node:url';
import { concurrently } from 'concurrently';
import { EXPO_ENV } from './expoEnv';
import { ensureDevDatabase } from './server/postgres';

await ensureDevDatabase().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

console.log('Yalla Yam opens at http://localhost:8081. The first load takes about a minute.');

const { result } = concurrently(
  [
    { name: 'api', command: 'tsx dev/server/main.ts', env: { PORT: '4000' } },
    {
      name: 'app',
      command: 'expo start --web --localhost --port 8081',
      cwd: fileURLToPath(new URL('./browser', import.meta.url)),
      env: EXPO_ENV,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
await result.catch(() => (process.exitCode = 1));
