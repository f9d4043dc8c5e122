/** Everything a schema is built from. One schema checks both the form and the request. */
export * from './messages';
export * from './fields';
export * from './parse';
export { array, boolean, object } from 'yup';
export type { AnyObjectSchema, InferType, NumberSchema, StringSchema } from 'yup';
