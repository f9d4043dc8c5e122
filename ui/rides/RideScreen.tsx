import type { ReactNode } from 'react';
import { formatDayAndTime } from '../../core/format';
import { getRoute } from '../../core/places/endpoints';
import { getRide } from '../../core/rides/endpoints';
import { hasLeft, isOn, originOf, type RideDetail } from '../../core/rides/ride';
import { MINUTE, toMs } from '../../core/time';
import { useRead } from '../../state/api/read';
import { useBeachName } from '../../state/forecast';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { CheckIcon } from '../icons';
import { Menu } from '../Menu';
import { ItemMenu } from '../moderation/ItemMenu';
import { SectionTitle } from '../Panel';
import { Loaded } from '../Pending';
import { Screen } from '../Screen';
import { ShareButton } from '../ShareButton';
import { Arrival } from './Arrival';
import { Joiners } from './Joiners';
import { OwnerActions, RiderActions } from './RideActions';
import { RideBody } from './RideBody';
import { RideRow } from './RideRow';

function Details({ ride, chatLine }: { ride: RideDetail; chatLine: string }): ReactNode {
  const t = useT();
  const now = useNow();
  const { beachId, joiners, offers } = ride;
  const minutes = useRead(
    getRoute,
    { input: { ...originOf(ride), beachId } },
    { staleTime: Infinity },
  ).data?.minutes;
  return (
    <>
      {isOn(ride) && ride.joined && <Banner icon={CheckIcon} text={t('rides.youAreIn')} />}
      {isOn(ride) && hasLeft(ride, now) && <Banner mood="caution" text={t('rides.hasLeft')} />}
      <RideBody ride={ride} driveMinutes={minutes} />
      {joiners && ride.type === 'offer' && (
        <Joiners people={joiners} rideId={ride.id} chatLine={chatLine} stillOn={isOn(ride)} />
      )}
      {offers?.length === 0 && joiners && <Banner text={t('rides.noOffersYet')} />}
      {!!offers?.length && (
        <>
          <SectionTitle>{t('rides.fittingOffers')}</SectionTitle>
          <Menu>
            {offers.map((offer) => (
              <RideRow key={offer.id} ride={offer} />
            ))}
          </Menu>
        </>
      )}
      <Arrival beachId={beachId} at={toMs(ride.departAt) + (minutes ?? 0) * MINUTE} />
    </>
  );
}

export function RideScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const now = useNow();
  const reading = useRead(getRide, { params: { id } }, { staleTime: 0, refetchInterval: MINUTE });
  const ride = reading.data;
  const trip = {
    beach: useBeachName(ride?.beachId),
    when: formatDayAndTime(t, ride?.departAt ?? now, now),
  };
  const title = t(ride ? `rides.type.${ride.type}` : 'rides.one');
  const chatLine = t('rides.chatLine', trip);

  return (
    <Screen
      title={title}
      action={
        ride &&
        isOn(ride) && (
          <ShareButton kind="rides" id={id} title={`${title}: ${t('inbox.rideBody', trip)}`} />
        )
      }
      menu={ride && <ItemMenu targetType="ride" targetId={id} authorId={ride.ownerId} />}
      footer={
        ride &&
        isOn(ride) &&
        (ride.joiners ? (
          <OwnerActions ride={ride} />
        ) : (
          <RiderActions ride={ride} chatLine={chatLine} />
        ))
      }
    >
      <Loaded reading={reading}>{(loaded) => <Details ride={loaded} chatLine={chatLine} />}</Loaded>
    </Screen>
  );
}
