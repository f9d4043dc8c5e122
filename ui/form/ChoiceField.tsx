import type { ReactNode } from 'react';
import { Pills, type Option } from '../Pills';
import { Field, useField, type FieldProps } from './Field';

export function ChoiceField<T>({
  options,
  ...field
}: FieldProps & { options: Option<T>[] }): ReactNode {
  const { value, set } = useField<T>(field.name);
  return (
    <Field {...field}>
      <Pills fill label={field.label} options={options} value={value} onChange={set} />
    </Field>
  );
}
