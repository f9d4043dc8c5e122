/** Phone numbers: read as people type them, stored as E.164, shown as Israelis write them. */
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { stripMarks } from './text';

/** The number in E.164, or null when the text is not one. Numbers without a country are Israeli. */
export function toE164(typed: string): string | null {
  const number = parsePhoneNumberFromString(stripMarks(typed).trim(), {
    defaultCountry: 'IL',
    extract: false,
  });
  return number?.isValid() && !number.ext ? number.number : null;
}

/** `050-234-5678` for Israel, `+44 7400 123456` elsewhere. Wrap it in `ltr` inside a sentence. */
export function displayPhone(e164: string): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  return number.country === 'IL' ? number.formatNational() : number.formatInternational();
}
