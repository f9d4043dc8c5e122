import type { ReactNode } from 'react';
import { deleteMe } from '../../core/accounts/endpoints';
import { useGate } from '../../state/accounts/gate';
import { useSession } from '../../state/accounts/session';
import { useCall } from '../../state/api/send';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { TrashIcon } from '../icons';
import { Panel } from '../Panel';
import { usePrompts } from '../Prompts';
import { Screen, Scroll, goBack } from '../Screen';
import { Txt } from '../Txt';

export function DeleteAccountScreen(): ReactNode {
  const t = useT();
  const toast = useToast();
  const call = useCall();
  const session = useSession();
  const { confirm } = usePrompts();
  const { pass, busy } = useGate();
  const title = t('accounts.deletion.title');

  async function remove(): Promise<void> {
    if (
      !(await confirm({
        title: t('accounts.deletion.question'),
        body: t('common.noUndo'),
        yes: t('accounts.deletion.yes'),
      }))
    )
      return;
    // Not carried on after a new sign-in as other writes are: that could be another account.
    await call(deleteMe, {});
    await session.set(null);
    toast(t('accounts.deletion.done'));
    goBack();
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          kind="danger"
          icon={TrashIcon}
          label={title}
          busy={busy}
          onPress={() => pass(remove)}
        />
      }
    >
      <Scroll>
        <Panel>
          <Txt>{t('accounts.deletion.goes')}</Txt>
          <Txt>{t('accounts.deletion.stays')}</Txt>
        </Panel>
      </Scroll>
    </Screen>
  );
}
