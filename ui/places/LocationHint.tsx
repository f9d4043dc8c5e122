import type { ReactNode } from 'react';
import { useDevice } from '../../state/deviceContext';
import { useHere } from '../../state/location';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { NavigationArrowIcon } from '../icons';

/** Says why a list is not by distance. Tapping it is what asks for the permission. */
export function LocationHint(): ReactNode {
  const t = useT();
  const { openSettings } = useDevice();
  const { status, locate } = useHere();
  if (status === 'found' || status === 'locating') return null;

  async function allow(): Promise<void> {
    const wasDenied = status === 'denied';
    // The system may still be willing to ask once more.
    if ((await locate()).status === 'denied' && wasDenied) await openSettings();
  }

  const label = t(status === 'noFix' ? 'common.retry' : 'places.allow');
  return (
    <Banner
      icon={NavigationArrowIcon}
      text={t(`places.hint.${status}`)}
      action={{ label, onPress: allow }}
    />
  );
}
