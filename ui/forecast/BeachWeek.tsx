/** The scrolling body of a beach: the sea now, its hours or its days, and then its reports. */
import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { scaleTop } from '../../core/forecast/chart';
import { weekFrom, type Day } from '../../core/forecast/days';
import { HOURS_AHEAD, nextHours } from '../../core/forecast/hours';
import type { BeachForecast, Hour } from '../../core/forecast/types';
import { formatDay } from '../../core/format';
import { isFresh } from '../../core/reports/report';
import { HOUR, startOfHour, toMs, type IsoDate } from '../../core/time';
import { useForecast } from '../../state/forecast';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { useLiveReports } from '../../state/reports';
import { NearbyPromotions } from '../businesses/Promotions';
import { WavesIcon } from '../icons';
import { List } from '../List';
import { Panel, PanelSlice, SectionTitle } from '../Panel';
import { Pills } from '../Pills';
import { BeachReports } from '../reports/BeachReports';
import { ReportLine } from '../reports/ReportLine';
import { inSections, type SectionRow } from '../sections';
import { Txt } from '../Txt';
import { DayRow } from './DayRow';
import { Freshness } from './Freshness';
import { HourRow } from './HourRow';
import { NowPanel } from './NowPanel';
import { WaveChart } from './WaveChart';

const VIEWS = ['hour', 'day'] as const;

type Entry = { id: string; hour: Hour; day?: undefined } | { id: string; day: Day };

const hourEntries = (hours: Hour[]): Entry[] =>
  hours.map((hour) => ({ id: String(hour.at), hour }));

export function BeachWeek({ beach }: { beach: BeachForecast }): ReactNode {
  const t = useT();
  const now = useNow();
  const forecast = useForecast();
  const reports = useLiveReports(beach.id);
  const list = useRef<FlashListRef<SectionRow<Entry>>>(null);
  const [view, setView] = useState<(typeof VIEWS)[number]>('hour');
  const [openDay, setOpenDay] = useState<IsoDate>();

  // The chart reaches back to the earliest report that has a forecast to stand against.
  const charted = useMemo(() => {
    const marks =
      reports.data?.filter(({ createdAt }) => toMs(createdAt) >= (beach.hours[0]?.at ?? now)) ?? [];
    const from = startOfHour(Math.min(now, ...marks.map(({ createdAt }) => toMs(createdAt))));
    const until = startOfHour(now) + HOURS_AHEAD * HOUR;
    return { reports: marks, hours: beach.hours.filter(({ at }) => at >= from && at < until) };
  }, [beach, reports.data, now]);

  const days = weekFrom(view === 'hour' ? nextHours(beach.hours, now) : beach.hours, now);
  const topM = scaleTop(days.flatMap(({ hours }) => hours.map(({ waveHeightM }) => waveHeightM)));
  const rows = inSections<Entry>(
    view === 'hour'
      ? days.map(({ date, hours }) => [formatDay(t, date, now), hourEntries(hours)])
      : [
          [
            t('forecast.week'),
            days.flatMap((day) => [
              { id: day.date, day },
              ...hourEntries(day.date === openDay ? day.hours : []),
            ]),
          ],
        ],
  );
  const latest = reports.data?.find((report) => isFresh(report, now));

  function renderRow(row: SectionRow<Entry>): ReactElement {
    if ('title' in row) return <SectionTitle inList>{row.title}</SectionTitle>;
    const { item, id } = row;
    return (
      <PanelSlice first={row.first} last={row.last}>
        {item.day ? (
          <DayRow
            beach={beach}
            day={item.day}
            topM={topM}
            open={id === openDay}
            onPress={() => setOpenDay(id === openDay ? undefined : id)}
          />
        ) : (
          <HourRow hour={item.hour} facingDeg={beach.facingDeg} />
        )}
      </PanelSlice>
    );
  }

  return (
    <List
      joined
      ref={list}
      reading={{
        ...forecast,
        data: rows,
        refetch: () => Promise.all([forecast.refetch(), reports.refetch()]),
      }}
      staleNote={<Freshness fetchedAt={beach.fetchedAt} />}
      header={
        <>
          <NowPanel beach={beach} />
          {latest && (
            <Panel
              onPress={() =>
                list.current?.scrollToIndex({ index: rows.length - 1, animated: true })
              }
            >
              <ReportLine report={latest} />
            </Panel>
          )}
          <Panel>
            <Pills
              fill
              label={t('forecast.view')}
              options={VIEWS.map((value) => ({ value, label: t(`forecast.views.${value}`) }))}
              value={view}
              onChange={setView}
            />
            {view === 'hour' && <WaveChart beach={beach} {...charted} />}
            <Txt size="tiny" tone="muted">
              {t('forecast.openSea')}
            </Txt>
          </Panel>
        </>
      }
      getItemType={(row) => (row.item ? (row.item.day ? 'day' : 'hour') : 'title')}
      row={renderRow}
      empty={{ icon: WavesIcon, title: t('forecast.noHours'), body: t('forecast.noHoursBody') }}
      footer={
        <>
          <BeachReports reading={reports} />
          <NearbyPromotions beachId={beach.id} />
        </>
      }
    />
  );
}
