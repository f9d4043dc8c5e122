/** The browser's map, drawn from a sea outline: drag to pan, wheel to zoom, tap a pin or a spot. */
import { useEffect, useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapProps } from '../../../state/deviceContext';
import { TOUCH, useColors } from '../../../theme';
import { projectionOf } from './projection';
import { Scenery } from './Scenery';

const TAP_SLOP = 5;

function Pin({ selected }: { selected: boolean }): ReactNode {
  const colors = useColors();
  return (
    <svg aria-hidden viewBox="0 0 24 32" height={selected ? 40 : 30}>
      <path
        d="M12 31C7 23 1 18 1 12a11 11 0 0 1 22 0c0 6-6 11-11 19Z"
        fill={selected ? colors.air : colors.accent}
        stroke="white"
        strokeWidth={1.5}
      />
      <circle cx={12} cy={12} r={4} fill="white" />
    </svg>
  );
}

export function DrawnMap({
  view,
  pins,
  locale,
  selectedId,
  onMove,
  onPinPress,
  onPress,
}: MapProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [moved, setMoved] = useState({ from: view, to: view });
  const shown = moved.from === view ? moved.to : view;
  const projection = projectionOf(shown, width, height);
  const dragged = useRef(0);
  useEffect(() => void onMove?.(shown), [onMove, shown]);

  function drag({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons !== 1) return;
    dragged.current += Math.hypot(movementX, movementY);
    setMoved({
      from: view,
      to: { ...shown, ...projection.toPoint(width / 2 - movementX, height / 2 - movementY) },
    });
  }

  const Spot = onPinPress ? 'button' : 'span';
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <div
        data-testid="map"
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'clip',
          touchAction: 'none',
          userSelect: 'none',
        }}
        onPointerDown={() => (dragged.current = 0)}
        onPointerMove={drag}
        onWheel={({ deltaY }) => {
          const spanKm = Math.min(600, Math.max(0.3, shown.spanKm * 1.002 ** deltaY));
          setMoved({ from: view, to: { ...shown, spanKm } });
        }}
        onClick={({ clientX, clientY, currentTarget }) => {
          const { left, top } = currentTarget.getBoundingClientRect();
          if (dragged.current < TAP_SLOP)
            onPress?.(projection.toPoint(clientX - left, clientY - top));
        }}
      >
        {height > 0 && <Scenery projection={projection} pins={pins} locale={locale} />}
        {pins.map((pin) => {
          const { x, y } = projection.toPixels(pin);
          if (!(x > 0 && x < width && y > 0 && y < height + TOUCH)) return null;
          return (
            <Spot
              key={pin.id}
              aria-label={onPinPress && pin.label}
              onClick={() => onPinPress?.(pin.id)}
              style={{
                ...SPOT,
                left: x - TOUCH / 2,
                top: y - TOUCH,
                zIndex: pin.id === selectedId ? 1 : 0,
              }}
            >
              <Pin selected={pin.id === selectedId} />
            </Spot>
          );
        })}
      </div>
    </View>
  );
}

const SPOT = {
  position: 'absolute',
  width: TOUCH,
  height: TOUCH,
  display: 'flex',
  alignItems: 'end',
  justifyContent: 'center',
  padding: 0,
  border: 0,
  background: 'none',
} as const;
