/** Stand-ins for what only a phone has. Tests steer them through the `dev.` keys of localStorage. */
import type { ReactNode } from 'react';
import type { DatePickerProps, Device, Permission } from '../../state/deviceContext';
import { faces, useLook } from '../../theme';
import { DrawnMap } from './map/DrawnMap';

function DateInput({ mode, label, value, min, max, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={min}
      max={max}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        font: `22px ${faces.rubik.regular}`,
        padding: 14,
        border: '1px solid gray',
        borderRadius: 14,
        colorScheme: useLook(),
      }}
    />
  );
}

const pushPermission = (): Permission =>
  (localStorage.getItem('dev.push') as Permission | null) ?? 'undetermined';

export const browser: Device = {
  apiUrl: localStorage.getItem('dev.apiUrl') ?? 'http://127.0.0.1:4000',
  secrets: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  Map: DrawnMap,
  datePicker: { Picker: DateInput, isDialog: false },
  push: {
    permission: async () => pushPermission(),
    async ask() {
      if (pushPermission() === 'undetermined') localStorage.setItem('dev.push', 'granted');
      return pushPermission();
    },
    async token() {
      const token = localStorage.getItem('dev.pushToken') ?? `browser-${crypto.randomUUID()}`;
      localStorage.setItem('dev.pushToken', token);
      return { token, platform: 'android' };
    },
    listen: () => () => {},
  },
  uploadPart: async (uri) => (await fetch(uri)).blob(),
  // Like a phone without WhatsApp, it opens the web and the dialler and nothing else.
  async openUrl(url) {
    if (!/^(https?|tel):/.test(url) || !window.open(url, '_blank'))
      throw new Error(`Cannot open ${url}`);
  },
  openSettings: async () =>
    window.alert('A phone opens its settings here. In a browser, use the site settings.'),
  share: async (message) =>
    void window.prompt('A phone opens its share sheet here, with:', message),
};
