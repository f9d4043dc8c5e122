/** Photos to swipe through, in the direction of the language. A tap opens them over the whole screen. */
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsRtl, useT } from '../../state/preferences';
import { corner, gap, springs, themed } from '../../theme';
import { Sheet } from '../Sheet';
import { Txt } from '../Txt';
import { Photo } from './Photo';

/** The share of the width that a drag, with its speed, must cover to turn the page. */
const TURN_AT = 0.2;

interface PagerProps {
  urls: string[];
  title: string;
  index: number;
  onIndex(index: number): void;
  /** Without it, each photo shows whole. */
  onPress?(): void;
}

function Pager({ urls, title, index, onIndex, onPress }: PagerProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const [width, setWidth] = useState(1);
  // The next photo lies to the left in Hebrew, so it is pulled in by a drag to the right.
  const onward = useIsRtl() ? 1 : -1;
  const last = urls.length - 1;
  const position = useSharedValue(index);
  useEffect(() => position.set(withSpring(index, springs.glide)), [index, position]);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: onward * position.get() * width }],
  }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) =>
      position.set(Math.min(last + 0.1, Math.max(-0.1, index + (onward * translationX) / width))),
    )
    .onEnd(({ translationX, velocityX }) => {
      const reach = (onward * (translationX + velocityX * 0.15)) / width;
      const next = Math.min(
        last,
        Math.max(0, index + (Math.abs(reach) > TURN_AT ? Math.sign(reach) : 0)),
      );
      position.set(withSpring(next, springs.glide));
      scheduleOnRN(onIndex, next);
    });
  const tap = Gesture.Tap()
    .maxDistance(8)
    .runOnJS(true)
    .onEnd(() => onPress?.());
  const place = t('media.place', { number: index + 1, total: urls.length });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={title}
        aria-valuenow={index + 1}
        aria-valuetext={place}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onIndex(
            Math.min(last, Math.max(0, index + (nativeEvent.actionName === 'increment' ? 1 : -1))),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || 1)}
        style={styles.pager}
      >
        <Animated.View style={[styles.slides, slide]}>
          {urls.map((url, at) => (
            <Photo key={at} url={url} whole={!onPress} style={styles.slide} />
          ))}
        </Animated.View>
        {last > 0 && (
          <View style={styles.place}>
            {urls.map((_, at) => (
              <View key={at} style={[styles.dot, at === index && styles.here]} />
            ))}
            <Txt size="tiny" weight="medium">
              {place}
            </Txt>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

export function Gallery({
  urls,
  title,
  aspectRatio,
}: {
  urls: string[];
  title: string;
  aspectRatio: number;
}): ReactNode {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const pager = { urls, title, index: Math.min(index, urls.length - 1), onIndex: setIndex };
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Pager {...pager} onPress={() => setEnlarged(true)} />
      <Sheet size="full" open={enlarged} title={title} onClose={() => setEnlarged(false)}>
        <Pager {...pager} />
      </Sheet>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { overflow: 'hidden', borderRadius: corner.panel },
  pager: { flex: 1, overflow: 'hidden' },
  slides: { flex: 1, flexDirection: 'row' },
  slide: { width: '100%', height: '100%' },
  place: {
    position: 'absolute',
    bottom: gap.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: gap.md,
    paddingVertical: 6,
    borderRadius: corner.round,
    backgroundColor: colors.frost,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.poor },
  here: { width: 14, backgroundColor: colors.accent },
}));
