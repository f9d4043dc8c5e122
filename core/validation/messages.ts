/** Makes yup's built-in messages translation keys. It must load before any schema is built. */
import { setLocale } from 'yup';
import { formatNumber } from '../format';
import type { Message, TextKey, TextValues } from '../i18n';

/** The message of a rule, to be translated where it is shown. */
export const msg = (key: TextKey, values?: TextValues): Message => ({
  key,
  values,
});

const required = msg('form.required');
const invalid = msg('form.invalid');

setLocale({
  mixed: {
    default: invalid,
    required,
    defined: required,
    notNull: required,
    oneOf: msg('form.chooseOne'),
    notType: ({ type }) => (type === 'number' ? msg('form.notNumber') : invalid),
  },
  string: {
    min: ({ min }) => msg('form.tooShort', { min }),
    max: ({ max }) => msg('form.tooLong', { max: formatNumber(max) }),
  },
  number: {
    integer: msg('form.notWhole'),
    min: ({ min }) => msg('form.tooSmall', { min: formatNumber(min) }),
    max: ({ max }) => msg('form.tooBig', { max: formatNumber(max) }),
  },
  array: {
    min: ({ min }) => msg('form.tooFew', { min }),
    max: ({ max }) => msg('form.tooMany', { max }),
  },
});
