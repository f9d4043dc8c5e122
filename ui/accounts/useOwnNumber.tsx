import { FormikProvider } from 'formik';
import type { ReactNode } from 'react';
import { updateMe } from '../../core/accounts/endpoints';
import { displayPhone } from '../../core/phone';
import { object, phone } from '../../core/validation';
import { useSession } from '../../state/accounts/session';
import { useCall } from '../../state/api/send';
import { useT } from '../../state/preferences';
import { Submit } from '../form/Submit';
import { useForm } from '../form/useForm';
import { usePrompts } from '../Prompts';
import { WhatsAppField } from './fields';

const schema = object({ whatsapp: phone().required() });

function NumberForm({ onSaved }: { onSaved(): void }): ReactNode {
  const t = useT();
  const call = useCall();
  const session = useSession();
  const form = useForm({
    schema,
    initial: { whatsapp: displayPhone(session.current()?.user.phone ?? '') },
    save: async (input) => session.update(await call(updateMe, { input })),
    onSaved,
  });
  return (
    <FormikProvider value={form}>
      <WhatsAppField />
      <Submit form={form} label={t('accounts.saveAndGoOn')} />
    </FormikProvider>
  );
}

/** Asks for a WhatsApp number in a sheet if the profile has none. Resolves to whether it has one now. */
export function useOwnNumber(): () => Promise<boolean> {
  const t = useT();
  const session = useSession();
  const { ask } = usePrompts();
  return async () => {
    if (!(await session.ensure())) return false;
    if (!session.current()?.user.whatsapp)
      await ask(t('accounts.numberNeeded'), (close) => <NumberForm onSaved={close} />);
    return !!session.current()?.user.whatsapp;
  };
}
