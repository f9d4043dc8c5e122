/** Runs a schema over what a form holds or a request sent. */
import {
  ArraySchema,
  ObjectSchema,
  ValidationError,
  type AnyObjectSchema,
  type InferType,
} from 'yup';
import type { Message } from '../i18n';
import { msg } from './messages';

export type FieldMessages = Record<string, Message>;
export type Parsed<T> = { ok: true; value: T } | { ok: false; fields: FieldMessages };

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Keeps only what the schema declares, no deeper than it declares. yup would pass unknown keys
 * through, and throws on keys such as `constructor` and `toString`.
 */
function declared(schema: unknown, value: unknown, path: string, refused: FieldMessages): unknown {
  if (value == null) return value;
  if (schema instanceof ObjectSchema && isRecord(value)) {
    const sent = Object.entries(schema.fields).filter(([key]) => Object.hasOwn(value, key));
    return Object.fromEntries(
      sent.map(([key, field]) => [key, declared(field, value[key], path || key, refused)]),
    );
  }
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    return value.map((item) => declared(schema.innerType, item, path, refused));
  }
  const wantsContainer = schema instanceof ObjectSchema || schema instanceof ArraySchema;
  if (wantsContainer || typeof value === 'object') refused[path] = msg('form.invalid');
  else if (UNSTORABLE.test(String(value))) refused[path] = msg('form.badCharacters');
  else return value;
  return undefined;
}

/** The clean value, or a message for each top-level field that is wrong. */
export function parse<S extends AnyObjectSchema>(schema: S, input: unknown): Parsed<InferType<S>> {
  const fields: FieldMessages = {};
  try {
    const known = declared(schema, input, '', fields) ?? {};
    const value = schema.validateSync(known, { abortEarly: false, disableStackTrace: true });
    if (Object.keys(fields).length === 0) return { ok: true, value };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    for (const { path = '', errors } of error.inner) {
      const [field = ''] = path.split(/[.[]/);
      const message: unknown = errors[0];
      fields[field] ??= isRecord(message) ? (message as Message) : msg('form.invalid');
    }
  }
  return { ok: false, fields };
}
