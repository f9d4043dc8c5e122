/** The production settings, read from the environment. A wrong one throws one line that names it. */
import { accessSync, constants, mkdirSync, readdirSync } from 'node:fs';
import { isIP } from 'node:net';
import express from 'express';
import type { Settings } from './ports';

export interface Config extends Settings {
  databaseUrl: string;
  mediaDir: string;
  host: string;
  port: number;
  forecastDir?: string;
  smtp?: { url: string; from: string };
}

type Check = (value: string) => unknown;

const url =
  (protocol: RegExp): Check =>
  (value) =>
    protocol.test(new URL(value).protocol);

function writableFolder(path: string): true {
  mkdirSync(path, { recursive: true });
  accessSync(path, constants.W_OK);
  return true;
}

const proxies = (value: string): number | string => (/^\d+$/.test(value) ? Number(value) : value);

/** What each setting must be, and a check that is falsy or throws when it is not. */
const RULES = {
  DATABASE_URL: ['a postgres:// address', (value) => /^postgres(ql)?:\/\//.test(value)],
  PUBLIC_URL: ['an http:// or https:// address', url(/^https?:$/)],
  MEDIA_DIR: ['a folder that the server can write to', writableFolder],
  CODE_SECRET: ['a random text of at least 32 characters', (value) => value.length >= 32],
  SUPPORT_EMAIL: ['an email address', (value) => /^[^\s@]+@[^\s@]+$/.test(value)],
  PORT: ['a number from 0 to 65535', (value) => /^\d+$/.test(value) && Number(value) <= 65_535],
  HOST: ['an IP address or a host name', (value) => isIP(value) || /^[\w.-]+$/.test(value)],
  TRUST_PROXY: [
    'the number of proxies, or their addresses',
    (value) => express().set('trust proxy', proxies(value)),
  ],
  FORECAST_DIR: ['a folder that the server can read', (value) => readdirSync(value)],
  SMTP_URL: ['an smtp:// or smtps:// address', url(/^smtps?:$/)],
  MAIL_FROM: ['the address that email is sent from', (value) => /\S@\S/.test(value)],
} satisfies Record<string, [string, Check]>;

export function required(env: NodeJS.ProcessEnv, name: keyof typeof RULES): string {
  const [expected, check] = RULES[name];
  const value = env[name];
  if (!value) throw new Error(`${name} is not set. It must be ${expected}.`);
  try {
    if (check(value)) return value;
  } catch {
    // Refused below, without the value: it may hold a password.
  }
  throw new Error(`${name} must be ${expected}.`);
}

export function readConfig(env: NodeJS.ProcessEnv): Config {
  const optional = (name: keyof typeof RULES): string | undefined =>
    env[name] ? required(env, name) : undefined;
  const trustProxy = optional('TRUST_PROXY');
  const smtpUrl = optional('SMTP_URL');
  return {
    databaseUrl: required(env, 'DATABASE_URL'),
    publicUrl: required(env, 'PUBLIC_URL').replace(/\/+$/, ''),
    mediaDir: required(env, 'MEDIA_DIR'),
    codeSecret: required(env, 'CODE_SECRET'),
    supportEmail: required(env, 'SUPPORT_EMAIL'),
    host: optional('HOST') ?? '127.0.0.1',
    port: Number(optional('PORT') ?? 4000),
    trustProxy: trustProxy && proxies(trustProxy),
    forecastDir: optional('FORECAST_DIR'),
    smtp: smtpUrl ? { url: smtpUrl, from: required(env, 'MAIL_FROM') } : undefined,
  };
}
