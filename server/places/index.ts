import type { Request } from 'express';
import { estimateDrive } from '../../core/places/drive';
import {
  geocode,
  getRoute,
  locateAddress,
  nearestPlace,
  type Place,
} from '../../core/places/endpoints';
import { wholeList } from '../db/paging';
import type { Feature } from '../feature';
import { findBeach } from '../forecast/beaches';
import { localeOf } from '../http/locale';
import { Problem, found } from '../http/problem';
import { route } from '../http/route';
import { resolveAddress } from './address';
import { nearestArea, type Area } from './gazetteer';
import { searchAreas } from './search';

function labelled(request: Request, areas: (Area | undefined)[]): Place[] {
  const locale = localeOf(request);
  return areas.flatMap((area) =>
    area ? { label: area.names[locale], lat: area.lat, lng: area.lng } : [],
  );
}

export const places = (): Feature => ({
  routes: [
    route(geocode, async ({ input, request }) =>
      wholeList(labelled(request, searchAreas(input.q ?? ''))),
    ),
    route(locateAddress, async ({ input, request }) =>
      wholeList(labelled(request, [resolveAddress(input.q)])),
    ),
    route(nearestPlace, async ({ input, request }) => {
      const [place] = labelled(request, [nearestArea(input)]);
      if (!place) throw new Problem('address_not_found');
      return place;
    }),
    route(getRoute, async ({ input }) => estimateDrive(input, found(findBeach(input.beachId)))),
  ],
});
