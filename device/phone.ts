/** The app's needs, met by a real phone. */
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Platform, Share } from 'react-native';
import type { Device } from '../state/deviceContext';
import { PhoneDatePicker } from './PhoneDatePicker';
import { PhoneMap } from './PhoneMap';
import { push } from './push';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Yalla Yam server.');

export const phone: Device = {
  apiUrl: apiUrl.replace(/\/+$/, ''),
  secrets: {
    get: (key) => SecureStore.getItemAsync(key),
    set: (key, value) => SecureStore.setItemAsync(key, value),
    remove: (key) => SecureStore.deleteItemAsync(key),
  },
  Map: PhoneMap,
  datePicker: { Picker: PhoneDatePicker, isDialog: Platform.OS === 'android' },
  push,
  // React Native's XMLHttpRequest streams a part of this shape from disk. Expo's fetch refuses it.
  uploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }) as unknown as Blob,
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSettings: () => Linking.openSettings(),
  share: async (message) => void (await Share.share({ message })),
};
