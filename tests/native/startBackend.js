import { fork } from 'node:child_process';

export default async function startBackend() {
  const backend = fork('tests/native/backend.ts', { execArgv: ['--import', 'tsx'] });
  const facts = await new Promise((resolve) =>
    backend.on('message', resolve).on('exit', process.exit),
  );
  process.env.BACKEND = JSON.stringify(facts);
  backend.unref();
  backend.channel.unref();
}
