/** The navy card atop the list: where and when to surf, and a way to get there. */
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { beachName } from '../../core/forecast/beach';
import { scaleTop } from '../../core/forecast/chart';
import { daylightOn, isLit } from '../../core/forecast/daylight';
import type { Headline } from '../../core/forecast/windows';
import { describeHour, timeRangeText } from '../../core/forecast/words';
import { formatDay, formatTime } from '../../core/format';
import { screens } from '../../core/screens';
import { HOUR, israelDate } from '../../core/time';
import { useNow } from '../../state/now';
import { useLocale, useT } from '../../state/preferences';
import { LookContext, corner, gap, lift, useColors } from '../../theme';
import { Banner } from '../Banner';
import { Direction } from '../Direction';
import { Row } from '../Flow';
import { Divider } from '../Panel';
import { RidesThere } from '../rides/RidesThere';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { Height } from './Readings';

/** The daylight hours of the window's day, with the window lit. */
function DayBars({ news: { beach, from, until } }: { news: Headline }): ReactNode {
  const { accent } = useColors();
  const light = daylightOn(israelDate(from), beach);
  const hours = beach.hours.filter(({ at }) => isLit(at, light));
  const top = scaleTop(hours.map(({ waveHeightM }) => waveHeightM));
  return (
    <Direction fromLeft aria-hidden style={styles.bars}>
      <Txt size="tiny" tone="muted" figures>
        {formatTime(light.firstLight)}
      </Txt>
      {hours.map(({ at, waveHeightM }) => {
        const inside = at + HOUR > from && at < until;
        return (
          <View
            key={at}
            style={[
              styles.bar,
              {
                height: ((waveHeightM ?? 0) / top) * 36,
                backgroundColor: accent,
                opacity: inside ? 1 : 0.3,
              },
            ]}
          />
        );
      })}
      <Txt size="tiny" tone="muted" figures>
        {formatTime(light.sunset)}
      </Txt>
    </Direction>
  );
}

export const NewsCard = memo(function NewsCard({ news }: { news: Headline }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const colors = useColors();
  const { beach, hour, rating, from, kind } = news;
  return (
    <LinearGradient colors={[colors.news, colors.newsEnd]} style={styles.card}>
      <LookContext value="dark">
        <Tap onPress={() => router.push(screens.beach(beach.id))} style={styles.story}>
          <Txt size="small" weight="bold" tone="accent">
            {`${t(`forecast.news.${kind}`)} · ${t(`forecast.grade.${rating.grade}`)}`}
          </Txt>
          <Txt size="heading">{`${formatDay(t, israelDate(from), now)} ${timeRangeText(news)}`}</Txt>
          <Row>
            <Txt size="heading" weight="regular" grow>
              {beachName(beach, locale)}
            </Txt>
            <Height metres={hour.waveHeightM} size="large" />
          </Row>
          <Txt size="small">{describeHour(t, hour, beach.facingDeg, rating)}</Txt>
          <DayBars news={news} />
          {rating.caution && (
            <Banner mood="caution" text={t(`forecast.caution.${rating.caution}`)} />
          )}
        </Tap>
        <Divider />
        <RidesThere beachId={beach.id} at={new Date(from).toISOString()} />
      </LookContext>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: gap.gutter, borderRadius: corner.panel, boxShadow: lift.panel },
  story: { gap: gap.xs, paddingTop: gap.gutter, paddingBottom: gap.md },
  bars: { height: 36, flexDirection: 'row', alignItems: 'flex-end', gap: gap.xs },
  bar: { flex: 1, borderRadius: 5 },
});
