import { answer, endpoint } from '../api/endpoint';
import { LOCALES } from '../i18n';
import { photo } from '../media/photo';
import { stripMarks } from '../text';
import { boolean, choice, exactText, line, normalised, object, phone } from '../validation';
import { toEmail, toIdentifier } from './identifier';
import { ACCOUNT_TYPES, type Login, type User } from './user';

export const CODE_MINUTES = 10;

const identifier = normalised(toIdentifier, 'accounts.badIdentifier').required();
const email = normalised(toEmail, 'accounts.badEmail').required();
const code = normalised(
  (typed) => /^\d{6}$/.exec(stripMarks(typed).replace(/[\s-]/g, ''))?.[0] ?? null,
  'accounts.badCode',
).required();
const password = exactText().max(200).required();
const newPassword = password.min(8);
const displayName = line(40).required();
const accountType = choice(ACCOUNT_TYPES).required();

/** Which senders this server has. The app offers only what can be sent. */
export const getSenders = endpoint({
  method: 'GET',
  path: '/senders',
  access: 'anyone',
  output: answer<{ email: boolean; sms: boolean; push: boolean }>(),
});

export const register = endpoint({
  method: 'POST',
  path: '/auth/register',
  access: 'anyone',
  creates: true,
  input: object({ identifier, password: newPassword, displayName, accountType }),
  output: answer<Login>(),
});

export const logIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  access: 'anyone',
  input: object({ identifier, password }),
  output: answer<Login>(),
});

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  access: 'anyone',
  input: object({ identifier }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  access: 'anyone',
  input: object({
    identifier,
    code,
    displayName: displayName.optional(),
    accountType: accountType.optional(),
  }),
  /** `reclaimed`: this code was the first proof of the identifier, and shut every earlier way in. */
  output: answer<Login & { reclaimed: boolean }>(),
});

export const logOut = endpoint({ method: 'POST', path: '/auth/logout', access: 'self' });

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'self',
  output: answer<User>(),
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  access: 'self',
  input: object({
    displayName,
    accountType,
    whatsapp: phone().nullable(),
    avatarUrl: photo().nullable(),
    locale: choice(LOCALES),
    notifyByPush: boolean(),
    notifyByEmail: boolean(),
  }).partial(),
  output: answer<User>(),
});

export const deleteMe = endpoint({ method: 'DELETE', path: '/me', access: 'self' });

/** `currentPassword` is needed unless there is none, or this login has just come from a code. */
export const setPassword = endpoint({
  method: 'PUT',
  path: '/me/password',
  access: 'self',
  input: object({ currentPassword: password.optional(), password: newPassword }),
  output: answer<User>(),
});

export const requestEmailCode = endpoint({
  method: 'POST',
  path: '/me/email/code',
  access: 'self',
  input: object({ email }),
});

/** `currentPassword` is needed as for `setPassword`, but only to replace a verified email. */
export const setEmail = endpoint({
  method: 'PUT',
  path: '/me/email',
  access: 'self',
  input: object({ email, code, currentPassword: password.optional() }),
  output: answer<User>(),
});
