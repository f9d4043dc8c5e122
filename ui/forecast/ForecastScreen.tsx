import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { searchBeaches } from '../../core/forecast/beach';
import { hourAt } from '../../core/forecast/hours';
import { sortBeaches } from '../../core/forecast/listOrder';
import { REGIONS, type Region } from '../../core/forecast/types';
import { beachesOfInterest, headline, sortByBestToday } from '../../core/forecast/windows';
import { kmBetween } from '../../core/geo';
import { useFavouriteIds } from '../../state/favourites';
import { useForecast } from '../../state/forecast';
import { useHere } from '../../state/location';
import { useNow } from '../../state/now';
import { useLocale, usePreferences, useT } from '../../state/preferences';
import { useFreshReports } from '../../state/reports';
import { MagnifyingGlassIcon, WavesIcon } from '../icons';
import { InboxButton } from '../inbox/InboxButton';
import { List } from '../List';
import { SectionTitle } from '../Panel';
import { Pill, Strip } from '../Pills';
import { LocationHint } from '../places/LocationHint';
import { Controls, Screen } from '../Screen';
import { SearchPill } from '../SearchPill';
import { inSections, rowType } from '../sections';
import { BeachRow } from './BeachRow';
import { Freshness } from './Freshness';
import { NewsCard } from './NewsCard';

export function ForecastScreen(): ReactNode {
  const t = useT();
  const [typed, setTyped] = useState('');
  return (
    <Screen tab title={t('common.tabs.forecast')} action={<InboxButton />}>
      <Controls>
        <SearchPill label={t('forecast.search')} value={typed} onChange={setTyped} />
      </Controls>
      <Beaches query={useDeferredValue(typed.trim())} />
    </Screen>
  );
}

const Beaches = memo(function Beaches({ query }: { query: string }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const { level } = usePreferences();
  const { point } = useHere();
  const forecast = useForecast();
  const favourites = useFavouriteIds();
  const reports = useFreshReports();
  const [region, setRegion] = useState<Region>();
  const [bestFirst, setBestFirst] = useState(false);

  const beaches = forecast.data?.beaches;
  const news = useMemo(
    () => headline(beachesOfInterest(beaches ?? [], favourites, point), level, now),
    [beaches, favourites, point, level, now],
  );
  const ordered = useMemo(() => {
    const usual = sortBeaches(beaches ?? [], locale, point);
    return bestFirst ? sortByBestToday(usual, level, now) : usual;
  }, [beaches, locale, point, bestFirst, level, now]);

  // A search looks along the whole coast.
  const shown = query
    ? searchBeaches(ordered, query)
    : ordered.filter((beach) => !region || beach.region === region);
  const rows = inSections([
    [t('forecast.favourites'), shown.filter(({ id }) => favourites.has(id))],
    [
      t(`forecast.order.${bestFirst ? 'best' : point ? 'distance' : 'name'}`),
      shown.filter(({ id }) => !favourites.has(id)),
    ],
  ]);
  const oldestFetch = beaches?.flatMap(({ fetchedAt }) => fetchedAt ?? []).sort()[0];

  return (
    <List
      joined
      reading={{ ...forecast, data: beaches && rows }}
      startsOverOn={query}
      staleNote={<Freshness fetchedAt={oldestFetch} />}
      header={
        beaches &&
        !query && (
          <>
            {news && <NewsCard news={news} />}
            <Strip>
              <Pill
                icon={WavesIcon}
                label={t('forecast.bestToday')}
                on={bestFirst}
                onPress={() => setBestFirst(!bestFirst)}
              />
              {REGIONS.map((each) => (
                <Pill
                  key={each}
                  label={t(`forecast.region.${each}`)}
                  on={each === region}
                  onPress={() => setRegion(each === region ? undefined : each)}
                />
              ))}
            </Strip>
            {!bestFirst && <LocationHint />}
          </>
        )
      }
      getItemType={rowType}
      row={(row) =>
        'title' in row ? (
          <SectionTitle inList>{row.title}</SectionTitle>
        ) : (
          <BeachRow
            beach={row.item}
            hour={hourAt(row.item.hours, now)}
            km={point && kmBetween(point, row.item)}
            report={reports.find(({ beachId }) => beachId === row.id)}
            first={row.first}
            last={row.last}
          />
        )
      }
      empty={{
        icon: MagnifyingGlassIcon,
        title: t('forecast.noBeach'),
        body: t('forecast.noBeachBody'),
      }}
    />
  );
});
