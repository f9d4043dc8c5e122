/** The two layouts that nearly everything is made of. */
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gap } from '../theme';

interface Props extends ViewProps {
  space?: keyof typeof gap | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({
  space = 'sm',
  grow,
  centred,
  style,
  ...rest
}: Props & { centred?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[spaces[space], grow && styles.grow, centred && styles.centred, style]}
    />
  );
}

export function Row({
  space = 'sm',
  grow,
  wrap,
  style,
  ...rest
}: Props & { wrap?: boolean }): ReactNode {
  return (
    <View
      {...rest}
      style={[styles.row, spaces[space], grow && styles.grow, wrap && styles.wrap, style]}
    />
  );
}

const spaces = StyleSheet.create({
  none: {},
  xs: { gap: gap.xs },
  sm: { gap: gap.sm },
  md: { gap: gap.md },
  gutter: { gap: gap.gutter },
  lg: { gap: gap.lg },
  xl: { gap: gap.xl },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: gap.xs },
  grow: { flex: 1, minWidth: 0 },
  centred: { alignItems: 'center' },
});
