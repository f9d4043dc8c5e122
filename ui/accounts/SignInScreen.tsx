import { useEffect, type ReactNode } from 'react';
import type { TextKey } from '../../core/i18n';
import { useSenders } from '../../state/accounts/account';
import { useSession } from '../../state/accounts/session';
import { useOpenPage } from '../../state/links';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column, Row } from '../Flow';
import { FormScreen } from '../form/FormScreen';
import { Submit } from '../form/Submit';
import { TextField } from '../form/TextField';
import { Panel } from '../Panel';
import { Pills } from '../Pills';
import { Txt } from '../Txt';
import { AccountTypeField, CodeField, NameField, WhatsAppField } from './fields';
import { useSignInSteps, type Step } from './signInSteps';

const WORDS: Record<Step, [title: TextKey, button: TextKey]> = {
  login: ['common.signIn', 'common.signIn'],
  register: ['accounts.register', 'accounts.register'],
  askCode: ['accounts.code', 'accounts.sendCode'],
  forgot: ['accounts.forgot', 'accounts.sendCode'],
  code: ['accounts.code', 'accounts.next'],
  details: ['accounts.register', 'accounts.register'],
  reclaimed: ['accounts.yourDetails', 'common.save'],
  newPassword: ['accounts.newPassword', 'common.save'],
};

export function SignInScreen({ mode }: { mode?: string }): ReactNode {
  const t = useT();
  const session = useSession();
  const senders = useSenders();
  const openPage = useOpenPage();
  const { step, goTo, askAgain, form } = useSignInSteps(mode === 'register' ? 'register' : 'login');
  useEffect(() => session.signInClosed, [session]);

  const codesGoOut = senders?.email || senders?.sms;
  const onlyWay =
    senders && senders.email !== senders.sms
      ? t(senders.email ? 'accounts.onlyEmail' : 'accounts.onlySms')
      : undefined;
  const identifier = {
    name: 'identifier',
    kind: 'identifier',
    label: t('accounts.identifier'),
  } as const;
  const newPassword = {
    name: 'password',
    kind: 'newPassword',
    hint: t('accounts.passwordHint'),
    onSubmitEditing: form.submit,
  } as const;
  const codeAddress = <TextField {...identifier} hint={onlyWay} onSubmitEditing={form.submit} />;

  const fields: Record<Step, ReactNode> = {
    login: (
      <>
        <TextField {...identifier} />
        <TextField
          name="password"
          kind="password"
          label={t('accounts.password')}
          onSubmitEditing={form.submit}
        />
      </>
    ),
    register: (
      <>
        <NameField />
        <TextField {...identifier} />
        <TextField {...newPassword} label={t('accounts.password')} />
        <AccountTypeField />
      </>
    ),
    askCode: codeAddress,
    forgot: codeAddress,
    code: <CodeField sentTo={form.values.identifier} onSubmit={form.submit} />,
    details: (
      <>
        <NameField />
        <AccountTypeField />
      </>
    ),
    reclaimed: (
      <>
        <Banner text={t('accounts.reclaimed')} />
        <NameField />
        <WhatsAppField optional />
        <TextField {...newPassword} optional label={t('accounts.newPassword')} />
      </>
    ),
    newPassword: <TextField {...newPassword} label={t('accounts.newPassword')} />,
  };

  const [title, button] = WORDS[step];
  const atStart = step === 'login' || step === 'register';
  const starts = (['login', 'register'] as const).map((value) => ({
    value,
    label: t(`accounts.start.${value}`),
  }));
  return (
    <FormScreen
      leaveFreely
      form={form}
      title={t(title)}
      footer={<Submit form={form} label={t(button)} />}
    >
      {atStart && (
        <Pills fill label={t('common.signIn')} options={starts} value={step} onChange={goTo} />
      )}
      <Panel key={step}>{fields[step]}</Panel>
      <Column space="none">
        {atStart && codesGoOut && (
          <Button kind="plain" label={t('accounts.useCode')} onPress={() => goTo('askCode')} />
        )}
        {step === 'login' && codesGoOut && (
          <Button kind="plain" label={t('accounts.forgot')} onPress={() => goTo('forgot')} />
        )}
        {(step === 'askCode' || step === 'forgot') && (
          <Button kind="plain" label={t('accounts.usePassword')} onPress={() => goTo('login')} />
        )}
        {(step === 'code' || step === 'details') && (
          <Button kind="plain" label={t('accounts.resend')} onPress={askAgain} />
        )}
      </Column>
      {(step === 'register' || step === 'details') && (
        <Column centred space="none">
          <Txt size="small" tone="muted" centred>
            {t('accounts.agreement')}
          </Txt>
          <Row space="none">
            <Button kind="plain" label={t('about.terms')} onPress={() => openPage('terms')} />
            <Button kind="plain" label={t('about.privacy')} onPress={() => openPage('privacy')} />
          </Row>
        </Column>
      )}
    </FormScreen>
  );
}
