/** The tab bar: a floating capsule, of glass where the system has it. */
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextKey } from '../core/i18n';
import { useT } from '../state/preferences';
import { corner, gap, lift, themed, useLook } from '../theme';
import { CarIcon, StorefrontIcon, TagIcon, UserIcon, WavesIcon, type Glyph } from './icons';
import { Mark } from './Mark';
import { Tap, tick } from './Tap';
import { Txt } from './Txt';

export const DOCK_HEIGHT = 64;

export const TABS: { name: string; label: TextKey; icon: Glyph }[] = [
  { name: 'index', label: 'common.tabs.forecast', icon: WavesIcon },
  { name: 'market', label: 'common.tabs.market', icon: TagIcon },
  { name: 'rides', label: 'common.tabs.rides', icon: CarIcon },
  { name: 'businesses', label: 'common.tabs.businesses', icon: StorefrontIcon },
  { name: 'profile', label: 'common.tabs.profile', icon: UserIcon },
];

export function Dock({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const look = useLook();
  const t = useT();
  const glass = isLiquidGlassAvailable();

  function open(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    tick();
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[styles.dock, !glass && styles.opaque, { bottom: Math.max(insets.bottom, gap.md) }]}
    >
      {glass && <GlassView colorScheme={look} style={styles.glass} />}
      {TABS.map(({ name, label, icon }) => {
        const on = state.routes[state.index]?.name === name;
        const tone = on ? 'accent' : 'body';
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={on}
            onPress={() => open(name)}
            style={[styles.tab, on && styles.on]}
          >
            <Mark icon={icon} size={23} tone={tone} filled={on} />
            <Txt
              size="tiny"
              weight={on ? 'medium' : 'regular'}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(label)}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  dock: {
    position: 'absolute',
    start: gap.md,
    end: gap.md,
    height: DOCK_HEIGHT,
    flexDirection: 'row',
    padding: 5,
    borderRadius: corner.round,
  },
  glass: { position: 'absolute', inset: 0, borderRadius: DOCK_HEIGHT / 2 },
  opaque: { backgroundColor: colors.frost, boxShadow: lift.floating },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: corner.round,
  },
  on: { backgroundColor: colors.accentWash },
}));
