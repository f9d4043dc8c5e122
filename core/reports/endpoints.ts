import { answer, endpoint, paged, type Page } from '../api/endpoint';
import { WIND_KINDS } from '../forecast/wind';
import { photo } from '../media/photo';
import { choice, object, point, text } from '../validation';
import { CROWDS, ENTRIES, WAVE_BANDS, type Report } from './report';

export const createReport = endpoint({
  method: 'POST',
  path: '/beaches/:beachId/reports',
  access: 'user',
  creates: true,
  input: object({
    waveBand: choice(WAVE_BANDS).required(),
    crowd: choice(CROWDS).required(),
    wind: choice(WIND_KINDS).required(),
    entry: choice(ENTRIES).required(),
    comment: text(280).nullable(),
    photoUrl: photo().nullable(),
    location: point.default(undefined).nullable().optional(),
  }),
  output: answer<Report>(),
});

/** A beach's last 24 hours, newest first. */
export const listReports = endpoint({
  method: 'GET',
  path: '/beaches/:beachId/reports',
  access: 'anyone',
  input: paged,
  output: answer<Page<Report>>(),
});

/** The newest report of each beach that has one under six hours old. */
export const listFreshReports = endpoint({
  method: 'GET',
  path: '/reports/fresh',
  access: 'anyone',
  output: answer<Page<Report>>(),
});

export const listMyReports = endpoint({
  method: 'GET',
  path: '/me/reports',
  access: 'self',
  input: paged,
  output: answer<Page<Report>>(),
});

export const deleteReport = endpoint({ method: 'DELETE', path: '/reports/:id', access: 'self' });
