/** The device's map in the app's rounded frame: still, or movable with floating controls. */
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../core/geo';
import { useDevice, type MapProps, type MapView } from '../../state/deviceContext';
import { useHere } from '../../state/location';
import { useLocale, useT } from '../../state/preferences';
import { useToast } from '../../state/toast';
import { corner, gap } from '../../theme';
import { IconButton } from '../Button';
import { Direction } from '../Direction';
import { Column } from '../Flow';
import { CrosshairIcon, MinusIcon, PlusIcon } from '../icons';

const CLOSE_KM = 8;

export function StillMap({
  at: { lat, lng },
  label,
  height,
}: {
  at: Point;
  label: string;
  height: number;
}): ReactNode {
  const { Map } = useDevice();
  const t = useT();
  const view = useMemo(() => ({ lat, lng, spanKm: CLOSE_KM }), [lat, lng]);
  return (
    <Direction
      fromLeft
      accessible
      role="img"
      aria-label={t('places.mapOf', { name: label })}
      style={[styles.still, { height }]}
    >
      <Map view={view} pins={[{ id: 'here', lat, lng, label }]} locale={useLocale()} />
    </Direction>
  );
}

interface Props extends Omit<MapProps, 'locale' | 'onMove'> {
  height: number;
}

export function MovableMap({ view, height, ...rest }: Props): ReactNode {
  const { Map } = useDevice();
  const t = useT();
  const toast = useToast();
  const { locate } = useHere();
  const seen = useRef(view);
  // The controls steer the map until the screen hands it another view.
  const [steered, setSteered] = useState<{ from: MapView; to: MapView }>();
  const steer = (to: MapView): void => setSteered({ from: view, to });
  const zoom = (by: number): void =>
    steer({ ...seen.current, spanKm: Math.min(600, Math.max(0.3, seen.current.spanKm * by)) });

  async function showMe(): Promise<void> {
    const { point } = await locate();
    if (point) steer({ ...point, spanKm: CLOSE_KM });
    else toast(t('places.noLocation'));
  }

  return (
    <View style={[styles.frame, { height }]}>
      <Direction fromLeft style={StyleSheet.absoluteFill}>
        <Map
          {...rest}
          view={steered?.from === view ? steered.to : view}
          locale={useLocale()}
          onMove={(next) => (seen.current = next)}
        />
      </Direction>
      <Column style={styles.controls}>
        <IconButton
          kind="floating"
          icon={PlusIcon}
          label={t('places.zoomIn')}
          onPress={() => zoom(0.5)}
        />
        <IconButton
          kind="floating"
          icon={MinusIcon}
          label={t('places.zoomOut')}
          onPress={() => zoom(2)}
        />
        <IconButton
          kind="floating"
          icon={CrosshairIcon}
          label={t('places.showMe')}
          onPress={showMe}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { overflow: 'hidden', pointerEvents: 'none' },
  frame: { overflow: 'hidden', borderRadius: corner.panel },
  controls: { position: 'absolute', top: gap.md, end: gap.md },
});
