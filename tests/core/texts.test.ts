import { expect, it } from 'vitest';
import { en } from '../../core/i18n/en';
import { he } from '../../core/i18n/he';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const valuesIn = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

it('fills the same values into each text in both languages', () => {
  const hebrew = new Map(flatten(he));
  for (const [key, text] of flatten(en))
    expect(valuesIn(hebrew.get(key)), key).toEqual(valuesIn(text));
});

it('writes Hebrew without gender slashes, and never calls an alert a siren', () => {
  expect(flatten(he).filter(([, text]) => /[א-ת]\/[א-ת]|אזעק/.test(text))).toEqual([]);
});
