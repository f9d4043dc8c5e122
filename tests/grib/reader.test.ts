import { spawnSync } from 'node:child_process';
import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { roundReadings } from '../../core/forecast/rounding';
import { HOUR } from '../../core/time';
import { isLand, writeGribFiles } from '../../dev/server/gribFiles';
import { noaaSource } from '../../server/forecast/noaa/source';
import { scratchFolder } from '../server/open';
import { hilton } from '../support/samples';

const RUN = Date.parse('2027-01-07T00:00Z');
const NEXT_RUN = RUN + 6 * HOUR;

function folderWith(...files) {
  const folder = scratchFolder();
  writeGribFiles(
    folder,
    files.map((file, index) => ({ name: `file${index}`, runAt: RUN, step: 0, ...file })),
  );
  return folder;
}

async function hoursAtHilton(folder, now = NEXT_RUN) {
  const hours = await noaaSource(folder, { now: () => new Date(now) }, () => {}).fetch(hilton);
  return hours.map((hour) => ({
    ...hour,
    ...roundReadings(hour),
    step: (Date.parse(hour.time) - RUN) / HOUR,
  }));
}

const readForecast = (folder) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'server/admin.ts', 'read-forecast', folder], {
    encoding: 'utf8',
  });

it('takes waves and wind from the nearest sea cell, in the forecast’s units', async () => {
  const swh = (lat, lng) => (lat === 32.25 && lng === 34.75 ? 1.4 : 0.3);
  const hours = await hoursAtHilton(
    folderWith({ fields: { swh, perpw: 8, dirpw: 280, ws: 5, wdir: 90 } }),
  );
  expect(hours).toMatchObject([
    {
      waveHeightM: 1.4,
      wavePeriodS: 8,
      waveDirDeg: 280,
      windKph: 18,
      windDirDeg: 90,
      airTempC: null,
    },
  ]);
});

it('takes no waves from farther than 35 km', async () => {
  const hours = await hoursAtHilton(
    folderWith({ fields: { swh: (lat, lng) => (lng < 34.4 ? lat / 10 : null), perpw: 8 } }),
  );
  expect(hours).toMatchObject([{ waveHeightM: null, wavePeriodS: 8 }]);
});

it('takes air at 2 m from the nearest cell, and water only from one that some file’s mask calls sea', async () => {
  const kelvin = (land, sea) => (lat, lng) => 273.15 + (isLand(lat, lng) ? land : sea);
  const temperatures = { fields: { '2t': kelvin(30, 25), '80t': 280, t: kelvin(34, 24) } };
  expect(await hoursAtHilton(folderWith(temperatures))).toMatchObject([
    { airTempC: 30, waterTempC: null },
  ]);
  const mask = { step: 24, fields: { lsm: (lat, lng) => Number(isLand(lat, lng)) } };
  expect(await hoursAtHilton(folderWith(temperatures, mask))).toMatchObject([
    { airTempC: 30, waterTempC: 24 },
  ]);
});

it('lets the newest run win each quantity, but never with a missing value', async () => {
  const folder = folderWith(
    { runAt: NEXT_RUN, fields: { swh: 2, perpw: (lat) => (lat > 33 ? lat : null) } },
    { step: 6, fields: { swh: 1, perpw: 7, ws: 5 } },
  );
  expect(await hoursAtHilton(folder)).toMatchObject([
    { step: 6, waveHeightM: 2, wavePeriodS: 7, windKph: 18 },
  ]);
});

it('interpolates over three hours and no more, with directions round the circle', async () => {
  const folder = folderWith(
    { fields: { swh: 1, wdir: 345 } },
    { step: 3, fields: { swh: 1.6, wdir: 15 } },
    { step: 7, fields: { swh: 3 } },
  );
  expect(
    (await hoursAtHilton(folder)).map(({ step, waveHeightM, windDirDeg }) => [
      step,
      waveHeightM,
      windDirDeg,
    ]),
  ).toEqual([
    [0, 1, 345],
    [1, 1.2, 355],
    [2, 1.4, 5],
    [3, 1.6, 15],
    [7, 3, null],
  ]);
});

it('dates hours at the refresh, but at most twelve hours after the wave run', async () => {
  const folder = folderWith(
    { step: 48, fields: { swh: 1 } },
    { runAt: RUN + 24 * HOUR, step: 24, fields: { '2t': 290 } },
  );
  expect((await hoursAtHilton(folder, RUN + 5 * HOUR))[0].fetchedAt).toBe(
    '2027-01-07T05:00:00.000Z',
  );
  expect((await hoursAtHilton(folder, RUN + 30 * HOUR))[0].fetchedAt).toBe(
    '2027-01-07T12:00:00.000Z',
  );
});

it('reads a file again once it has grown', async () => {
  const folder = folderWith({ fields: { swh: 1 } });
  const source = noaaSource(folder, { now: () => new Date(RUN) }, () => {});
  expect(await source.fetch(hilton)).toMatchObject([{ wavePeriodS: null }]);
  writeGribFiles(folder, [{ name: 'file0', runAt: RUN, step: 0, fields: { perpw: 9 } }]);
  expect(await source.fetch(hilton)).toMatchObject([{ waveHeightM: 1, wavePeriodS: 9 }]);
});

it('names and skips half-copied, foreign and other files, and prints the rest', () => {
  const folder = folderWith(
    { name: '-good; file', fields: { swh: 1 } },
    { name: 'half', step: 1, fields: { swh: 5, perpw: 5 } },
    { name: 'foreign', step: 2, centre: 98, fields: { swh: 5 } },
  );
  truncateSync(join(folder, 'half'), statSync(join(folder, 'half')).size - 20);
  writeFileSync(join(folder, 'notes.txt'), 'not a model file');

  const { status, stdout, stderr } = readForecast(folder);
  expect([status, stderr.match(/(?<=Skipped )[^:]+/g).sort()]).toEqual([
    0,
    ['foreign', 'half', 'notes.txt'],
  ]);
  expect(JSON.parse(stdout).hilton).toMatchObject([
    { time: '2027-01-07T00:00:00.000Z', waveHeightM: 1, windKph: null },
  ]);
});

it('fails when nothing in the folder is usable', () => {
  expect(readForecast(scratchFolder())).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('is usable'),
  });
});
