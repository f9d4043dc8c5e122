import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { formatDay } from '../../core/format';
import { listRides } from '../../core/rides/endpoints';
import { MAX_DAYS_AHEAD, RIDE_TYPES, type RideType } from '../../core/rides/ride';
import { screens } from '../../core/screens';
import {
  HOUR,
  MINUTE,
  fromIsraelClock,
  israelDate,
  plusDays,
  startOfHour,
  toMs,
  type IsoDate,
} from '../../core/time';
import { useGate } from '../../state/accounts/gate';
import { useReadList } from '../../state/api/read';
import { useBeachName } from '../../state/forecast';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { IconButton } from '../Button';
import { BeachPicker } from '../forecast/BeachPicker';
import { CalendarBlankIcon, CarIcon, PlusIcon, WavesIcon, XIcon } from '../icons';
import { Pill, Pills, Strip } from '../Pills';
import { usePrompts } from '../Prompts';
import { Controls, Screen } from '../Screen';
import { RideList } from './RideList';

function Rides({ toBeach }: { toBeach?: string }): ReactNode {
  const t = useT();
  const now = useNow();
  const { pass } = useGate();
  const { choose } = usePrompts();
  const [type, setType] = useState<RideType>('offer');
  const [beachId, setBeachId] = useState(toBeach);
  const [date, setDate] = useState<IsoDate>();
  const [picking, setPicking] = useState(false);
  const beach = useBeachName(beachId);
  const reading = useReadList(
    listRides,
    { input: { type, beachId, date } },
    { saved: !beachId && !date, refetchInterval: 2 * MINUTE },
  );
  const departAt =
    date &&
    new Date(Math.max(toMs(fromIsraelClock(date, 6)), startOfHour(now) + HOUR)).toISOString();
  const post = (kind: RideType): void =>
    pass(() => router.push(screens.newRide({ type: kind, beachId, departAt })));
  // Whoever finds no offer needs a ride, and whoever finds no request has one to give.
  const mine = type === 'offer' ? 'request' : 'offer';

  async function pickDate(): Promise<void> {
    const days = Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, ahead) =>
      plusDays(israelDate(now), ahead),
    );
    setDate(
      await choose(
        t('rides.date'),
        days.map((value) => ({ value, label: formatDay(t, value, now) })),
      ),
    );
  }

  return (
    <Screen
      tab={!toBeach}
      title={t('common.tabs.rides')}
      action={
        <IconButton
          kind="filled"
          icon={PlusIcon}
          label={t('rides.post')}
          onPress={() => post(type)}
        />
      }
    >
      <Controls>
        <Pills
          fill
          label={t('rides.kind')}
          options={RIDE_TYPES.map((value) => ({ value, label: t(`rides.segment.${value}`) }))}
          value={type}
          onChange={setType}
        />
        <Strip>
          <Pill
            role="button"
            icon={beachId ? XIcon : WavesIcon}
            label={beach || t('rides.anyBeach')}
            on={!!beachId}
            onPress={() => (beachId ? setBeachId(undefined) : setPicking(true))}
          />
          <Pill
            role="button"
            icon={date ? XIcon : CalendarBlankIcon}
            label={date ? formatDay(t, date, now) : t('rides.anyDay')}
            on={!!date}
            onPress={() => (date ? setDate(undefined) : pickDate())}
          />
        </Strip>
      </Controls>
      <RideList
        reading={reading}
        badgeOf={({ joined }) => (joined ? t('rides.joined') : undefined)}
        empty={{
          icon: CarIcon,
          title: t(`rides.none.${type}`),
          body: t(`rides.noneBody.${type}`),
          action: { label: t(`rides.postKind.${mine}`), onPress: () => post(mine) },
        }}
      />
      <BeachPicker open={picking} onClose={() => setPicking(false)} onPick={setBeachId} />
    </Screen>
  );
}

export const RidesScreen = (): ReactNode => <Rides />;

export const BeachRidesScreen = ({ id }: { id: string }): ReactNode => <Rides toBeach={id} />;
