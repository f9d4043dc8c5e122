import type { ReactNode } from 'react';
import type { Person } from '../../core/accounts/user';
import { contactJoiner, removeJoiner } from '../../core/rides/endpoints';
import { isolate } from '../../core/text';
import { useGate } from '../../state/accounts/gate';
import { SHOWS_RIDES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { PersonLine } from '../accounts/PersonLine';
import { useWhatsApp } from '../accounts/useWhatsApp';
import { IconButton } from '../Button';
import { XIcon } from '../icons';
import { Panel, SectionTitle } from '../Panel';
import { usePrompts } from '../Prompts';
import { Txt } from '../Txt';

interface Props {
  rideId: string;
  chatLine: string;
  /** Joiners can be contacted or removed only until the ride is over. */
  stillOn: boolean;
}

function Joiner({ person, rideId, chatLine, stillOn }: Props & { person: Person }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const { confirm } = usePrompts();
  const remove = useWrite(removeJoiner, SHOWS_RIDES);
  const args = { params: { id: rideId, userId: person.id } };
  const chat = useWhatsApp(contactJoiner, args, chatLine);
  const question = {
    title: t('rides.removeQuestion', { name: isolate(person.displayName) }),
    body: t('rides.removeBody'),
    yes: t('rides.remove'),
  };
  return (
    <PersonLine person={person}>
      {stillOn && <IconButton {...chat} />}
      {stillOn && (
        <IconButton
          kind="danger"
          icon={XIcon}
          label={t('rides.remove')}
          onPress={() => pass(async () => (await confirm(question)) && remove(args))}
        />
      )}
    </PersonLine>
  );
}

/** Who is coming. Only the ride's owner sees this. */
export function Joiners({ people, ...ride }: Props & { people: Person[] }): ReactNode {
  const t = useT();
  return (
    <>
      <SectionTitle>{t('rides.joiners')}</SectionTitle>
      <Panel>
        {people.length === 0 && <Txt tone="muted">{t('rides.noJoiners')}</Txt>}
        {people.map((person) => (
          <Joiner key={person.id} person={person} {...ride} />
        ))}
      </Panel>
    </>
  );
}
