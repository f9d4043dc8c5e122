/** The fields that several account forms share. */
import type { ReactNode } from 'react';
import { CODE_MINUTES } from '../../core/accounts/endpoints';
import { ACCOUNT_TYPES } from '../../core/accounts/user';
import { ltr } from '../../core/text';
import { useT } from '../../state/preferences';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';

export function NameField(): ReactNode {
  const t = useT();
  return <TextField name="displayName" kind="name" label={t('accounts.name')} />;
}

export function AccountTypeField(): ReactNode {
  const t = useT();
  const options = ACCOUNT_TYPES.map((value) => ({ value, label: t(`accounts.types.${value}`) }));
  return <ChoiceField name="accountType" label={t('accounts.type')} options={options} />;
}

export function WhatsAppField({ optional }: { optional?: boolean }): ReactNode {
  const t = useT();
  return (
    <TextField
      name="whatsapp"
      kind="phone"
      label={t('accounts.whatsapp')}
      hint={t('accounts.whatsappHint')}
      optional={optional}
    />
  );
}

export function CodeField({ sentTo, onSubmit }: { sentTo: string; onSubmit(): void }): ReactNode {
  const t = useT();
  const hint = t('accounts.codeSent', { to: ltr(sentTo.trim()), minutes: CODE_MINUTES });
  return (
    <TextField
      name="code"
      kind="code"
      autoFocus
      label={t('accounts.code')}
      hint={hint}
      onSubmitEditing={onSubmit}
    />
  );
}
