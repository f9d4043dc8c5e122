import type { ReactNode } from 'react';
import { formatDate, formatDay, formatTime } from '../../core/format';
import type { Ride } from '../../core/rides/ride';
import { israelDate } from '../../core/time';
import { useBeachName } from '../../state/forecast';
import { useNow } from '../../state/now';
import { useLocale, useT } from '../../state/preferences';
import { PersonLine } from '../accounts/PersonLine';
import { Measure } from '../Figures';
import { Column, Row } from '../Flow';
import { ClockIcon, MapPinIcon, WavesIcon } from '../icons';
import { Mark } from '../Mark';
import { Divider, Panel } from '../Panel';
import { Txt } from '../Txt';
import { Seats } from './RideRow';

export function RideBody({ ride, driveMinutes }: { ride: Ride; driveMinutes?: number }): ReactNode {
  const t = useT();
  const date = israelDate(ride.departAt);
  return (
    <Panel>
      <Column space="none">
        <Txt
          size="control"
          tone="muted"
        >{`${formatDay(t, date, useNow())} · ${formatDate(date)}`}</Txt>
        <Measure value={formatTime(ride.departAt)} size="giant" />
      </Column>
      <Row>
        <Mark icon={MapPinIcon} tone="accent" />
        <Txt size="strong">{t('rides.from', { place: ride.originNames[useLocale()] })}</Txt>
      </Row>
      <Row>
        <Mark icon={WavesIcon} tone="accent" />
        <Txt size="strong">{t('rides.to', { beach: useBeachName(ride.beachId) })}</Txt>
      </Row>
      {driveMinutes !== undefined && (
        <Row>
          <Mark icon={ClockIcon} tone="accent" />
          <Txt>{t('rides.drive', { minutes: driveMinutes })}</Txt>
        </Row>
      )}
      <Seats ride={ride} />
      <Divider />
      <PersonLine person={ride.owner} />
      {ride.note && <Txt written>{ride.note}</Txt>}
    </Panel>
  );
}
