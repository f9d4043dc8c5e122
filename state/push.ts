import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useDevice, type Permission } from './deviceContext';
import { useT } from './preferences';

const queryKey = ['push permission'];

/** Read again each time the app comes to the front, since it is changed in the phone's settings. */
export function usePushPermission(): { permission: Permission | undefined; ask(): Promise<void> } {
  const t = useT();
  const cache = useQueryClient();
  const { push } = useDevice();
  const { data } = useQuery({
    queryKey,
    queryFn: push.permission,
    staleTime: 0,
    networkMode: 'always',
  });
  return {
    permission: data,
    ask: async () => void cache.setQueryData(queryKey, await push.ask(t('common.appName'))),
  };
}
