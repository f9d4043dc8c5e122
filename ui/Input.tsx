import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { directionOfText } from '../core/text';
import { useIsRtl } from '../state/preferences';
import { TOUCH, faces, sizes, useColors, useLook } from '../theme';

export interface InputProps extends TextInputProps {
  /** Numbers, addresses and passwords run left to right in both languages. */
  latin?: boolean;
}

/** A bare text input. Whatever frames it shows the focus. */
export function Input({ latin, style, ...rest }: InputProps): ReactNode {
  const colors = useColors();
  const rtl = useIsRtl();
  const own = latin && rest.value ? 'ltr' : directionOfText(rest.value ?? '');
  // Unlike a text's, an input's alignment does not mirror by itself.
  const look: TextStyle = {
    color: colors.heading,
    textAlign: rtl ? 'right' : 'left',
    writingDirection: own ?? (rtl ? 'rtl' : 'ltr'),
  };
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      keyboardAppearance={useLook()}
      maxFontSizeMultiplier={1.8}
      {...rest}
      style={[styles.input, rest.multiline && styles.tall, look, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    fontFamily: faces.rubik.regular,
    fontSize: sizes.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  tall: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});
