/** A phone's worth of Chromium, for the tests and the benchmark. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { Browser, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import type { Point } from '../core/geo';
import type { Preferences } from '../core/preferences';

export function launchOptions(): LaunchOptions {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => folders.map((folder) => join(folder, name)))
      .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to its program.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

export interface PhoneOptions extends BrowserContextOptions {
  /** Signed in as whoever holds this token. */
  as?: { token: string };
  /** Location is allowed, and this is where the phone is. */
  at?: Point;
  preferences?: Partial<Preferences>;
  /** More keys for localStorage. */
  stored?: Record<string, string>;
}

export async function newPhone(
  browser: Browser,
  appUrl: string,
  apiUrl: string,
  { as, at, preferences, stored, ...options }: PhoneOptions = {},
): Promise<Page> {
  const user =
    as &&
    (await (
      await fetch(`${apiUrl}/me`, { headers: { Authorization: `Bearer ${as.token}` } })
    ).json());
  const storage = {
    'dev.apiUrl': apiUrl,
    'preferences.v1': JSON.stringify({ welcomed: true, ...preferences }),
    ...(as && { 'login.v1': JSON.stringify({ token: as.token, user }) }),
    ...stored,
  };
  const localStorage = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Israel, so that no screen is right by leaning on the phone's zone.
    timezoneId: 'America/New_York',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...(at && {
      permissions: ['geolocation'],
      geolocation: { latitude: at.lat, longitude: at.lng },
    }),
    ...options,
  });
  return context.newPage();
}
