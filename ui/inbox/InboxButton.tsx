import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countUnread } from '../../core/inbox/endpoints';
import { screens } from '../../core/screens';
import { MINUTE } from '../../core/time';
import { useUser } from '../../state/accounts/session';
import { useRead } from '../../state/api/read';
import { useT } from '../../state/preferences';
import { corner, themed } from '../../theme';
import { IconButton } from '../Button';
import { TrayIcon } from '../icons';
import { Txt } from '../Txt';

/** The way to the inbox, with the number of unread notices. Guests have none. */
export function InboxButton(): ReactNode {
  const styles = useStyles();
  const t = useT();
  const signedIn = !!useUser();
  const unread =
    useRead(countUnread, {}, { enabled: signedIn, refetchInterval: MINUTE }).data?.count ?? 0;
  if (!signedIn) return null;
  return (
    <View>
      <IconButton
        icon={TrayIcon}
        label={unread > 0 ? t('inbox.unread', { count: unread }) : t('inbox.title')}
        onPress={() => router.push(screens.inbox)}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Txt size="tiny" weight="bold" tone="onAccent" figures centred maxFontSizeMultiplier={1}>
            {Math.min(unread, 99)}
          </Txt>
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  badge: {
    position: 'absolute',
    top: -2,
    end: -2,
    minWidth: 20,
    padding: 2,
    borderRadius: corner.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
