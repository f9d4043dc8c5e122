import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dominantPeriod, rangeOf, type Day } from '../../core/forecast/days';
import type { Beach } from '../../core/forecast/types';
import { bestWindowOf } from '../../core/forecast/windows';
import { degreesText, heightRangeText, timeRangeText } from '../../core/forecast/words';
import { formatDay, formatShortDate } from '../../core/format';
import { useNow } from '../../state/now';
import { usePreferences, useT } from '../../state/preferences';
import { corner, gap, themed } from '../../theme';
import { Direction } from '../Direction';
import { Measure } from '../Figures';
import { Column, Row } from '../Flow';
import { CaretDownIcon } from '../icons';
import { Mark } from '../Mark';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { GradeLabel, Period, Wind } from './Readings';

interface Props {
  beach: Beach;
  day: Day;
  /** The top of the scale that the whole week shares. */
  topM: number;
  open: boolean;
  onPress(): void;
}

export function DayRow({ beach, day, topM, open, onPress }: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const now = useNow();
  const best = bestWindowOf(beach, day, usePreferences().level, now);
  const waves = rangeOf(day.hours, 'waveHeightM');
  const share = (metres: number): `${number}%` => `${(metres / topM) * 94}%`;
  return (
    <Tap aria-expanded={open} onPress={onPress} style={styles.day}>
      <Row>
        <Column space="none" style={styles.name}>
          <Txt size="control">{formatDay(t, day.date, now)}</Txt>
          <Txt size="tiny" tone="muted" figures>
            {formatShortDate(day.date)}
          </Txt>
        </Column>
        <Direction fromLeft style={styles.track}>
          {waves && (
            <View
              style={[
                styles.range,
                { marginStart: share(waves.min), width: share(waves.max - waves.min) },
              ]}
            />
          )}
        </Direction>
        <View style={styles.height}>
          <Measure
            value={heightRangeText(waves)}
            unit={t('forecast.unit.m')}
            tone="accent"
            size="strong"
          />
        </View>
        <Mark icon={CaretDownIcon} size={14} filled={open} />
      </Row>
      <Row wrap space="md">
        <Period seconds={dominantPeriod(day.hours)} size="small" />
        <Wind kph={rangeOf(day.hours, 'windKph')?.max ?? null} size="small" />
        <Measure
          value={degreesText(rangeOf(day.hours, 'airTempC')?.max)}
          unit={t('forecast.air')}
          tone="air"
          size="small"
        />
        <Measure
          value={degreesText(rangeOf(day.hours, 'waterTempC')?.max)}
          unit={t('forecast.water')}
          tone="water"
          size="small"
        />
      </Row>
      {best && (
        <Row>
          <GradeLabel grade={best.rating.grade} />
          <Txt size="tiny" tone="muted" figures>
            {timeRangeText(best)}
          </Txt>
        </Row>
      )}
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  day: { gap: gap.xs, paddingVertical: gap.md },
  name: { width: 84 },
  height: { minWidth: 84, alignItems: 'flex-end' },
  track: { flex: 1, height: 8, borderRadius: corner.round, backgroundColor: colors.wash },
  range: { minWidth: 8, height: 8, borderRadius: corner.round, backgroundColor: colors.accentFill },
}));
