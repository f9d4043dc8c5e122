import type { ReactNode } from 'react';
import { isOutdated } from '../../core/forecast/hours';
import { formatDayAndTime } from '../../core/format';
import { useForecast } from '../../state/forecast';
import { useOnline } from '../../state/network';
import { useNow } from '../../state/now';
import { useLocale, useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { ClockIcon, WifiSlashIcon } from '../icons';
import { Txt } from '../Txt';

/** Whose forecast this is and from when, with a warning if it is old or could not be renewed. */
export function Freshness({ fetchedAt }: { fetchedAt: string | null | undefined }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const online = useOnline();
  const { data, error, refetch } = useForecast();
  if (!data) return null;
  if (!fetchedAt) return <Banner text={t('forecast.none')} />;

  const when = formatDayAndTime(t, fetchedAt, now);
  return (
    <>
      {!online && (
        <Banner mood="caution" icon={WifiSlashIcon} text={t('forecast.offline', { when })} />
      )}
      {online && error && (
        <Banner
          mood="caution"
          text={t('forecast.unreachable', { when })}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {isOutdated(fetchedAt, now) && (
        <Banner mood="caution" icon={ClockIcon} text={t('forecast.outdated')} />
      )}
      <Txt size="tiny" tone="muted" centred>
        {t('forecast.updated', { when, source: data.source?.[locale] })}
      </Txt>
    </>
  );
}
