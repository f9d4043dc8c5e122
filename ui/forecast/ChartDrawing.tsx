import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { gridLines, nightsOn, scaleTop, type TimeAxis } from '../../core/forecast/chart';
import { GRADES, rate } from '../../core/forecast/rating';
import type { Beach, Hour } from '../../core/forecast/types';
import { formatDay } from '../../core/format';
import { BAND_METRES, type Report } from '../../core/reports/report';
import { HOUR, israelClock, toMs } from '../../core/time';
import { useNow } from '../../state/now';
import { usePreferences, useT } from '../../state/preferences';
import { useColors } from '../../theme';
import { Txt } from '../Txt';

export const CHART_HEIGHT = 150;
export const SCALE_WIDTH = 24;
const TOP = 10;
const FLOOR = 130;

interface Props {
  beach: Beach;
  hours: Hour[];
  reports: Report[];
  axis: TimeAxis;
  width: number;
  pickedAt: number;
}

function Tick({ x, y, children }: { x: number; y: number; children: string }): ReactNode {
  return (
    <View style={[styles.tick, { transform: [{ translateX: x - 32 }, { translateY: y - 8 }] }]}>
      <Txt size="tiny" tone="muted" centred maxFontSizeMultiplier={1}>
        {children}
      </Txt>
    </View>
  );
}

export function ChartDrawing({ beach, hours, reports, axis, width, pickedAt }: Props): ReactNode {
  const t = useT();
  const now = useNow();
  const colors = useColors();
  const { level } = usePreferences();
  const { xOf, hourWidth } = axis;
  const topM = scaleTop([
    ...hours.map(({ waveHeightM }) => waveHeightM),
    ...reports.map(({ waveBand }) => BAND_METRES[waveBand].max),
  ]);
  const yOf = (metres: number): number => FLOOR - (metres / topM) * (FLOOR - TOP);
  const bars = hours.flatMap((hour) =>
    hour.waveHeightM === null
      ? []
      : {
          grade: rate(hour, beach.facingDeg, level)?.grade ?? 'flat',
          path: `M${xOf(hour.at + HOUR / 2)} ${FLOOR + 1}V${yOf(hour.waveHeightM)}`,
        },
  );

  return (
    <>
      <Svg width={width} height={CHART_HEIGHT}>
        {nightsOn(axis, beach).map(({ from, until }) => (
          <Rect
            key={from}
            x={xOf(from)}
            width={xOf(until) - xOf(from)}
            height={FLOOR}
            rx={4}
            fill={colors.night}
          />
        ))}
        <Path
          d={gridLines(topM)
            .map((metres) => `M${SCALE_WIDTH} ${yOf(metres)}H${width}`)
            .join('')}
          stroke={colors.line}
        />
        {GRADES.map((grade) => (
          <Path
            key={grade}
            d={bars.flatMap((bar) => (bar.grade === grade ? bar.path : [])).join('')}
            stroke={colors[grade]}
            strokeWidth={Math.min(24, hourWidth * 0.78)}
          />
        ))}
        <Path
          d={`M${xOf(pickedAt + HOUR / 2)} 0V${FLOOR}`}
          stroke={colors.heading}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        {reports.map(({ id, createdAt, waveBand, verified }) => (
          <Circle
            key={id}
            cx={xOf(toMs(createdAt))}
            cy={yOf((BAND_METRES[waveBand].min + BAND_METRES[waveBand].max) / 2)}
            r={5}
            fill={colors.panel}
            stroke={verified ? colors.verified : colors.heading}
            strokeWidth={2.5}
          />
        ))}
      </Svg>
      {gridLines(topM).map((metres) => (
        <Tick key={metres} x={SCALE_WIDTH / 2 - 2} y={yOf(metres)}>
          {String(metres)}
        </Tick>
      ))}
      {hours.map(({ at }) => {
        const { date, hour } = israelClock(at);
        const x = xOf(at);
        if (hour % 12 !== 0 || x < SCALE_WIDTH + 8 || x > width - 24) return null;
        return (
          <Tick key={at} x={x} y={FLOOR + 12}>
            {hour === 12 ? formatDay(t, date, now) : '00:00'}
          </Tick>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ tick: { position: 'absolute', top: 0, start: 0, width: 64 } });
