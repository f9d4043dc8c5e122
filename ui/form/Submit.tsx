import type { ReactNode } from 'react';
import { useT } from '../../state/preferences';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { Form } from './useForm';

/** Why the last try did not go through. */
function FormFailure<Values>({ form }: { form: Form<Values> }): ReactNode {
  const t = useT();
  const failure: string | false =
    form.status ?? (form.submitCount > 0 && !form.isValid && t('form.fixFields'));
  return failure && <Banner mood="danger" text={failure} />;
}

export function Submit<Values>({ form, label }: { form: Form<Values>; label: string }): ReactNode {
  return (
    <>
      <FormFailure form={form} />
      <Button kind="filled" label={label} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
