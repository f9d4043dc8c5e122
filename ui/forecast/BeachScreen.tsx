import type { ReactNode } from 'react';
import { beachName } from '../../core/forecast/beach';
import { useBeach, useForecast } from '../../state/forecast';
import { useLocale, useT } from '../../state/preferences';
import { usePainted } from '../painted';
import { Missing, Pending } from '../Pending';
import { Controls, Screen } from '../Screen';
import { ShareButton } from '../ShareButton';
import { BeachActions } from './BeachActions';
import { BeachWeek } from './BeachWeek';
import { NowPanel } from './NowPanel';

export function BeachScreen({ id }: { id: string }): ReactNode {
  const t = useT();
  const locale = useLocale();
  const forecast = useForecast();
  const beach = useBeach(id);
  const painted = usePainted();
  if (!beach)
    return (
      <Screen title={t('forecast.beach')}>
        {forecast.data ? <Missing /> : <Pending reading={forecast} />}
      </Screen>
    );

  const name = beachName(beach, locale);
  return (
    <Screen
      title={name}
      action={<ShareButton kind="beaches" id={id} title={name} />}
      footer={painted && <BeachActions beachId={id} />}
    >
      {painted ? (
        <BeachWeek beach={beach} />
      ) : (
        <Controls>
          <NowPanel beach={beach} mapless />
        </Controls>
      )}
    </Screen>
  );
}
