import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useT } from '../../state/preferences';
import type { Glyph } from '../icons';
import { Mark } from '../Mark';
import { Tap } from '../Tap';
import { Txt } from '../Txt';
import { Field, useBoxStyle, useField, type FieldProps } from './Field';

interface Props extends FieldProps {
  icon: Glyph;
  /** The present choice in words, if there is one. */
  shown: string | undefined;
  onPress(): void;
}

/** A field whose value is picked in a sheet or a dialog. */
export function PickerField({ icon, shown, onPress, ...field }: Props): ReactNode {
  const t = useT();
  const { error } = useField(field.name);
  // On a narrower phone, half a row cannot hold both an icon and a date.
  const roomy = useWindowDimensions().width >= 360;
  const text = shown || t('common.choose');
  return (
    <Field {...field}>
      <Tap aria-label={`${field.label}: ${text}`} onPress={onPress} style={useBoxStyle(!!error)}>
        {roomy && <Mark icon={icon} />}
        <Txt written grow tone={shown ? 'heading' : 'muted'}>
          {text}
        </Txt>
      </Tap>
    </Field>
  );
}
