/** Each quantity in its own colour and unit, the same on every screen. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Grade } from '../../core/forecast/rating';
import type { Readings } from '../../core/forecast/types';
import { arrowTurnDeg, windKind, windSpeedIn } from '../../core/forecast/wind';
import { degreesText, heightText, wholeText } from '../../core/forecast/words';
import { usePreferences, useT } from '../../state/preferences';
import { sizes, useColors, type TextSize } from '../../theme';
import { Facts, Measure } from '../Figures';
import { Row } from '../Flow';
import { Txt } from '../Txt';

interface Sized {
  size?: TextSize;
}

export function Height({ metres, size }: Sized & { metres: number | null }): ReactNode {
  return (
    <Measure
      value={heightText(metres)}
      unit={useT()('forecast.unit.m')}
      tone="accent"
      size={size}
    />
  );
}

export function Period({ seconds, size }: Sized & { seconds: number | null }): ReactNode {
  return <Measure value={wholeText(seconds)} unit={useT()('forecast.unit.s')} size={size} />;
}

/** Points where the wind or the swell is going, with north up. It never mirrors. */
function Pointer({ fromDeg, size }: { fromDeg: number; size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-8 -8 16 16">
      <Path
        d="M0-7.5 5.2 6 0 3.2-5.2 6Z"
        fill={useColors().heading}
        transform={`rotate(${arrowTurnDeg(fromDeg)})`}
      />
    </Svg>
  );
}

export function Wind({
  kph,
  fromDeg,
  size = 'control',
}: Sized & { kph: number | null; fromDeg?: number | null }): ReactNode {
  const t = useT();
  const { windUnit } = usePreferences();
  return (
    <Row space="xs">
      {fromDeg != null && <Pointer fromDeg={fromDeg} size={sizes[size].fontSize * 0.8} />}
      <Measure
        value={wholeText(windSpeedIn(windUnit, kph))}
        unit={t(`forecast.unit.${windUnit}`)}
        size={size}
      />
    </Row>
  );
}

export function GradeLabel({ grade, size = 'tiny' }: Sized & { grade: Grade }): ReactNode {
  const t = useT();
  return (
    <Row space="xs">
      <View style={[styles.dot, { backgroundColor: useColors()[grade] }]} />
      <Txt size={size} weight="medium">
        {t(`forecast.grade.${grade}`)}
      </Txt>
    </Row>
  );
}

/** The three cells that stand under a big wave height. */
export function HourFacts({ hour, facingDeg }: { hour: Readings; facingDeg: number }): ReactNode {
  const t = useT();
  const wind = windKind(hour, facingDeg);
  const swell = (
    <Row space="xs">
      {hour.waveDirDeg !== null && <Pointer fromDeg={hour.waveDirDeg} size={17} />}
      <Period seconds={hour.wavePeriodS} size="heading" />
    </Row>
  );
  const temperatures = (
    <Row space="xs">
      <Measure value={degreesText(hour.airTempC)} tone="air" size="heading" />
      <Measure value={degreesText(hour.waterTempC)} tone="water" size="heading" />
    </Row>
  );
  return (
    <Facts
      facts={[
        { label: t('forecast.period'), value: swell },
        {
          label: t('forecast.windLabel'),
          value: <Wind kph={hour.windKph} fromDeg={hour.windDirDeg} size="heading" />,
          note: wind ? t(`forecast.wind.${wind}`) : undefined,
        },
        { label: t('forecast.airAndWater'), value: temperatures },
      ]}
    />
  );
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: 5 } });
