import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatKm, formatTime } from '../../core/format';
import { kmBetween } from '../../core/geo';
import { isOn, originOf, seatsText, type Ride } from '../../core/rides/ride';
import { screens } from '../../core/screens';
import { useBeachName } from '../../state/forecast';
import { useHere } from '../../state/location';
import { useLocale, useT } from '../../state/preferences';
import { gap, themed, useColors } from '../../theme';
import { Badge } from '../Banner';
import { Measure } from '../Figures';
import { Column, Row } from '../Flow';
import { Tap } from '../Tap';
import { Txt } from '../Txt';

/** A dot for each seat, filled while it is free, and whether a board comes along. */
export function Seats({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const t = useT();
  const { accent } = useColors();
  return (
    <Row wrap space="md">
      {ride.status === 'open' ? (
        <Row space="xs">
          {ride.type === 'offer' &&
            Array.from({ length: ride.seats }, (_, seat) => (
              <View key={seat} style={[styles.seat, seat < ride.freeSeats && styles.free]} />
            ))}
          <Txt size="small">{seatsText(t, ride)}</Txt>
        </Row>
      ) : (
        <Badge
          mood={ride.status === 'full' || ride.status === 'past' ? 'caution' : 'danger'}
          text={seatsText(t, ride)}
        />
      )}
      {isOn(ride) && (
        <Row space="xs">
          {ride.boardSpace && (
            <Svg aria-hidden width={16} height={16} viewBox="0 0 16 16">
              <Path
                d="M15 1C8 1.5 3.5 6.5 1.5 12L4 14.5C9.5 12.5 14.5 8 15 1ZM15 1 3 13"
                fill="none"
                stroke={accent}
                strokeWidth={1.3}
                strokeLinejoin="round"
              />
            </Svg>
          )}
          <Txt size="small" tone={ride.boardSpace ? 'body' : 'muted'}>
            {t(ride.boardSpace ? `rides.board.${ride.type}` : `rides.noBoard.${ride.type}`)}
          </Txt>
        </Row>
      )}
    </Row>
  );
}

export function RideRow({ ride, badge }: { ride: Ride; badge?: string }): ReactNode {
  const styles = useStyles();
  const t = useT();
  const { point } = useHere();
  const from = t('rides.from', { place: ride.originNames[useLocale()] });
  return (
    <Tap role="link" onPress={() => router.push(screens.ride(ride.id))} style={styles.row}>
      <View>
        <Measure
          value={formatTime(ride.departAt)}
          size="heading"
          tone={isOn(ride) ? 'accent' : 'muted'}
        />
      </View>
      <Column grow space="xs">
        {badge && <Badge text={badge} />}
        <Txt size="strong">{useBeachName(ride.beachId)}</Txt>
        <Txt size="small" tone="muted">
          {point
            ? `${from} · ${t('rides.away', { distance: formatKm(t, kmBetween(point, originOf(ride))) })}`
            : from}
        </Txt>
        <Seats ride={ride} />
      </Column>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', gap: gap.md, paddingVertical: gap.md },
  seat: { width: 9, height: 9, borderRadius: 5, borderWidth: 1.5, borderColor: colors.accentFill },
  free: { backgroundColor: colors.accentFill },
}));
