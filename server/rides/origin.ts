import { nearest } from '../../core/geo';
import type { Locale } from '../../core/i18n';
import { placeKey } from '../../core/places/names';
import { originOf, type Ride } from '../../core/rides/ride';
import type { Columns } from '../db/db';
import { invalidField } from '../http/problem';
import { areasKeyed, nearestArea } from '../places/gazetteer';

const SAME_AREA_KM = 15;

/** Whatever position is sent, what is stored is the centre of a bundled place. */
export function originColumns(
  ride: Pick<Ride, 'originLabel' | 'originLat' | 'originLng'>,
  locale: Locale,
): Columns {
  const named = nearest(areasKeyed(placeKey(ride.originLabel)), originOf(ride), SAME_AREA_KM);
  const area = named ?? nearestArea(originOf(ride));
  if (!area) throw invalidField('originLabel', 'rides.unknownOrigin');
  return {
    origin_label: named ? ride.originLabel : area.names[locale],
    origin_names: area.names,
    origin_lat: area.lat,
    origin_lng: area.lng,
  };
}
