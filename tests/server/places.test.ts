import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { placeKey } from '../../core/places/names';
import { resolveAddress } from '../../server/places/address';
import { AREAS, areasKeyed } from '../../server/places/gazetteer';
import { hilton, itemsAt } from '../support/samples';
import { startWorld } from '../support/world';

let world;
beforeAll(async () => (world = await startWorld()));
afterAll(() => world.stop());

it.each([
  ['ת"א', 'Tel Aviv-Yafo'],
  ['ת״א', 'Tel Aviv-Yafo'],
  ['תל־אביב', 'Tel Aviv-Yafo'],
  ['tel aviv', 'Tel Aviv-Yafo'],
  ['תל', 'Tel Aviv-Yafo'],
  ['הרצלייה', 'Herzliya'],
  ['בהרצליה', 'Herzliya'],
  ['קרית ים', 'Kiryat Yam'],
  ['בת ים', 'Bat Yam'],
  ['פלורנטין', 'Florentin, Tel Aviv-Yafo'],
  ['הילטון', 'Hilton Beach'],
  ['הירקון 100, תל אביב', 'Tel Aviv-Yafo'],
  ['דרך חיפה 12, תל אביב', 'Tel Aviv-Yafo'],
])('finds %s as %s first', async (q, label) => {
  expect((await itemsAt(world.guest, `/geocode?${new URLSearchParams({ q })}`))[0].label).toBe(
    label,
  );
});

it.each([
  ['דרך חיפה 12 תל אביב', 'Tel Aviv-Yafo'],
  ['יפו 97, ירושלים', 'Jerusalem'],
  ['חיפה, שדרות ירושלים 4', 'Haifa'],
  ['תל אביב הירקון 100', 'Tel Aviv-Yafo'],
  ['הרצל 5 בנתניה 4239012 ישראל', 'Netanya'],
  ['12 Haifa Road, Tel Aviv', 'Tel Aviv-Yafo'],
  ['הרצל 3, שדרות', 'Sderot'],
  ['אברבנאל 40, פלורנטין, ת"א', 'Florentin, Tel Aviv-Yafo'],
  ['חוף גורדון, תל אביב', 'Gordon Beach'],
  ['גורדון 20, תל אביב', 'Tel Aviv-Yafo'],
  ['חוף בית ינאי', 'Beit Yanai Beach'],
  ['חוף הילטון ליד המקלחות', 'Hilton Beach'],
  ['הרצליה מרינה', 'Herzliya'],
  ['חיפה, כרמל', 'Haifa'],
  ['קיבוץ געש 45', 'Gaash'],
  ['מכמורת 12', 'Michmoret'],
  ['מכמורת 12 חולון', 'Holon'],
  ['דרך חיפה 12', undefined],
  ['שדרות רוטשילד 5', undefined],
  ['הרצל 5', undefined],
  ['somewhere by the sea', undefined],
])('places the address %s in %s', (address, label) => {
  expect(resolveAddress(address)?.names.en).toBe(label);
});

it('never takes a street named after a town for that town', () => {
  const city = fc.constantFrom(
    ...AREAS.filter(({ kind, weight }) => kind === 'town' && weight > 20_000),
  );
  fc.assert(
    fc.property(
      city,
      city,
      fc.integer({ min: 1, max: 300 }),
      fc.constantFrom(', ', ' '),
      (street, town, number, gap) => {
        expect(resolveAddress(`רחוב ${street.names.he} ${number}${gap}${town.names.he}`)).toBe(
          town,
        );
      },
    ),
  );
});

it('knows every place again by the label that it gave it', () => {
  const lost = AREAS.filter((area) =>
    Object.values(area.names).some((label) => !areasKeyed(placeKey(label)).includes(area)),
  );
  expect(lost).toEqual([]);
});

it('names the nearest area, and none outside the country', async () => {
  expect((await world.guest.get('/geocode/nearest?lat=32.091&lng=34.77')).body).toEqual({
    label: 'Hilton Beach',
    lat: hilton.lat,
    lng: hilton.lng,
  });
  expect((await world.guest.get('/geocode/nearest?lat=40.7&lng=-74')).status).toBe(422);
});
