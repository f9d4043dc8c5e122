import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { getMe, updateMe } from '../../core/accounts/endpoints';
import { countUnread, registerDevice } from '../../core/inbox/endpoints';
import { screens } from '../../core/screens';
import { keyOf, useRead } from '../api/read';
import { useCall } from '../api/send';
import { useDevice } from '../deviceContext';
import { onForeground, useOnline } from '../network';
import { useLocale } from '../preferences';
import { usePushPermission } from '../push';
import { useSession, useUser } from './session';

/** Nobody is waiting for these, so a failure is only tried again when the app next comes forward. */
function keepTrying(attempt: () => Promise<unknown>): () => void {
  const run = (): void => void attempt().then(stop, () => {});
  const stop = onForeground(run);
  run();
  return stop;
}

/** Keeps the phone and the server agreed on the account, its language and its push token. */
export function AccountSync(): null {
  const cache = useQueryClient();
  const call = useCall();
  const session = useSession();
  const locale = useLocale();
  const online = useOnline();
  const { push } = useDevice();
  const { permission } = usePushPermission();
  const user = useUser();
  const fresh = useRead(getMe, {}, { enabled: !!user }).data;

  useEffect(() => {
    if (fresh) void session.update(fresh);
  }, [fresh, session]);

  const languageDiffers = online && !!user && user.locale !== locale;
  useEffect(() => {
    if (languageDiffers)
      return keepTrying(() => call(updateMe, { input: { locale } }).then(session.update));
  }, [call, languageDiffers, locale, session]);

  const pushFor = online && permission === 'granted' && user?.id;
  useEffect(() => {
    if (pushFor) return keepTrying(async () => call(registerDevice, { input: await push.token() }));
  }, [call, push, pushFor]);

  useEffect(
    () =>
      push.listen({
        received: () => void cache.invalidateQueries({ queryKey: keyOf(countUnread) }),
        opened: () => router.navigate(screens.inbox),
      }),
    [cache, push],
  );

  return null;
}
