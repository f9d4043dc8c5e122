import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { TOUCH, corner, gap, lift, themed, useColors, type Tone } from '../theme';
import type { Glyph } from './icons';
import { Mark } from './Mark';
import { Tap } from './Tap';
import { Txt } from './Txt';

const TONES = {
  filled: 'onAccent',
  quiet: 'heading',
  floating: 'heading',
  plain: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  onPress(): void;
  icon?: Glyph;
  /** A screen has one `filled` button. */
  kind?: keyof typeof TONES;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'quiet',
  busy,
  disabled,
  grow,
}: Props & { grow?: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Mark icon={icon} tone={tone} />
      )}
      <Txt size="control" tone={tone} centred>
        {label}
      </Txt>
    </Tap>
  );
}

/** A round button whose label is for screen readers alone. `on` fills its icon. */
export function IconButton({
  label,
  onPress,
  icon,
  kind = 'quiet',
  disabled,
  on,
}: Props & { icon: Glyph; on?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      onPress={() => onPress()}
      disabled={disabled}
      aria-label={label}
      style={[styles.round, styles[kind]]}
    >
      <Mark icon={icon} size={22} tone={on ? 'accent' : TONES[kind]} filled={on} />
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.sm,
    maxWidth: '100%',
    paddingHorizontal: gap.gutter,
    paddingVertical: gap.xs,
    borderRadius: corner.round,
  },
  round: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  filled: { backgroundColor: colors.accent },
  quiet: { backgroundColor: colors.wash },
  floating: {
    backgroundColor: colors.frost,
    borderWidth: 1,
    borderColor: colors.panelEdge,
    boxShadow: lift.floating,
  },
  plain: {},
  danger: { backgroundColor: colors.dangerWash },
}));
