import { FormikProvider } from 'formik';
import { useRef, type ReactNode } from 'react';
import { updateMe } from '../../core/accounts/endpoints';
import { displayPhone } from '../../core/phone';
import { object, phone } from '../../core/validation';
import { useAccountWrite } from '../../state/accounts/account';
import { useSession } from '../../state/accounts/session';
import { useT } from '../../state/preferences';
import { Submit } from '../form/Submit';
import { useForm } from '../form/useForm';
import { usePrompts } from '../Prompts';
import { WhatsAppField } from './fields';

const schema = object({ whatsapp: phone().required() });

function NumberForm({
  start,
  onDone,
}: {
  start: string;
  onDone(whatsapp: string): void;
}): ReactNode {
  const t = useT();
  const form = useForm({
    schema,
    initial: { whatsapp: displayPhone(start) },
    save: async ({ whatsapp }) => onDone(whatsapp),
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
  const save = useAccountWrite(updateMe);
  // Kept in case saving it fails.
  const typed = useRef<string>(undefined);
  return async () => {
    if (!(await session.ensure())) return false;
    const user = session.current()?.user;
    if (user?.whatsapp) return true;
    const whatsapp = await ask<string>(t('accounts.numberNeeded'), (answer) => (
      <NumberForm start={typed.current ?? user?.phone ?? ''} onDone={answer} />
    ));
    if (!whatsapp) return false;
    typed.current = whatsapp;
    await save({ input: { whatsapp } });
    return true;
  };
}
