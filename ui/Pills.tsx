/** Pill controls: one pill, a set to choose one from, and a strip of them that scrolls sideways. */
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TOUCH, corner, gap, themed } from '../theme';
import type { Glyph } from './icons';
import { Mark } from './Mark';
import { Tap, tick, type TapProps } from './Tap';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  on: boolean;
  onPress(): void;
  icon?: Glyph;
  role?: 'radio' | 'checkbox' | 'button';
  fill?: boolean;
  style?: TapProps['style'];
}

export function Pill({
  label,
  on,
  onPress,
  icon,
  role = 'checkbox',
  fill,
  style,
}: PillProps): ReactNode {
  const styles = useStyles();
  const tone = on ? 'onAccent' : 'heading';
  return (
    <Tap
      role={role}
      aria-checked={role === 'button' ? undefined : on}
      onPress={() => {
        tick();
        onPress();
      }}
      style={[styles.pill, fill && styles.fill, style, on && styles.on]}
    >
      {icon && <Mark icon={icon} size={18} tone={tone} filled={on && role !== 'button'} />}
      <Txt size="control" tone={tone} centred>
        {label}
      </Txt>
    </Tap>
  );
}

export interface Option<T> {
  value: T;
  label: string;
  icon?: Glyph;
}

export interface PillsProps<T> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange(value: T): void;
  /** Shares the whole width between the pills. */
  fill?: boolean;
}

export function Pills<T>({ label, options, value, onChange, fill }: PillsProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.set, fill && styles.wrap]}>
      {options.map(({ value: own, ...shown }) => (
        <Pill
          key={String(own)}
          {...shown}
          role="radio"
          fill={fill}
          style={fill && options.length > 4 && styles.threeToRow}
          on={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </View>
  );
}

/** Runs from one edge of the screen to the other, past the gutters. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  pill: {
    minWidth: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: gap.gutter,
    borderRadius: corner.round,
    backgroundColor: colors.wash,
  },
  fill: { flexGrow: 1, paddingHorizontal: 6 },
  threeToRow: { minWidth: '25%' },
  on: { backgroundColor: colors.accent },
  set: { flexDirection: 'row', gap: 6 },
  wrap: { flexWrap: 'wrap' },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -gap.gutter },
  stripContent: { gap: 6, paddingHorizontal: gap.gutter },
}));
