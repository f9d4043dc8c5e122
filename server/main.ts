/** The production entry: reads the settings and hands the real services in. */
import { readConfig } from './config';
import { createPool } from './db/pool';
import { noaaSource } from './forecast/noaa/source';
import { runUntilSignal } from './lifecycle';
import { createLog } from './log';
import { diskStore } from './media/diskStore';
import type { Clock, Ports } from './ports';
import { startServer } from './server';
import { smtpMailer } from './smtpMailer';

await runUntilSignal(async () => {
  const { databaseUrl, mediaDir, forecastDir, smtp, host, port, ...settings } = readConfig(
    process.env,
  );
  const log = createLog('info');
  const clock: Clock = { now: () => new Date() };
  const pool = createPool(databaseUrl, log);
  await pool.query('SELECT 1').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: cannot connect to PostgreSQL (${message || code}).`);
  });

  const skipped = (file: string, reason: string): void =>
    log.warn({ file, reason }, 'skipped a model file');
  // No push or SMS sender is chosen: docs/release.md says how to hand one in here.
  const ports: Ports = {
    pool,
    clock,
    log,
    settings,
    mediaStore: diskStore(mediaDir),
    forecastSource: forecastDir ? noaaSource(forecastDir, clock, skipped) : undefined,
    mailer: smtp && smtpMailer(smtp),
  };
  const server = await startServer(ports, { host, port });
  server.jobs.start();

  if (!ports.forecastSource) log.warn('FORECAST_DIR is not set: this server refreshes no forecast');
  if (!ports.mailer) log.warn('SMTP_URL is not set: codes and notices by email are off');
  if (!ports.smsSender) log.warn('there is no SMS sender: codes by SMS are off');
  if (!ports.pushSender) log.warn('there is no push sender: push is off');
  log.info({ host, port: server.port }, 'listening');
  return () => server.stop().then(() => pool.end());
});
