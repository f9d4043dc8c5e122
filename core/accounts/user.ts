import type { Locale } from '../i18n';

export const ACCOUNT_TYPES = ['personal', 'business'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];
export type Role = 'user' | 'moderator';

/** An account as its owner sees it. */
export interface User {
  id: string;
  displayName: string;
  accountType: AccountType;
  whatsapp: string | null;
  avatarUrl: string | null;
  role: Role;
  locale: Locale;
  email: string | null;
  emailVerified: boolean;
  phone: string | null;
  hasPassword: boolean;
  notifyByPush: boolean;
  notifyByEmail: boolean;
  suspended: boolean;
  createdAt: string;
}

/** An account as everyone else sees it. */
export interface Person {
  id: string;
  displayName: string;
  avatarUrl: string | null;
}

export interface Login {
  token: string;
  user: User;
}

/** The answer of a contact call, which is the only place that a private number is given out. */
export interface Contact {
  whatsapp: string;
}
