import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAgo } from '../../core/format';
import type { Notice } from '../../core/inbox/endpoints';
import { HOUR, toMs } from '../../core/time';
import { useInbox } from '../../state/inbox';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { gap } from '../../theme';
import { Badge } from '../Banner';
import { Row } from '../Flow';
import { TrayIcon } from '../icons';
import { List } from '../List';
import { Menu } from '../Menu';
import { RidesThere } from '../rides/RidesThere';
import { Screen } from '../Screen';
import { Tap } from '../Tap';
import { Txt } from '../Txt';

function NoticePanel({
  notice: { title, body, path, surf, read, createdAt },
}: {
  notice: Notice;
}): ReactNode {
  const t = useT();
  const now = useNow();
  return (
    <Menu>
      <Tap role="link" onPress={() => router.push(path)} style={styles.notice}>
        <Row>
          <Txt size="strong" grow>
            {title}
          </Txt>
          {!read && <Badge text={t('inbox.new')} />}
        </Row>
        <Txt>{body}</Txt>
        <Txt size="tiny" tone="muted">
          {formatAgo(t, createdAt, now)}
        </Txt>
      </Tap>
      {surf && toMs(surf.at) + HOUR > now && <RidesThere {...surf} />}
    </Menu>
  );
}

export function InboxScreen(): ReactNode {
  const t = useT();
  return (
    <Screen title={t('inbox.title')}>
      <List
        reading={useInbox()}
        row={(notice) => <NoticePanel notice={notice} />}
        empty={{ icon: TrayIcon, title: t('inbox.none'), body: t('inbox.noneBody') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { gap: gap.xs, paddingVertical: gap.gutter } });
