import type { ReactNode } from 'react';
import { firstMatch, type Conditions } from '../../core/alerts/alert';
import { heightText } from '../../core/forecast/words';
import { formatDayAndTime } from '../../core/format';
import { useBeach } from '../../state/forecast';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { WavesIcon } from '../icons';
import { Txt } from '../Txt';

/** Whether the present forecast meets an alert, and when. */
export function MatchPreview({ alert }: { alert: Conditions & { beachId: string } }): ReactNode {
  const t = useT();
  const now = useNow();
  const beach = useBeach(alert.beachId);
  const hour = beach && firstMatch(alert, beach.hours, now);
  return hour ? (
    <Banner
      icon={WavesIcon}
      text={t('alerts.matches', {
        when: formatDayAndTime(t, hour.at, now),
        height: heightText(hour.waveHeightM),
      })}
    />
  ) : (
    <Txt size="small" tone="muted">
      {t('alerts.noMatch')}
    </Txt>
  );
}
