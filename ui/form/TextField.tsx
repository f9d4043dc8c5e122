import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../state/preferences';
import { IconButton } from '../Button';
import { EyeIcon, EyeSlashIcon } from '../icons';
import { Input, type InputProps } from '../Input';
import { Txt } from '../Txt';
import { Field, useBoxStyle, useField, type FieldProps } from './Field';

const exact = { latin: true, autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and the autofill hint for each kind of value. */
const KINDS = {
  line: {},
  exact,
  paragraph: { multiline: true },
  name: { autoComplete: 'name', autoCapitalize: 'words' },
  whole: { ...exact, inputMode: 'numeric' },
  decimal: { ...exact, inputMode: 'decimal' },
  boardLength: { ...exact, keyboardType: 'numbers-and-punctuation' },
  phone: { ...exact, inputMode: 'tel', autoComplete: 'tel' },
  email: { ...exact, inputMode: 'email', autoComplete: 'email' },
  identifier: { ...exact, inputMode: 'email', autoComplete: 'username' },
  password: { ...exact, autoComplete: 'current-password' },
  newPassword: { ...exact, autoComplete: 'new-password' },
  code: { ...exact, inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, InputProps>;

interface Props
  extends FieldProps, Pick<InputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  kind?: keyof typeof KINDS;
  unit?: string;
}

export function TextField({
  name,
  label,
  hint,
  optional,
  kind = 'line',
  unit,
  ...input
}: Props): ReactNode {
  const t = useT();
  const { value, error, set } = useField<string>(name);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Field name={name} label={label} hint={hint} optional={optional}>
      <View style={[useBoxStyle(!!error, focused), secret && styles.withButton]}>
        <Input
          {...KINDS[kind]}
          {...input}
          aria-label={label}
          value={value}
          secureTextEntry={secret && !revealed}
          onChangeText={set}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {unit && (
          <Txt tone="muted" written style={styles.unit}>
            {unit}
          </Txt>
        )}
        {secret && (
          <IconButton
            kind="plain"
            icon={revealed ? EyeSlashIcon : EyeIcon}
            label={t(revealed ? 'form.hideTyping' : 'form.showTyping')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ withButton: { paddingEnd: 0 }, unit: { flexShrink: 0 } });
