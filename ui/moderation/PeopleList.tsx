import type { ReactNode } from 'react';
import type { Person } from '../../core/accounts/user';
import { useGate } from '../../state/accounts/gate';
import type { PagedReading } from '../../state/api/read';
import { PersonLine } from '../accounts/PersonLine';
import type { BlankProps } from '../Blank';
import { Button } from '../Button';
import { List } from '../List';
import { Panel } from '../Panel';

interface Props {
  reading: PagedReading<Person>;
  empty: BlankProps;
  undoLabel: string;
  undo(args: { params: { userId: string } }): Promise<unknown>;
}

/** People who are blocked or suspended, each with the button that lifts it. */
export function PeopleList({ reading, empty, undoLabel, undo }: Props): ReactNode {
  const { pass } = useGate();
  return (
    <List
      reading={reading}
      empty={empty}
      row={(person) => (
        <Panel>
          <PersonLine person={person} />
          <Button
            label={undoLabel}
            onPress={() => pass(() => undo({ params: { userId: person.id } }))}
          />
        </Panel>
      )}
    />
  );
}
