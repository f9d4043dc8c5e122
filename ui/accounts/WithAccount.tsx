import type { ReactNode } from 'react';
import { getMe } from '../../core/accounts/endpoints';
import type { User } from '../../core/accounts/user';
import { useUser } from '../../state/accounts/session';
import { useRead } from '../../state/api/read';
import { Editing } from '../form/Editing';

/** For screens about one's own account. A guest who follows a link to one is asked to sign in. */
export function WithAccount({
  title,
  children,
}: {
  title: string;
  children(user: User): ReactNode;
}): ReactNode {
  return (
    <Editing title={title} reading={{ ...useRead(getMe, {}), data: useUser() }}>
      {children}
    </Editing>
  );
}
