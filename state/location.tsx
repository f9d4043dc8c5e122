/** Where the phone is. Permission is asked for only when the person does something that needs it. */
import * as Location from 'expo-location';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import type { Point } from '../core/geo';
import { onForeground } from './network';
import { provided } from './provided';

/** A request for a position may never return. */
const FIX_TIMEOUT_MS = 5000;
// Browsers read `maximumAge`, and would otherwise give a position of any age.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

export type Whereabouts =
  | { status: 'found'; point: Point; accuracyM: number }
  | { status: 'unasked' | 'locating' | 'denied' | 'noFix'; point?: undefined };

/** `locate` asks for permission if need be, and takes a new fix. */
type Here = Whereabouts & { locate(): Promise<Whereabouts> };

async function findWhereabouts(ask: boolean): Promise<Whereabouts> {
  try {
    const { status } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== 'granted') return { status: status === 'denied' ? 'denied' : 'unasked' };
    const { coords } = await new Promise<Location.LocationObject>((resolve, reject) => {
      const timer = setTimeout(reject, FIX_TIMEOUT_MS);
      Location.getCurrentPositionAsync({ ...FIX_OPTIONS, mayShowUserSettingsDialog: ask })
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
    return {
      status: 'found',
      point: { lat: coords.latitude, lng: coords.longitude },
      accuracyM: coords.accuracy ?? 0,
    };
  } catch {
    return { status: 'noFix' };
  }
}

const LocationContext = createContext<Here | null>(null);

export const useHere = (): Here => provided(use(LocationContext));

export function LocationProvider({ children }: { children: ReactNode }): ReactNode {
  const [whereabouts, setWhereabouts] = useState<Whereabouts>({ status: 'locating' });

  useEffect(() => {
    const look = (): void =>
      void findWhereabouts(false).then((found) =>
        setWhereabouts((last) => (found.status === 'noFix' && last.point ? last : found)),
      );
    look();
    return onForeground(look);
  }, []);

  const locate = useCallback(async () => {
    setWhereabouts((last) => (last.point ? last : { status: 'locating' }));
    const found = await findWhereabouts(true);
    setWhereabouts(found);
    return found;
  }, []);

  const here = useMemo(() => ({ ...whereabouts, locate }), [whereabouts, locate]);
  return <LocationContext value={here}>{children}</LocationContext>;
}
