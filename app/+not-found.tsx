import type { ReactNode } from 'react';
import { useT } from '../state/preferences';
import { Missing } from '../ui/Pending';
import { Screen } from '../ui/Screen';

export default function NotFoundRoute(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('common.appName')}>
      <Missing />
    </Screen>
  );
}
