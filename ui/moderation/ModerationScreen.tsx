import { useState, type ReactNode } from 'react';
import {
  liftSuspension,
  listHidden,
  listQueue,
  listSuspended,
} from '../../core/moderation/endpoints';
import { useReadList } from '../../state/api/read';
import { SHOWS_CONTENT } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { ShieldCheckIcon } from '../icons';
import { List } from '../List';
import { Pills } from '../Pills';
import { Controls, Screen } from '../Screen';
import { CaseView } from './CaseView';
import { PeopleList } from './PeopleList';

const VIEWS = ['flagged', 'hidden', 'suspended'] as const;

export function ModerationScreen(): ReactNode {
  const t = useT();
  const [view, setView] = useState<(typeof VIEWS)[number]>('flagged');
  const ofPeople = view === 'suspended';
  const cases = useReadList(
    view === 'hidden' ? listHidden : listQueue,
    { input: {} },
    { enabled: !ofPeople, staleTime: 0 },
  );
  const people = useReadList(listSuspended, { input: {} }, { enabled: ofPeople, staleTime: 0 });
  const lift = useWrite(liftSuspension, SHOWS_CONTENT);
  const empty = { icon: ShieldCheckIcon, title: t(`moderation.none.${view}`) };
  return (
    <Screen title={t('moderation.title')}>
      <Controls>
        <Pills
          fill
          label={t('moderation.title')}
          options={VIEWS.map((value) => ({ value, label: t(`moderation.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Controls>
      {ofPeople ? (
        <PeopleList reading={people} empty={empty} undoLabel={t('moderation.lift')} undo={lift} />
      ) : (
        <List reading={cases} empty={empty} row={(subject) => <CaseView subject={subject} />} />
      )}
    </Screen>
  );
}
