import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { beachCity, shortBeachName } from '../../core/forecast/beach';
import { rate } from '../../core/forecast/rating';
import { NOTHING_KNOWN, type Beach, type Readings } from '../../core/forecast/types';
import { bodyWord, degreesText } from '../../core/forecast/words';
import { formatKm } from '../../core/format';
import type { Report } from '../../core/reports/report';
import { screens } from '../../core/screens';
import { useLocale, usePreferences, useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Measure } from '../Figures';
import { Column, Row } from '../Flow';
import { PanelSlice } from '../Panel';
import { ReportLine } from '../reports/ReportLine';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { GradeLabel, Height, Period, Wind } from './Readings';

interface Props {
  beach: Beach;
  hour: Readings | undefined;
  km: number | undefined;
  report: Report | undefined;
  first: boolean;
  last: boolean;
}

export const BeachRow = memo(function BeachRow({
  beach,
  hour = NOTHING_KNOWN,
  km,
  report,
  first,
  last,
}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const rating = rate(hour, beach.facingDeg, usePreferences().level);
  const name = shortBeachName(beach, locale);
  const city = beachCity(beach, locale);
  return (
    <PanelSlice first={first} last={last}>
      <Tap role="link" onPress={() => router.push(screens.beach(beach.id))} style={styles.row}>
        <Row>
          <Column grow space="xs">
            <Row wrap>
              <Txt size="strong">{name}</Txt>
              <Txt size="tiny" tone="muted">
                {[!name.includes(city) && city, km !== undefined && formatKm(t, km)]
                  .filter(Boolean)
                  .join(' · ')}
              </Txt>
              {rating && rating.grade !== 'flat' && <GradeLabel grade={rating.grade} />}
            </Row>
            <Row wrap>
              <Period seconds={hour.wavePeriodS} size="small" />
              <Wind kph={hour.windKph} fromDeg={hour.windDirDeg} size="small" />
              <Measure
                value={degreesText(hour.airTempC)}
                unit={t('forecast.air')}
                tone="air"
                size="small"
              />
              <Measure
                value={degreesText(hour.waterTempC)}
                unit={t('forecast.water')}
                tone="water"
                size="small"
              />
            </Row>
          </Column>
          <Column space="none" style={styles.height}>
            <Height metres={hour.waveHeightM} size="large" />
            <Txt size="tiny" tone="muted">
              {bodyWord(t, hour.waveHeightM)}
            </Txt>
          </Column>
        </Row>
        {report && <ReportLine report={report} />}
      </Tap>
    </PanelSlice>
  );
});

const styles = StyleSheet.create({
  row: { gap: gap.xs, paddingVertical: gap.md },
  height: { alignItems: 'flex-end' },
});
