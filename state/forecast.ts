import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '../core/api/endpoint';
import { beachName } from '../core/forecast/beach';
import { addFavourite, listFavourites, removeFavourite } from '../core/forecast/favourites';
import type { BeachForecast } from '../core/forecast/types';
import { getForecast, unpackBeach, type PackedForecast } from '../core/forecast/wire';
import { MINUTE } from '../core/time';
import { keyOf, useRead, type Reading } from './api/read';
import { hasCode } from './api/send';
import { useWrite } from './api/write';
import { useLocale } from './preferences';

export interface Forecast {
  source: PackedForecast['source'];
  beaches: BeachForecast[];
}

// Each answer is unpacked once, however many screens read it.
const unpacked = new WeakMap<PackedForecast, Forecast>();

function unpack(packed: PackedForecast): Forecast {
  const forecast = unpacked.get(packed) ?? {
    source: packed.source,
    beaches: packed.beaches.map(unpackBeach),
  };
  unpacked.set(packed, forecast);
  return forecast;
}

/** Every beach's week. It is one saved answer, so no screen that shows a beach waits for the network. */
export function useForecast(): Reading<Forecast> {
  const reading = useRead(
    getForecast,
    {},
    { saved: true, staleTime: 5 * MINUTE, refetchInterval: 15 * MINUTE },
  );
  return { ...reading, data: reading.data && unpack(reading.data) };
}

export const useBeach = (id: string | null | undefined): BeachForecast | undefined =>
  useForecast().data?.beaches.find((beach) => beach.id === id);

/** Empty until the beaches have been loaded once. */
export function useBeachName(id: string | null | undefined): string {
  const beach = useBeach(id);
  const locale = useLocale();
  return beach ? beachName(beach, locale) : '';
}

export const useFavourites = (): Reading<Page<{ id: string }>> =>
  useRead(listFavourites, {}, { saved: true });

export function useFavouriteIds(): ReadonlySet<string> {
  const items = useFavourites().data?.items;
  return useMemo(() => new Set(items?.map(({ id }) => id)), [items]);
}

/** The change shows at once, and is taken back if the server refuses it. */
export function useSetFavourite(): (beachId: string, favourite: boolean) => Promise<void> {
  const cache = useQueryClient();
  const add = useWrite(addFavourite, [listFavourites]);
  const remove = useWrite(removeFavourite, [listFavourites]);
  const queryKey = keyOf(listFavourites, {});

  function show(id: string, favourite: boolean): void {
    cache.setQueryData<Page<{ id: string }>>(queryKey, (page) => {
      const others = page?.items.filter((item) => item.id !== id) ?? [];
      return { items: favourite ? [...others, { id }] : others, nextCursor: null };
    });
  }

  return async (beachId, favourite) => {
    await cache.cancelQueries({ queryKey });
    show(beachId, favourite);
    await (favourite ? add : remove)({ params: { beachId } }).catch((error: unknown) => {
      if (!hasCode(error, 'dropped')) show(beachId, !favourite);
      throw error;
    });
  };
}
