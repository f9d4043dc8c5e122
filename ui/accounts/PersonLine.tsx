import type { ReactNode } from 'react';
import type { Person } from '../../core/accounts/user';
import { useT } from '../../state/preferences';
import { Column, Row } from '../Flow';
import { Avatar } from '../media/Photo';
import { Txt } from '../Txt';

interface Props {
  /** Null for someone whose account is gone. */
  person: Person | null;
  note?: ReactNode;
  /** Buttons at the end of the line. */
  children?: ReactNode;
}

export function PersonLine({ person, note, children }: Props): ReactNode {
  const t = useT();
  const name = person?.displayName ?? t('accounts.formerMember');
  return (
    <Row>
      <Avatar name={name} url={person?.avatarUrl} />
      <Column grow space="none">
        <Txt size="control" written>
          {name}
        </Txt>
        {typeof note === 'string' ? (
          <Txt size="small" tone="muted">
            {note}
          </Txt>
        ) : (
          note
        )}
      </Column>
      {children}
    </Row>
  );
}
