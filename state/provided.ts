/** The value of a context that has no default. */
export function provided<T>(value: T | null): T {
  if (value === null) throw new Error('A hook was used outside its provider.');
  return value;
}
