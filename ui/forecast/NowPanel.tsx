import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { beachCity, beachName } from '../../core/forecast/beach';
import { hourAt } from '../../core/forecast/hours';
import { rate } from '../../core/forecast/rating';
import { NOTHING_KNOWN, type BeachForecast } from '../../core/forecast/types';
import { describeHour } from '../../core/forecast/words';
import { useNow } from '../../state/now';
import { useLocale, usePreferences, useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Banner } from '../Banner';
import { Column, Row } from '../Flow';
import { InfoIcon } from '../icons';
import { Mark } from '../Mark';
import { Divider, Panel } from '../Panel';
import { StillMap } from '../places/Maps';
import { usePrompts } from '../Prompts';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { RatingGuide } from './RatingGuide';
import { GradeLabel, Height, HourFacts } from './Readings';

const MAP_HEIGHT = 104;

interface Props {
  beach: BeachForecast;
  /** Leaves the map's place empty. */
  mapless?: boolean;
}

/** Where the beach is, and what the sea there is doing in this hour. */
export const NowPanel = memo(function NowPanel({ beach, mapless }: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const { ask } = usePrompts();
  const hour = hourAt(beach.hours, useNow()) ?? NOTHING_KNOWN;
  const rating = rate(hour, beach.facingDeg, usePreferences().level);
  return (
    <Panel bare>
      <View style={styles.map}>
        {!mapless && <StillMap at={beach} label={beachName(beach, locale)} height={MAP_HEIGHT} />}
      </View>
      <Column space="md" style={styles.body}>
        <Column space="none">
          <Txt
            size="small"
            tone="muted"
          >{`${t('forecast.now')} · ${beachCity(beach, locale)}`}</Txt>
          <Row style={styles.apart}>
            <Height metres={hour.waveHeightM} size="giant" />
            {rating && (
              <Tap
                aria-label={`${t(`forecast.grade.${rating.grade}`)}. ${t('forecast.guide.title')}`}
                onPress={() => ask(t('forecast.guide.title'), () => <RatingGuide />)}
                style={styles.grade}
              >
                <GradeLabel grade={rating.grade} size="strong" />
                <Mark icon={InfoIcon} size={18} />
              </Tap>
            )}
          </Row>
          <Txt>{describeHour(t, hour, beach.facingDeg, rating)}</Txt>
        </Column>
        {rating?.caution && (
          <Banner mood="caution" text={t(`forecast.caution.${rating.caution}`)} />
        )}
        <Divider />
        <HourFacts hour={hour} facingDeg={beach.facingDeg} />
      </Column>
    </Panel>
  );
});

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT },
  body: { padding: gap.gutter, paddingTop: gap.md },
  apart: { justifyContent: 'space-between' },
  grade: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
});
