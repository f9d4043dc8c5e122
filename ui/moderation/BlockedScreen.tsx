import type { ReactNode } from 'react';
import { listBlocked, unblock } from '../../core/moderation/endpoints';
import { useRead } from '../../state/api/read';
import { SHOWS_CONTENT } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { ProhibitIcon } from '../icons';
import { Screen } from '../Screen';
import { PeopleList } from './PeopleList';

export function BlockedScreen(): ReactNode {
  const t = useT();
  const reading = useRead(listBlocked, {}, { saved: true });
  return (
    <Screen title={t('moderation.blocked')}>
      <PeopleList
        reading={{ ...reading, data: reading.data?.items }}
        undoLabel={t('moderation.unblock')}
        undo={useWrite(unblock, SHOWS_CONTENT)}
        empty={{
          icon: ProhibitIcon,
          title: t('moderation.noneBlocked'),
          body: t('moderation.noneBlockedBody'),
        }}
      />
    </Screen>
  );
}
