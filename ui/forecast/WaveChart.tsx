/** Wave height by the hour: coloured by rating, with nights shaded and reports marked. It can be scrubbed. */
import { memo, useState, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { timeAxis } from '../../core/forecast/chart';
import { rangeOf } from '../../core/forecast/days';
import { hourAt } from '../../core/forecast/hours';
import { rate } from '../../core/forecast/rating';
import type { Beach, Hour } from '../../core/forecast/types';
import { describeHour, heightText } from '../../core/forecast/words';
import { formatDayAndTime } from '../../core/format';
import type { Report } from '../../core/reports/report';
import { useNow } from '../../state/now';
import { usePreferences, useT } from '../../state/preferences';
import { Direction } from '../Direction';
import { Column, Row } from '../Flow';
import { Txt } from '../Txt';
import { CHART_HEIGHT, ChartDrawing, SCALE_WIDTH } from './ChartDrawing';
import { GradeLabel, Height } from './Readings';

interface Props {
  beach: Beach;
  hours: Hour[];
  reports: Report[];
}

export const WaveChart = memo(function WaveChart({ beach, hours, reports }: Props): ReactNode {
  const t = useT();
  const now = useNow();
  const { level } = usePreferences();
  const [width, setWidth] = useState(0);
  const [pickedAt, setPickedAt] = useState<number>();
  const picked = hourAt(hours, pickedAt ?? now) ?? hours[0];
  const range = rangeOf(hours, 'waveHeightM');
  if (!picked || !range) return null;

  const axis = timeAxis(hours, SCALE_WIDTH, width);
  const rating = rate(picked, beach.facingDeg, level);
  const pick = ({ x }: { x: number }): void => setPickedAt(axis.hourUnder(x)?.at);
  const scrub = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).onUpdate(pick),
    Gesture.Tap().runOnJS(true).maxDistance(8).onEnd(pick),
  );
  const peak = hours.find(({ waveHeightM }) => waveHeightM === range.max) ?? picked;
  const summary = t('forecast.chartSummary', {
    min: heightText(range.min),
    max: heightText(range.max),
    when: formatDayAndTime(t, peak.at, now),
  });

  return (
    <Column space="xs">
      <Row>
        <Txt size="control" grow>
          {formatDayAndTime(t, picked.at, now)}
        </Txt>
        {rating && <GradeLabel grade={rating.grade} size="small" />}
        <Height metres={picked.waveHeightM} size="strong" />
      </Row>
      <Txt size="small" tone="muted" numberOfLines={1}>
        {describeHour(t, picked, beach.facingDeg) || ' '}
      </Txt>
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <Direction
          fromLeft
          accessible
          role="img"
          aria-label={summary}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: CHART_HEIGHT }}
        >
          {width > SCALE_WIDTH && (
            <ChartDrawing {...{ beach, hours, reports, axis, width }} pickedAt={picked.at} />
          )}
        </Direction>
      </GestureDetector>
      {reports.length > 0 && (
        <Txt size="tiny" tone="muted">
          {t('forecast.reportMarks')}
        </Txt>
      )}
    </Column>
  );
});
