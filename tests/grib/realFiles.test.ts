/**
 * Checks the reader against NOAA's own files. `GRIB_SAMPLES` names a folder of them, with an
 * `expected.csv` whose rows start: file, beach, time, quantity, value.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { unpackBeach } from '../../core/forecast/wire';
import { noaaSource } from '../../server/forecast/noaa/source';
import { openWorld } from '../server/open';

const folder = process.env.GRIB_SAMPLES;

describe.skipIf(!folder)('NOAA’s own files', () => {
  it('give the reference values through read-forecast', () => {
    const printed = JSON.parse(
      execFileSync(
        process.execPath,
        ['--import', 'tsx', 'server/admin.ts', 'read-forecast', folder],
        { stdio: 'pipe' },
      ),
    );
    const rows = readFileSync(join(folder, 'expected.csv'), 'utf8').trim().split('\n').slice(1);
    expect(rows.length).toBeGreaterThan(0);
    for (const row of rows) {
      const [, beach, time, quantity, value] = row.split(',');
      expect(
        printed[beach].find((hour) => Date.parse(hour.time) === Date.parse(time))[quantity],
        row,
      ).toBeCloseTo(Number(value), 1);
    }
  });

  it('go through the refresh and the database to GET /forecast', async () => {
    const world = await openWorld({ now: '2026-02-21T00:10Z' });
    world.services.forecastSource = noaaSource(folder, world.clock, () => {});
    await world.refresh();
    const { source, beaches } = (await world.guest.get('/forecast')).body;
    expect(source.en).toContain('NOAA');
    expect(beaches.filter(({ hours }) => hours)).toHaveLength(51);
    expect(unpackBeach(beaches.find(({ slug }) => slug === 'hilton')).hours).toEqual([
      {
        at: Date.parse('2026-02-21T00:00Z'),
        waveHeightM: 1,
        wavePeriodS: 5,
        waveDirDeg: 355,
        windKph: 16,
        windDirDeg: 184,
        airTempC: null,
        waterTempC: null,
      },
    ]);
  });
});
