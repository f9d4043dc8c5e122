import type { ProblemCode } from '../../core/api/problems';
import type { TextKey, TextValues } from '../../core/i18n';
import {
  parse,
  type AnyObjectSchema,
  type FieldMessages,
  type InferType,
} from '../../core/validation';

interface Details {
  values?: TextValues;
  fields?: FieldMessages;
  /** Becomes `Retry-After`, and `{{wait}}` in the text. */
  waitMs?: number;
}

/** A refusal from the catalogue in `core/api/problems.ts`. Throwing one rolls the request back. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: Details = {},
  ) {
    super(code);
  }
}

/** The thing, or a 404. */
export function found<T>(thing: T | undefined | null): T {
  if (thing == null) throw new Problem('not_found');
  return thing;
}

/** A 400 about one field. */
export const invalidField = (name: string, key: TextKey, values?: TextValues): Problem =>
  new Problem('invalid', { fields: { [name]: { key, values } } });

/** The clean value, or a 400 that names each field that is wrong. */
export function checked<S extends AnyObjectSchema>(schema: S, input: unknown): InferType<S> {
  const parsed = parse(schema, input);
  if (!parsed.ok) throw new Problem('invalid', { fields: parsed.fields });
  return parsed.value;
}
