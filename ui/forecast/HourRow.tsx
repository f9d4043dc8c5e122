import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { rate } from '../../core/forecast/rating';
import type { Hour } from '../../core/forecast/types';
import { windKind } from '../../core/forecast/wind';
import { bodyWord, degreesText } from '../../core/forecast/words';
import { formatTime } from '../../core/format';
import { usePreferences, useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Measure } from '../Figures';
import { Column, Row } from '../Flow';
import { Txt } from '../Txt';
import { GradeLabel, Height, Period, Wind } from './Readings';

export const HourRow = memo(function HourRow({
  hour,
  facingDeg,
}: {
  hour: Hour;
  facingDeg: number;
}): ReactNode {
  const t = useT();
  const rating = rate(hour, facingDeg, usePreferences().level);
  const wind = windKind(hour, facingDeg);
  return (
    <Row accessible space="xs" style={styles.row}>
      <Column space="none" style={styles.usual}>
        <Measure value={formatTime(hour.at)} />
        {rating && <GradeLabel grade={rating.grade} />}
      </Column>
      <Column space="none" style={styles.usual}>
        <Height metres={hour.waveHeightM} size="strong" />
        <Txt size="tiny" tone="muted">
          {bodyWord(t, hour.waveHeightM)}
        </Txt>
      </Column>
      <Column style={styles.narrow}>
        <Period seconds={hour.wavePeriodS} />
      </Column>
      <Column space="none" style={styles.wide}>
        <Wind kph={hour.windKph} fromDeg={hour.windDirDeg} />
        <Txt size="tiny" tone="muted">
          {wind && t(`forecast.wind.${wind}`)}
        </Txt>
      </Column>
      <Column space="none">
        <Measure value={degreesText(hour.airTempC)} tone="air" />
        <Measure value={degreesText(hour.waterTempC)} tone="water" size="tiny" />
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: gap.sm },
  narrow: { flex: 2 },
  usual: { flex: 3 },
  wide: { flex: 4 },
});
