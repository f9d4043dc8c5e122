import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatTime } from '../../core/format';
import { listRides } from '../../core/rides/endpoints';
import { hasLeft, seatsText, suggestedDeparture } from '../../core/rides/ride';
import { screens } from '../../core/screens';
import { MINUTE } from '../../core/time';
import { useGate } from '../../state/accounts/gate';
import { useRead } from '../../state/api/read';
import { useNow } from '../../state/now';
import { useLocale, useT } from '../../state/preferences';
import { CarIcon, PlusIcon } from '../icons';
import { Divided, MenuRow } from '../Menu';

const MOST_SHOWN = 2;

/** The rides with a free seat to a beach around a time, or else a way to post one for then. */
export function RidesThere({ beachId, at }: { beachId: string; at: string }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const { pass } = useGate();
  const { data } = useRead(
    listRides,
    { input: { beachId, around: at } },
    { saved: true, refetchInterval: 5 * MINUTE },
  );
  const rides = data?.items.filter((ride) => !hasLeft(ride, now));
  const post = (): void =>
    router.push(screens.newRide({ beachId, departAt: suggestedDeparture(at, now) }));

  return (
    <Divided>
      {rides?.slice(0, MOST_SHOWN).map((ride) => (
        <MenuRow
          key={ride.id}
          icon={CarIcon}
          label={t('rides.leaving', {
            time: formatTime(ride.departAt),
            place: ride.originNames[locale],
          })}
          hint={seatsText(t, ride)}
          onPress={() => router.push(screens.ride(ride.id))}
        />
      ))}
      {rides?.length === 0 && (
        <MenuRow icon={PlusIcon} label={t('rides.postForThen')} onPress={() => pass(post)} />
      )}
      {(!rides || rides.length > MOST_SHOWN) && (
        <MenuRow
          icon={CarIcon}
          label={t('rides.toThisBeach')}
          onPress={() => router.push(screens.ridesTo(beachId))}
        />
      )}
    </Divided>
  );
}
