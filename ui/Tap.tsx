import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH } from '../theme';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: tall enough for a thumb, and dimmed while it is held. */
export function Tap({ style, ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.tap, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

/** The tick that a finger feels when a choice changes. */
export const tick = (): void => void selectionAsync().catch(() => {});

const styles = StyleSheet.create({
  tap: { minHeight: TOUCH },
  dimmed: { opacity: 0.55 },
});
