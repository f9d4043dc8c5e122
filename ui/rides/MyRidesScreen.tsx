import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { listMyRides } from '../../core/rides/endpoints';
import { screens } from '../../core/screens';
import { useReadList } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { AddButton } from '../AddButton';
import { CarIcon } from '../icons';
import { Screen } from '../Screen';
import { RideList } from './RideList';

export function MyRidesScreen(): ReactNode {
  const t = useT();
  return (
    <Screen
      title={t('rides.mine')}
      footer={
        <AddButton label={t('rides.post')} onPress={() => router.push(screens.newRide({}))} />
      }
    >
      <RideList
        reading={useReadList(listMyRides, { input: {} })}
        badgeOf={({ joined, type }) => t(joined ? 'rides.joined' : `rides.own.${type}`)}
        empty={{ icon: CarIcon, title: t('rides.noneMine'), body: t('rides.noneMineBody') }}
      />
    </Screen>
  );
}
