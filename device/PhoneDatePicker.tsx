import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../state/deviceContext';
import { useColors, useLook } from '../theme';

/**
 * The system's picker. It works in the phone's zone, so a wall-clock value goes in and comes out as
 * that zone's, and no conversion touches it.
 */
export function PhoneDatePicker(props: DatePickerProps): ReactNode {
  const { mode, label, locale, value, min, max } = props;
  // Android reopens its dialog, losing what was picked so far, whenever a callback changes.
  const latest = useRef(props);
  useEffect(() => {
    latest.current = props;
  });
  const onValueChange = useCallback(
    (_: unknown, date: Date) =>
      latest.current.onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')),
    [mode],
  );
  const onDismiss = useCallback(() => latest.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'android' ? 'default' : mode === 'date' ? 'inline' : 'spinner'}
      value={parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`)}
      minimumDate={min ? parseISO(min) : undefined}
      maximumDate={max ? parseISO(`${max}T23:59`) : undefined}
      onValueChange={onValueChange}
      onDismiss={onDismiss}
      is24Hour
      locale={`${locale}-IL`}
      themeVariant={useLook()}
      accentColor={useColors().accent}
      accessibilityLabel={label}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
