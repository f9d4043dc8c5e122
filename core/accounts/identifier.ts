/** What people sign in with: an email address or a phone number. */
import { toE164 } from '../phone';
import { stripMarks } from '../text';

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export const kindOf = (identifier: string): 'email' | 'phone' =>
  identifier.includes('@') ? 'email' : 'phone';

export function toEmail(typed: string): string | null {
  const email = stripMarks(typed).trim().toLowerCase();
  return EMAIL.test(email) ? email : null;
}

/** The one form in which it is stored, or null when the text is neither. */
export const toIdentifier = (typed: string): string | null =>
  kindOf(typed) === 'email' ? toEmail(typed) : toE164(typed);
