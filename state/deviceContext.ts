/** What the app needs from the thing it runs on. An entry hands in one of these. */
import { createContext, use, type ComponentType } from 'react';
import type { Point } from '../core/geo';
import type { Locale } from '../core/i18n';
import { provided } from './provided';

export interface MapView extends Point {
  /** How much of the world shows from top to bottom. */
  spanKm: number;
}

export interface MapPin extends Point {
  id: string;
  label: string;
}

/** A map fills its parent. It moves to `view` whenever that object changes. */
export interface MapProps {
  view: MapView;
  pins: MapPin[];
  locale: Locale;
  selectedId?: string;
  /** Without this, the map is a still picture. */
  onMove?(view: MapView): void;
  onPinPress?(id: string): void;
  onPress?(point: Point): void;
}

/** Values are what a wall clock shows, in no zone: YYYY-MM-DD or HH:mm. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  locale: Locale;
  value: string;
  min?: string;
  max?: string;
  onChange(value: string): void;
  onDismiss(): void;
}

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Device {
  apiUrl: string;
  secrets: {
    get(key: string): Promise<string | null>;
    set(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
  };
  Map: ComponentType<MapProps>;
  datePicker: {
    Picker: ComponentType<DatePickerProps>;
    /** It opens a dialog of its own, rather than being laid out in one of the app's sheets. */
    isDialog: boolean;
  };
  push: {
    permission(): Promise<Permission>;
    ask(channelName: string): Promise<Permission>;
    token(): Promise<{ token: string; platform: 'ios' | 'android' }>;
    /** Returns the function that stops listening. */
    listen(on: { received(): void; opened(): void }): () => void;
  };
  /** A local JPEG as a part of a form that XMLHttpRequest sends. */
  uploadPart(uri: string): Promise<Blob>;
  /** Rejects when nothing on the device opens the address. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  share(message: string): Promise<void>;
}

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = (): Device => provided(use(DeviceContext));
