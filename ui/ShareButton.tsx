import type { ReactNode } from 'react';
import { shareUrl, type Shareable } from '../core/screens';
import { useDevice } from '../state/deviceContext';
import { useLocale, useT } from '../state/preferences';
import { IconButton } from './Button';
import { ShareNetworkIcon } from './icons';

export function ShareButton({
  kind,
  id,
  title,
}: {
  kind: Shareable;
  id: string;
  title: string;
}): ReactNode {
  const t = useT();
  const { apiUrl, share } = useDevice();
  const url = shareUrl(apiUrl, kind, id, useLocale());
  return (
    <IconButton
      icon={ShareNetworkIcon}
      label={t('share.share')}
      onPress={() => share(`${title}\n${url}`)}
    />
  );
}
