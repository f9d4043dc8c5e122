/** Signing in as a few steps over one form, so that what was typed carries from each to the next. */
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import {
  logIn,
  register,
  requestCode,
  setPassword,
  updateMe,
  verifyCode,
} from '../../core/accounts/endpoints';
import type { Login } from '../../core/accounts/user';
import type { InputOf } from '../../core/api/endpoint';
import { phone, type AnyObjectSchema, type InferType } from '../../core/validation';
import { useSession } from '../../state/accounts/session';
import { hasCode, useCall } from '../../state/api/send';
import { useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { useForm, type Form } from '../form/useForm';
import { goBack } from '../Screen';

export type Step =
  'login' | 'register' | 'askCode' | 'forgot' | 'code' | 'details' | 'reclaimed' | 'newPassword';

const BLANK = {
  identifier: '',
  password: '',
  code: '',
  displayName: '',
  accountType: 'personal',
  whatsapp: '',
};

interface Plan {
  schema: AnyObjectSchema;
  /** Resolves to the next step, or to nothing once the person is in. */
  run(input: never): Promise<Step | void>;
}

const plan = <S extends AnyObjectSchema>(
  schema: S,
  run: (input: InferType<S>) => Promise<Step | void>,
): Plan => ({ schema, run });

const name = register.input.pick(['displayName']);
const afresh = name
  .concat(register.input.pick(['password']).partial())
  .shape({ whatsapp: phone().nullable() });

export function useSignInSteps(first: Step): {
  step: Step;
  goTo(step: Step): void;
  askAgain(): void;
  form: Form<typeof BLANK>;
} {
  const t = useT();
  const toast = useToast();
  const navigation = useNavigation();
  const call = useCall();
  const session = useSession();
  const [step, setStep] = useState(first);
  const [forgot, setForgot] = useState(false);

  const enter = ({ token, user }: Login): Promise<void> => session.set({ token, user });
  const savePassword = async (password: string): Promise<void> =>
    session.update(await call(setPassword, { input: { password } }));

  const sendCode = plan(requestCode.input, async (input) => {
    await call(requestCode, { input });
    setForgot(step === 'forgot');
    return 'code';
  });

  async function verify(input: InputOf<typeof verifyCode>): Promise<Step | void> {
    try {
      const login = await call(verifyCode, { input });
      await enter(login);
      if (login.reclaimed) return 'reclaimed';
      if (forgot) return 'newPassword';
    } catch (error) {
      if (!hasCode(error, 'details_needed')) throw error;
      return 'details';
    }
  }

  const plans: Record<Step, Plan> = {
    login: plan(logIn.input, async (input) => enter(await call(logIn, { input }))),
    register: plan(register.input, async (input) => enter(await call(register, { input }))),
    askCode: sendCode,
    forgot: sendCode,
    code: plan(verifyCode.input.pick(['identifier', 'code']), verify),
    details: plan(verifyCode.input, verify),
    newPassword: plan(setPassword.input, ({ password }) => savePassword(password)),
    reclaimed: plan(afresh, async ({ password, ...input }) => {
      await session.update(await call(updateMe, { input }));
      if (password) await savePassword(password);
    }),
  };

  const form = useForm({
    schema: plans[step].schema,
    initial: BLANK,
    toInput: (values) => ({ ...values, password: values.password || undefined }),
    save: (input) => plans[step].run(input as never),
    onSaved: (next) => (next ? goTo(next) : goBack()),
  });

  function goTo(next: Step): void {
    // A code or a forgotten password from an earlier try has no place in what follows a new code.
    form.resetForm({
      values: next === 'code' ? { ...form.values, code: '', password: '' } : form.values,
    });
    setStep(next);
  }

  const asking = forgot ? 'forgot' : 'askCode';
  const before: Partial<Record<Step, Step>> = {
    askCode: first,
    forgot: 'login',
    code: asking,
    details: asking,
  };
  const back = before[step];
  usePreventRemove(!!back, ({ data }) =>
    back && !session.current() ? goTo(back) : navigation.dispatch(data.action),
  );

  async function askAgain(): Promise<void> {
    try {
      await call(requestCode, { input: { identifier: form.values.identifier } });
      goTo('code');
      toast(t('accounts.resent'));
    } catch (error) {
      form.setStatus((error as Error).message);
    }
  }

  return { step, goTo, askAgain, form };
}
