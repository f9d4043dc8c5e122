import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { hourAt } from '../../core/forecast/hours';
import { rate } from '../../core/forecast/rating';
import { describeHour } from '../../core/forecast/words';
import { screens } from '../../core/screens';
import { useBeach } from '../../state/forecast';
import { usePreferences, useT } from '../../state/preferences';
import { Column, Row } from '../Flow';
import { GradeLabel, Height, HourFacts } from '../forecast/Readings';
import { Divider, Panel, SectionTitle } from '../Panel';
import { Txt } from '../Txt';

/** The forecast for when a ride gets to its beach, if the forecast reaches that far. */
export function Arrival({ beachId, at }: { beachId: string; at: number }): ReactNode {
  const t = useT();
  const { level } = usePreferences();
  const beach = useBeach(beachId);
  const hour = beach && hourAt(beach.hours, at);
  if (!hour) return null;
  const rating = rate(hour, beach.facingDeg, level);
  return (
    <>
      <SectionTitle>{t('rides.onArrival')}</SectionTitle>
      <Panel role="link" onPress={() => router.push(screens.beach(beachId))}>
        <Row space="md">
          <Height metres={hour.waveHeightM} size="large" />
          <Column grow space="none">
            {rating && <GradeLabel grade={rating.grade} size="small" />}
            <Txt size="small">{describeHour(t, hour, beach.facingDeg, rating)}</Txt>
          </Column>
        </Row>
        <Divider />
        <HourFacts hour={hour} facingDeg={beach.facingDeg} />
      </Panel>
    </>
  );
}
