import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { directionOfText, keepFiguresInOrder } from '../core/text';
import { useIsRtl } from '../state/preferences';
import { faces, sizes, useColors, type TextSize, type Tone, type Weight } from '../theme';

export interface TxtProps extends TextProps {
  size?: TextSize;
  tone?: Tone;
  weight?: Weight;
  centred?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
  /** A price, or words that someone wrote, which may be in either language. */
  written?: boolean;
  /** A reading: tabular Figtree in both languages. */
  figures?: boolean;
}

/** All text in the app. It picks the face, direction and alignment for the language. */
export function Txt({
  size = 'body',
  tone,
  weight,
  centred,
  grow,
  written,
  figures,
  style,
  children,
  ...rest
}: TxtProps): ReactNode {
  const colors = useColors();
  const rtl = useIsRtl();
  const { fontSize, lineHeight, weight: usualWeight } = sizes[size];
  const face = written || (rtl && !figures) ? faces.rubik : faces.figtree;
  const own = written && typeof children === 'string' ? children : undefined;
  const direction = directionOfText(own ?? '');
  // Android ignores `writingDirection` and goes by the first letter, so it is given an unseen one.
  const lead = direction === 'rtl' && /^[^א-ת]*[a-z]/i.test(own ?? '') ? '\u200f' : '';
  // On a phone "left" means the start of the line. In a browser it means left.
  const start = rtl && Platform.OS === 'web' ? 'right' : 'left';
  const look: TextStyle = {
    fontSize,
    lineHeight,
    fontFamily: face[weight ?? usualWeight],
    color: colors[tone ?? (usualWeight === 'regular' ? 'body' : 'heading')],
    textAlign: centred ? 'center' : start,
    writingDirection: direction ?? (rtl ? 'rtl' : 'ltr'),
  };
  return (
    <Text
      maxFontSizeMultiplier={fontSize > 20 ? 1.3 : 1.8}
      {...rest}
      style={[styles.text, grow && styles.grow, figures && styles.figures, look, style]}
    >
      {own ? lead + keepFiguresInOrder(own) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  grow: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
