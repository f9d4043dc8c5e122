/** Formik, checked by the same schema that the server checks the request with. */
import { useFormik, type FormikErrors, type FormikProps, type FormikValues } from 'formik';
import { useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { ApiError } from '../../core/api/client';
import { say } from '../../core/i18n';
import { parse, type AnyObjectSchema, type InferType } from '../../core/validation';
import { useT } from '../../state/preferences';

interface Options<S extends AnyObjectSchema, Values, Saved> {
  schema: S;
  initial: Values;
  /** What the schema is run over, where that is not the values as they are. */
  toInput?(values: Values): unknown;
  /** If it throws, the form stays as it is and shows why. */
  save(input: InferType<S>, values: Values): Promise<Saved>;
  onSaved?(saved: Saved): void;
}

export type Form<Values> = FormikProps<Values> & {
  submit(): void;
  /** What the form holds has been saved, so leaving loses nothing. */
  saved: RefObject<boolean>;
};

export function useForm<S extends AnyObjectSchema, Values extends FormikValues, Saved>({
  schema,
  initial,
  toInput = (values) => values,
  save,
  onSaved,
}: Options<S, Values, Saved>): Form<Values> {
  const t = useT();
  const saved = useRef(false);
  const underWay = useRef(false);

  const formik = useFormik<Values>({
    initialValues: initial,
    validateOnBlur: false,
    validate(values) {
      saved.current = false;
      const parsed = parse(schema, toInput(values));
      const wrong = Object.entries(parsed.ok ? {} : parsed.fields);
      return Object.fromEntries(wrong.map(([name, message]) => [name, say(t, message)]));
    },
    async onSubmit(values, { setErrors, setStatus }) {
      const parsed = parse(schema, toInput(values));
      if (!parsed.ok) return;
      try {
        const result = await save(parsed.value, values);
        saved.current = true;
        onSaved?.(result);
      } catch (error) {
        setStatus(error instanceof ApiError ? error.message : t('problems.internal'));
        if (!(error instanceof ApiError)) throw error;
        setErrors((error.fields ?? {}) as FormikErrors<Values>);
      }
    },
  });

  function submit(): void {
    if (underWay.current) return;
    underWay.current = true;
    Keyboard.dismiss();
    formik.setStatus(undefined);
    void formik.submitForm().finally(() => (underWay.current = false));
  }

  return { ...formik, submit, saved };
}
