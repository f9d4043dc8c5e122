import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsRtl } from '../state/preferences';
import { useColors, type Tone } from '../theme';
import { CaretLeftIcon, CaretRightIcon, SignOutIcon, type Glyph } from './icons';

const MIRRORED: Glyph[] = [CaretLeftIcon, CaretRightIcon, SignOutIcon];

interface Props {
  icon: Glyph;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** An icon in one of the theme's colours. Those that point along the line mirror in Hebrew. */
export function Mark({ icon: Drawn, size = 20, tone = 'muted', filled }: Props): ReactNode {
  const colors = useColors();
  const mirrored = useIsRtl() && MIRRORED.includes(Drawn);
  return (
    <View aria-hidden>
      <Drawn
        size={size}
        color={colors[tone]}
        weight={filled ? 'fill' : 'regular'}
        mirrored={mirrored}
      />
    </View>
  );
}
