/** A board's length is stored in inches, and written in feet and inches in both languages. */
import { fold, ltr } from '../text';
import { decimal, msg, type NumberSchema } from '../validation';

export const SHORTEST_IN = 36;
export const LONGEST_IN = 216;

export const feetAndInches = (inches: number): string =>
  `${Math.floor(inches / 12)}'${inches % 12}`;

export const boardLengthText = (inches: number): string => ltr(`${feetAndInches(inches)}"`);

/** Reads `6'2"`, `6׳2`, `6 2` and `6`. Surfers also write 6'2 as `6.2`, and 5'10 as `5.10`. */
function toInches(typed: string): number {
  const [, feet, inches = 0] = /^(\d{1,2})(?: ?['., ] ?(\d|1[01])?)?$/.exec(fold(typed)) ?? [];
  return Number(feet) * 12 + Number(inches);
}

/** Takes inches as a number, or feet and inches as text. */
export function boardLength(): NumberSchema {
  const wrong = msg('market.badLength');
  return decimal(SHORTEST_IN, LONGEST_IN)
    .transform((read: unknown, typed: unknown) =>
      read !== null && typeof typed === 'string' ? toInches(typed) : read,
    )
    .typeError(wrong)
    .integer(wrong)
    .min(SHORTEST_IN, wrong)
    .max(LONGEST_IN, wrong);
}
