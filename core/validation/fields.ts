/**
 * The kinds of field that forms and requests share. Each reads its value as people type it, and
 * reads a blank as null: add `.required()` to refuse that, or `.nullable()` to allow it.
 */
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { number, object, string, type NumberSchema, type StringSchema } from 'yup';
import type { TextKey } from '../i18n';
import { toE164 } from '../phone';
import { stripMarks } from '../text';
import { msg } from './messages';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE = /^[12]\d{3}-\d\d-\d\d$/;
const TIMESTAMP = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):\d\d)$/;

const isBlank = (value: unknown): boolean =>
  typeof value === 'string' && /^[\s\u200c\u200d\u2060]*$/.test(stripMarks(value));

/** A string as it was sent. yup on its own would turn numbers and booleans into strings. */
export const exactText = (): StringSchema => string().transform((_, sent: unknown) => sent);

const trimmed = (): StringSchema =>
  exactText().transform((value: unknown) => {
    if (isBlank(value)) return null;
    return typeof value === 'string' ? value.trim() : value;
  });

/** Text that may run over several lines. */
export const text = (max: number): StringSchema => trimmed().max(max);

/** One line of text, such as a name or a title. */
export const line = (max: number): StringSchema =>
  text(max).transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
  );

export const choice = <const T extends string>(
  options: readonly T[],
): StringSchema<T | undefined> => trimmed().oneOf(options);

export const id = (): StringSchema =>
  normalised((typed) => (UUID.test(typed) ? typed.toLowerCase() : null), 'form.invalid');

/** Text that `read` brings to its one stored form, or refuses with null. */
export const normalised = (
  read: (typed: string) => string | null,
  wrong: TextKey,
): StringSchema => {
  const tidy = (value: string): string | null => (value.length <= 254 ? read(value) : null);
  return trimmed()
    .transform((value: unknown) => (typeof value === 'string' ? (tidy(value) ?? value) : value))
    .test('form', msg(wrong), (value) => value == null || tidy(value) !== null);
};

/** A phone number, as E.164. */
export const phone = (): StringSchema => normalised(toE164, 'form.badPhone');

const calendarText = (shape: RegExp): StringSchema =>
  trimmed().test(
    'date',
    msg('form.badDate'),
    (value) => value == null || (shape.test(value) && isValid(parseISO(value))),
  );

/** YYYY-MM-DD. */
export const isoDate = (): StringSchema => calendarText(DATE);

/** ISO 8601 with a zone. */
export const timestamp = (): StringSchema => calendarText(TIMESTAMP);

const digitsOf = (typed: string): string => stripMarks(typed).replace(/\s|₪|ש["״]?ח|nis/gi, '');

const typedNumber = (tidy: (digits: string) => string): NumberSchema =>
  number().transform((_, typed: unknown) => {
    if (typeof typed !== 'string') return typed;
    if (isBlank(typed)) return null;
    const digits = tidy(digitsOf(typed));
    return /^-?(\d+\.?\d*|\.\d+)(e-\d+)?$/.test(digits) ? Number(digits) : NaN;
  });

/** A number whose fraction follows a dot or a comma: `1,2` is 1.2. */
export const decimal = (min: number, max: number): NumberSchema =>
  typedNumber((digits) => digits.replace(',', '.'))
    .min(min)
    .max(max);

/** A whole number, which may have thousands commas and a shekel sign: `₪1,200` is 1200. */
export const whole = (min: number, max: number): NumberSchema =>
  typedNumber((digits) => digits.replace(/(\d),(?=\d{3}(?!\d))/g, '$1'))
    .test('thousands', msg('form.ambiguousNumber'), (_, { originalValue }) =>
      typeof originalValue === 'string' ? !/\d\.\d{3}$/.test(digitsOf(originalValue)) : true,
    )
    .integer()
    .min(min)
    .max(max);

export const latitude = (): NumberSchema => decimal(-90, 90);
export const longitude = (): NumberSchema => decimal(-180, 180);

export const point = object({ lat: latitude().required(), lng: longitude().required() });
