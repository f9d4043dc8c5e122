import type { ReactNode } from 'react';
import { setPassword } from '../../core/accounts/endpoints';
import { useAccountWrite } from '../../state/accounts/account';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { FormScreen } from '../form/FormScreen';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { Panel } from '../Panel';
import { goBack } from '../Screen';
import { Txt } from '../Txt';
import { WithAccount } from './WithAccount';

export function PasswordScreen(): ReactNode {
  const t = useT();
  const toast = useToast();
  const save = useAccountWrite(setPassword);
  const form = useForm({
    schema: setPassword.input,
    initial: { currentPassword: '', password: '' },
    toInput: ({ currentPassword, password }) => ({
      currentPassword: currentPassword || undefined,
      password,
    }),
    save: (input) => save({ input }),
    onSaved() {
      toast(t('accounts.passwordSaved'));
      goBack();
    },
  });
  const title = t('accounts.password');
  return (
    <WithAccount title={title}>
      {({ hasPassword }) => (
        <FormScreen
          leaveFreely
          form={form}
          title={title}
          footer={<Submit form={form} label={t('common.save')} />}
        >
          <Panel>
            {hasPassword && (
              <TextField
                name="currentPassword"
                kind="password"
                label={t('accounts.currentPassword')}
              />
            )}
            <TextField
              name="password"
              kind="newPassword"
              label={t('accounts.newPassword')}
              hint={t('accounts.passwordHint')}
              onSubmitEditing={form.submit}
            />
            <Txt size="small">{t('accounts.passwordBody')}</Txt>
          </Panel>
        </FormScreen>
      )}
    </WithAccount>
  );
}
