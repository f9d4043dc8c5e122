import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShownToast } from '../state/toast';
import { corner, gap, lift, themed } from '../theme';
import { DOCK_HEIGHT } from './Dock';
import { Txt } from './Txt';

export function Toast(): ReactNode {
  const styles = useStyles();
  const text = useShownToast();
  const bottom = useSafeAreaInsets().bottom + DOCK_HEIGHT + gap.lg;
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <Animated.View role="status" entering={FadeIn.duration(150)} style={[styles.toast, { bottom }]}>
      <Txt size="control" tone="page" centred>
        {text}
      </Txt>
    </Animated.View>
  );
}

const useStyles = themed((colors) => ({
  toast: {
    position: 'absolute',
    start: gap.lg,
    end: gap.lg,
    padding: gap.gutter,
    borderRadius: corner.photo,
    backgroundColor: colors.heading,
    boxShadow: lift.floating,
    pointerEvents: 'none',
  },
}));
