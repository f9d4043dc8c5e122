/** What the server is built from. An entry hands these in; a service that it lacks is left out. */
import type { Readable } from 'node:stream';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Beach, ForecastHour } from '../core/forecast/types';
import type { Db } from './db/db';
import type { Events } from './db/events';

export interface Clock {
  now(): Date;
}

export interface ForecastSource {
  /** Shown in the app, so that people know whose numbers they are reading. */
  name: { he: string; en: string };
  /** A refresh asks for all beaches at once. Values need not be rounded. */
  fetch(beach: Beach): Promise<ForecastHour[]>;
}

export interface PushSender {
  send(token: string, title: string, body: string): Promise<void>;
}

export interface SmsSender {
  send(to: string, text: string): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface MediaStore {
  /** Resolves once the file would survive a crash. */
  put(name: string, bytes: Buffer): Promise<void>;
  open(name: string): Promise<{ size: number; stream: Readable } | undefined>;
  /** Succeeds also when there is no such file. */
  remove(name: string): Promise<void>;
}

export interface Settings {
  /** Where people reach this server, without a closing slash. */
  publicUrl: string;
  codeSecret: string;
  supportEmail: string;
  /** How many proxies stand in front of the server, or their addresses. */
  trustProxy?: number | string;
}

export interface Ports {
  pool: Pool;
  clock: Clock;
  log: Logger;
  settings: Settings;
  mediaStore: MediaStore;
  forecastSource?: ForecastSource;
  pushSender?: PushSender;
  smsSender?: SmsSender;
  mailer?: Mailer;
}

/** What each feature is given. */
export interface Services extends Ports {
  db: Db;
  events: Events;
}
