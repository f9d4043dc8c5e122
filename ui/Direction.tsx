import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { directionOf } from '../core/i18n';
import { useLocale } from '../state/preferences';

/** Lays its children out in the language's direction, or always from the left for maps and charts. */
export function Direction({
  fromLeft,
  style,
  ...rest
}: ViewProps & { fromLeft?: boolean }): ReactNode {
  const locale = useLocale();
  const direction = fromLeft ? 'ltr' : directionOf(locale);
  // A phone reads the style, and a browser reads `dir`.
  return <View {...rest} {...{ dir: direction }} style={[style, { direction }]} />;
}
