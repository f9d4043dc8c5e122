/** The look. Components take their colours from `useColors` or `themed`, never from the system. */
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { dark, light, type Colors } from './colors';

export { SCRIM, type Tone } from './colors';
export * from './measures';
export * from './type';

export type Look = 'light' | 'dark';

export const LookContext = createContext<Look>('light');

export const useLook = (): Look => use(LookContext);

export const useColors = (): Colors => (useLook() === 'dark' ? dark : light);

/** Makes a style sheet for each look, once, and returns the hook that gives the present one. */
export function themed<T extends StyleSheet.NamedStyles<T>>(make: (colors: Colors) => T): () => T {
  const sheets = { light: StyleSheet.create(make(light)), dark: StyleSheet.create(make(dark)) };
  return function useStyles() {
    return sheets[useLook()];
  };
}
