/** The production entry in a process of its own, for the fault tests and the benchmark. */
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

export const FROM_SOURCE = ['--import', 'tsx', 'server/main.ts'];

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  output(): string;
  /** Resolves to its exit code. */
  end(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Its photos and its log go into `folder`. Rejects with what it printed if it does not start. */
export async function spawnServer(
  args: string[],
  folder: string,
  settings: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const env = {
    ...process.env,
    PUBLIC_URL: 'https://yalla-yam.example',
    MEDIA_DIR: join(folder, 'media'),
    CODE_SECRET: 'a secret for a throwaway database',
    SUPPORT_EMAIL: 'support@yalla-yam.example',
    HOST: '127.0.0.1',
    PORT: '0',
    FORECAST_DIR: '',
    SMTP_URL: '',
    ...settings,
  };
  const logFile = join(folder, `${randomUUID()}.log`);
  const log = openSync(logFile, 'a');
  const child = spawn(process.execPath, args, { env, stdio: ['ignore', log, log] });
  closeSync(log);
  const exited = once(child, 'exit');
  const output = (): string => readFileSync(logFile, 'utf8');

  let port: string | undefined;
  while (!(port = /"port":(\d+),"msg":"listening"/.exec(output())?.[1])) {
    if (child.exitCode !== null || child.signalCode) throw new Error(output());
    await setTimeout(50);
  }
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    output,
    async end(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
