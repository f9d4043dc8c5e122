/** The buttons under a ride: its owner's, or everyone else's. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { cancelRide, contactRideOwner, joinRide, leaveRide } from '../../core/rides/endpoints';
import { hasLeft, type Ride } from '../../core/rides/ride';
import { screens } from '../../core/screens';
import { useGate } from '../../state/accounts/gate';
import { SHOWS_RIDES } from '../../state/api/shownBy';
import { useWrite } from '../../state/api/write';
import { useNow } from '../../state/now';
import { useT } from '../../state/preferences';
import { useOwnNumber } from '../accounts/useOwnNumber';
import { useWhatsApp } from '../accounts/useWhatsApp';
import { Button } from '../Button';
import { Row } from '../Flow';
import { PencilSimpleIcon } from '../icons';
import { usePrompts } from '../Prompts';

export function OwnerActions({ ride: { id, type } }: { ride: Ride }): ReactNode {
  const t = useT();
  const { pass } = useGate();
  const { confirm } = usePrompts();
  const cancel = useWrite(cancelRide, SHOWS_RIDES);
  const question = {
    title: t('rides.cancelQuestion'),
    body: t(type === 'offer' ? 'rides.cancelBody' : 'common.noUndo'),
    yes: t('rides.cancel'),
    no: t('common.back'),
  };
  return (
    <Row>
      <Button
        grow
        kind="filled"
        icon={PencilSimpleIcon}
        label={t('common.edit')}
        onPress={() => pass(() => router.push(screens.editRide(id)))}
      />
      <Button
        grow
        kind="danger"
        label={t('rides.cancel')}
        onPress={() => pass(async () => (await confirm(question)) && cancel({ params: { id } }))}
      />
    </Row>
  );
}

export function RiderActions({ ride, chatLine }: { ride: Ride; chatLine: string }): ReactNode {
  const t = useT();
  const { pass, busy } = useGate();
  const hasNumber = useOwnNumber();
  const join = useWrite(joinRide, SHOWS_RIDES);
  const leave = useWrite(leaveRide, SHOWS_RIDES);
  const args = { params: { id: ride.id } };
  const chat = useWhatsApp(contactRideOwner, args, chatLine);
  const joinable =
    !hasLeft(ride, useNow()) && ride.type === 'offer' && ride.status === 'open' && !ride.joined;
  return (
    <Row wrap>
      {joinable && (
        <Button
          grow
          kind="filled"
          label={t('rides.join')}
          busy={busy}
          onPress={() => pass(async () => (await hasNumber()) && join(args))}
        />
      )}
      <Button
        grow
        kind={joinable ? 'quiet' : 'filled'}
        {...chat}
        label={joinable || ride.joined ? t('accounts.chat.short') : chat.label}
      />
      {ride.joined && (
        <Button grow label={t('rides.leave')} busy={busy} onPress={() => pass(() => leave(args))} />
      )}
    </Row>
  );
}
