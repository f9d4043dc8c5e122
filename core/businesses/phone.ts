/** A business may also be reached on a star number, or on a 1-700 or 1-800 one. */
import { displayPhone, toE164 } from '../phone';
import { stripMarks } from '../text';

/** E.164, or `*1234`. In Hebrew the star is often typed after the digits. */
export function toBusinessPhone(typed: string): string | null {
  const star = /^\*(\d{3,6})$|^(\d{3,6})\*$/.exec(stripMarks(typed).replace(/[\s-]/g, ''));
  return star ? `*${star[1] ?? star[2]}` : toE164(typed);
}

/** Service numbers connect only when they are dialled without the country. */
export const dialUrl = (phone: string): string =>
  `tel:${phone.startsWith('+9721') ? displayPhone(phone).replace(/\D/g, '') : phone}`;
