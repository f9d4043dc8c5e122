/** Reading and changing the signed-in person's own account. */
import { getMe, getSenders, logOut } from '../../core/accounts/endpoints';
import type { User } from '../../core/accounts/user';
import type { ArgsOf, Endpoint, OutputOf } from '../../core/api/endpoint';
import { HOUR } from '../../core/time';
import { useRead } from '../api/read';
import { hasCode, useCall } from '../api/send';
import { useWrite } from '../api/write';
import { useSession } from './session';

export const useSenders = (): OutputOf<typeof getSenders> | undefined =>
  useRead(getSenders, {}, { staleTime: HOUR }).data;

/** For the endpoints that answer with the changed account. */
export function useAccountWrite<E extends Endpoint & Pick<typeof getMe, 'output'>>(
  endpoint: E,
): (args: ArgsOf<E>) => Promise<void> {
  const session = useSession();
  const write = useWrite(endpoint, [getMe]);
  return async (args) => session.update((await write(args)) as User);
}

/** The server must hear of it, or the token would stay good and this phone would still get pushes. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const call = useCall();
  return async () => {
    await call(logOut, {}).catch((error: unknown) => {
      if (!hasCode(error, 'sign_in_needed')) throw error;
    });
    await session.set(null);
  };
}
