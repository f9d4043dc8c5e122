import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useT } from '../state/preferences';
import { Blank } from './Blank';
import { LifebuoyIcon } from './icons';
import { Screen } from './Screen';

/** Shown in place of a screen that threw while rendering. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <Screen tab title={t('common.appName')}>
      <Blank
        icon={LifebuoyIcon}
        title={t('common.crashed')}
        body={t('common.crashedBody')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Screen>
  );
}
