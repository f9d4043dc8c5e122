import type { ReactNode } from 'react';
import { useSenders } from '../../state/accounts/account';
import { useDevice } from '../../state/deviceContext';
import { useT } from '../../state/preferences';
import { usePushPermission } from '../../state/push';
import { Banner } from '../Banner';
import { BellRingingIcon } from '../icons';

/** Says why no push would reach this phone, and how to change that. */
export function PushHint(): ReactNode {
  const t = useT();
  const { openSettings } = useDevice();
  const { permission, ask } = usePushPermission();
  if (useSenders()?.push === false) return <Banner text={t('alerts.noPush')} />;
  if (permission === 'denied')
    return (
      <Banner
        mood="caution"
        text={t('alerts.pushDenied')}
        action={{ label: t('common.openSettings'), onPress: openSettings }}
      />
    );
  return (
    permission === 'undetermined' && (
      <Banner
        icon={BellRingingIcon}
        text={t('alerts.pushOff')}
        action={{ label: t('places.allow'), onPress: ask }}
      />
    )
  );
}
