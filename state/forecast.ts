import { beachName } from '../core/forecast/beach';
import type { BeachForecast } from '../core/forecast/types';
import { getForecast, unpackBeach, type PackedForecast } from '../core/forecast/wire';
import { MINUTE } from '../core/time';
import { useRead, type Reading } from './api/read';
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
