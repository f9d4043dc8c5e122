/** Matching the names of places, which people spell in many ways. */
import { fold } from '../text';

/** Folded, without punctuation, and with doubled י and ו made single: קריית is קרית. */
export const placeKey = (name: string): string =>
  fold(name)
    .replace(/['.]/g, '')
    .replace(/([יו])\1/g, '$1')
    .replace(/[\s,()/]+/g, ' ')
    .trim();

/** The key without a leading "in", "to" or "from". Try it second: בת ים keeps its first letter. */
export const withoutPreposition = (key: string): string => key.replace(/^[בלמ](?=\S\S)/, '');
