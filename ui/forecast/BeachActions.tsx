import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { useFavouriteIds, useSetFavourite } from '../../state/favourites';
import { useT } from '../../state/preferences';
import { Button, IconButton } from '../Button';
import { Row } from '../Flow';
import { BellIcon, CarIcon, StarIcon } from '../icons';

export function FavouriteButton({ beachId }: { beachId: string }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const setFavourite = useSetFavourite();
  const on = useFavouriteIds().has(beachId);
  return (
    <IconButton
      icon={StarIcon}
      on={on}
      label={t(on ? 'forecast.unfavourite' : 'forecast.favourite')}
      onPress={() => pass(() => setFavourite(beachId, !on))}
    />
  );
}

export function BeachActions({ beachId }: { beachId: string }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  return (
    <Row>
      <Button
        grow
        kind="filled"
        label={t('reports.now')}
        onPress={() => pass(() => router.push(screens.newReport(beachId)))}
      />
      <IconButton
        icon={BellIcon}
        label={t('alerts.set')}
        onPress={() => pass(() => router.push(screens.newAlert(beachId)))}
      />
      <FavouriteButton beachId={beachId} />
      <IconButton
        icon={CarIcon}
        label={t('rides.toThisBeach')}
        onPress={() => router.push(screens.ridesTo(beachId))}
      />
    </Row>
  );
}
