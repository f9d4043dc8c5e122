import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker, type Region } from 'react-native-maps';
import { KM_PER_DEGREE } from '../core/geo';
import type { MapProps, MapView } from '../state/deviceContext';
import { useColors, useLook } from '../theme';

const toRegion = ({ lat, lng, spanKm }: MapView): Region => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: spanKm / KM_PER_DEGREE,
  longitudeDelta: spanKm / KM_PER_DEGREE,
});

/** Apple's map on iOS and Google's on Android. It only draws: nothing is looked up through it. */
export function PhoneMap({
  view,
  pins,
  selectedId,
  onMove,
  onPinPress,
  onPress,
}: MapProps): ReactNode {
  const colors = useColors();
  const look = useLook();
  const map = useRef<NativeMap>(null);
  const movable = onMove !== undefined;
  useEffect(() => {
    map.current?.animateToRegion(toRegion(view), 250);
  }, [view]);

  return (
    <NativeMap
      // Android reads the look only when the map is made, and not at all if `liteMode` is given.
      key={look}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(view)}
      userInterfaceStyle={look}
      liteMode={movable ? undefined : true}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta }) =>
        onMove?.({ lat: latitude, lng: longitude, spanKm: latitudeDelta * KM_PER_DEGREE })
      }
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {pins.map(({ id, lat, lng, label }) => (
        <Marker
          // Android colours a pin only when it is made.
          key={`${id} ${id === selectedId}`}
          coordinate={{ latitude: lat, longitude: lng }}
          accessibilityLabel={label}
          pinColor={id === selectedId ? colors.air : colors.accentFill}
          onPress={() => onPinPress?.(id)}
        />
      ))}
    </NativeMap>
  );
}
