/** Adding, correcting or verifying the account's email, by a code sent to it. */
import { useState, type ReactNode } from 'react';
import { requestEmailCode, setEmail } from '../../core/accounts/endpoints';
import type { User } from '../../core/accounts/user';
import { useAccountWrite } from '../../state/accounts/account';
import { useWrite } from '../../state/api/write';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { Button } from '../Button';
import { FormScreen } from '../form/FormScreen';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { useForm } from '../form/useForm';
import { Panel } from '../Panel';
import { goBack } from '../Screen';
import { Txt } from '../Txt';
import { CodeField } from './fields';
import { WithAccount } from './WithAccount';

function EmailForm({ user }: { user: User }): ReactNode {
  const t = useT();
  const toast = useToast();
  const sendCode = useWrite(requestEmailCode);
  const save = useAccountWrite(setEmail);
  const [codeSent, setCodeSent] = useState(false);

  const address = useForm({
    schema: requestEmailCode.input,
    initial: { email: user.email ?? '' },
    save: (input) => sendCode({ input }),
    onSaved: () => setCodeSent(true),
  });
  const proof = useForm({
    schema: setEmail.input,
    initial: { code: '', currentPassword: '' },
    toInput: ({ code, currentPassword }) => ({
      ...address.values,
      code,
      currentPassword: currentPassword || undefined,
    }),
    save: (input) => save({ input }),
    onSaved() {
      toast(t('accounts.emailVerified'));
      goBack();
    },
  });

  return codeSent ? (
    <FormScreen
      leaveFreely
      form={proof}
      title={t('accounts.email')}
      footer={<Submit form={proof} label={t('accounts.verifyEmail')} />}
    >
      <Panel>
        <CodeField sentTo={address.values.email} onSubmit={proof.submit} />
        {user.emailVerified && user.hasPassword && (
          <TextField name="currentPassword" kind="password" label={t('accounts.currentPassword')} />
        )}
      </Panel>
      <Button kind="plain" label={t('accounts.changeAddress')} onPress={() => setCodeSent(false)} />
    </FormScreen>
  ) : (
    <FormScreen
      leaveFreely
      form={address}
      title={t('accounts.email')}
      footer={<Submit form={address} label={t('accounts.sendCode')} />}
    >
      <Panel>
        <Txt>{t(user.emailVerified ? 'accounts.changeEmailBody' : 'accounts.emailBody')}</Txt>
        <TextField
          name="email"
          kind="email"
          label={t('accounts.email')}
          onSubmitEditing={address.submit}
        />
      </Panel>
    </FormScreen>
  );
}

export function EmailScreen(): ReactNode {
  return (
    <WithAccount title={useT()('accounts.email')}>
      {(user) => <EmailForm user={user} />}
    </WithAccount>
  );
}
