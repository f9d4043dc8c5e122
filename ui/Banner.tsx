import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, useColors } from '../theme';
import { InfoIcon, WarningIcon, type Glyph } from './icons';
import { Mark } from './Mark';
import { Tap } from './Tap';
import { Txt } from './Txt';

export type Mood = 'accent' | 'caution' | 'danger';

interface Props {
  text: string;
  mood?: Mood;
  icon?: Glyph;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
}

/** A line about the state of a screen: a hint, a warning or a failure. */
export function Banner({ text, mood = 'accent', icon, action }: Props): ReactNode {
  const style = [styles.banner, { backgroundColor: useColors()[`${mood}Wash`] }];
  const content = (
    <>
      <Mark icon={icon ?? (mood === 'accent' ? InfoIcon : WarningIcon)} tone={mood} />
      <Txt size="small" tone={mood === 'accent' ? 'body' : mood} grow>
        {text}
      </Txt>
      {action && (
        <Txt size="small" weight="bold" tone={mood} centred style={styles.action}>
          {action.label}
        </Txt>
      )}
    </>
  );
  return action ? (
    <Tap onPress={() => action.onPress()} style={style}>
      {content}
    </Tap>
  ) : (
    <View role={mood === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

/** A word that names the state of a thing, such as Sold or Full. */
export function Badge({ text, mood = 'accent' }: { text: string; mood?: Mood }): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${mood}Wash`] }]}>
      <Txt size="tiny" weight="bold" tone={mood}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.md,
    paddingVertical: 10,
    borderRadius: corner.photo,
  },
  action: { maxWidth: '30%' },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: gap.xs,
    borderRadius: corner.round,
  },
});
