/** The answer to `GET /forecast`, prepared once for each refresh and kept as bytes. */
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { nextHours } from '../../core/forecast/hours';
import { packHours, type PackedForecast } from '../../core/forecast/wire';
import type { Db } from '../db/db';
import { BEACHES } from './beaches';
import { hoursByBeach, type Refresh, type StoredHour } from './queries';
import { forecastSpan } from './refresh';

export interface Snapshot {
  refreshNumber: number | undefined;
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

/** A beach is as old as the oldest wave height of its next two days: one new step freshens nothing. */
function ageOf(hours: StoredHour[], { refreshedAt }: Refresh): string {
  const soon = nextHours(hours, refreshedAt).filter(({ waveHeightM }) => waveHeightM !== null);
  const times = (soon.length > 0 ? soon : hours).map(({ fetchedMs }) => fetchedMs);
  return new Date(Math.min(...times)).toISOString();
}

export async function prepareSnapshot(db: Db, refresh: Refresh | undefined): Promise<Snapshot> {
  const stored =
    refresh && (await hoursByBeach(db, ...forecastSpan(new Date(refresh.refreshedAt))));
  const forecast: PackedForecast = {
    source: refresh?.source ?? null,
    beaches: BEACHES.map((beach) => {
      const hours = stored?.get(beach.id) ?? [];
      const fetchedAt = refresh && hours.length > 0 ? ageOf(hours, refresh) : null;
      return { ...beach, fetchedAt, hours: packHours(hours) };
    }),
  };
  const plain = Buffer.from(JSON.stringify(forecast));
  return {
    refreshNumber: refresh?.number,
    etag: `W/"${createHash('sha256').update(plain).digest('base64url').slice(0, 22)}"`,
    plain,
    gzipped: await promisify(gzip)(plain, { level: 9 }),
  };
}

export function sendSnapshot(
  { etag, plain, gzipped }: Snapshot,
  request: Request,
  response: Response,
): void {
  response.setHeader('ETag', etag);
  response.setHeader('Cache-Control', 'no-cache');
  response.appendHeader('Vary', 'Accept-Encoding');
  if (request.headers['if-none-match']?.includes(etag.slice('W/'.length))) {
    response.status(304).end();
    return;
  }
  const body = request.acceptsEncodings('gzip') ? gzipped : plain;
  if (body === gzipped) response.setHeader('Content-Encoding', 'gzip');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(body);
}
