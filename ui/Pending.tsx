/** What a screen shows of a reading that has no data yet, or whose data may be old. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { screens } from '../core/screens';
import type { Reading } from '../state/api/read';
import { hasCode } from '../state/api/send';
import { useOnline } from '../state/network';
import { useT } from '../state/preferences';
import { gap, useColors } from '../theme';
import { Banner } from './Banner';
import { Blank } from './Blank';
import { LifebuoyIcon, UserIcon, WarningIcon, WifiSlashIcon } from './icons';
import { Scroll, goBack } from './Screen';

export function Spinner(): ReactNode {
  const t = useT();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useColors().accent}
      style={styles.spinner}
    />
  );
}

export function Missing(): ReactNode {
  const t = useT();
  const action = { label: t('common.backToApp'), onPress: goBack };
  return (
    <Blank
      icon={LifebuoyIcon}
      title={t('common.gone')}
      body={t('problems.not_found')}
      action={action}
    />
  );
}

/** Loading, offline, gone, for members only, or failed. */
export function Pending({ reading: { error, refetch } }: { reading: Reading<unknown> }): ReactNode {
  const t = useT();
  if (!useOnline())
    return (
      <Blank icon={WifiSlashIcon} title={t('common.offline')} body={t('common.offlineBody')} />
    );
  if (!error) return <Spinner />;
  const { message } = error;
  if (hasCode(error, 'not_found')) return <Missing />;
  if (hasCode(error, 'sign_in_needed')) {
    const action = { label: t('common.signIn'), onPress: () => router.push(screens.signIn) };
    return <Blank icon={UserIcon} title={message} action={action} />;
  }
  return (
    <Blank
      icon={WarningIcon}
      title={t('common.loadFailed')}
      body={message}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

/** Says so when the data on screen could not be brought up to date. */
export function StaleNote({
  reading: { data, error, refetch },
}: {
  reading: Reading<unknown>;
}): ReactNode {
  const t = useT();
  const online = useOnline();
  if (data === undefined) return null;
  if (!online)
    return <Banner mood="caution" icon={WifiSlashIcon} text={t('common.offlineSaved')} />;
  return (
    error && (
      <Banner
        mood="caution"
        text={error.message}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    )
  );
}

/** The scrolling content of a screen that shows one thing, in every state of its reading. */
export function Loaded<T>({
  reading,
  children,
}: {
  reading: Reading<T>;
  children(data: T): ReactNode;
}): ReactNode {
  return (
    <Scroll>
      <StaleNote reading={reading} />
      {reading.data === undefined ? <Pending reading={reading} /> : children(reading.data)}
    </Scroll>
  );
}

const styles = StyleSheet.create({ spinner: { padding: gap.xl } });
