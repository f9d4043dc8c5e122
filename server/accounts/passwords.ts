/** Passwords: argon2id, a few at a time, with a limit on wrong guesses. */
import { hash, verify } from '@node-rs/argon2';
import { HOUR, MINUTE } from '../../core/time';
import { boundedQueue } from '../boundedQueue';
import { limiter } from '../http/limits';
import { Problem } from '../http/problem';
import type { Services } from '../ports';
import { findHolder, type Holder } from './queries';

const inTurn = boundedQueue({ atOnce: 2, waiting: 200 });

export const hashPassword = (password: string): Promise<string> =>
  inTurn(() => hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2 }));

/** Who is trying, and when. */
export interface Attempt {
  address: string | undefined;
  now: Date;
}

export interface Passwords {
  /** Wrong guesses are counted against `who`. */
  matches(
    who: string,
    stored: string | null | undefined,
    typed: string,
    attempt: Attempt,
  ): Promise<boolean>;
  /** The account, or a 401 that is the same whether or not the identifier has one. */
  holderOf(identifier: string, typed: string, attempt: Attempt): Promise<Holder>;
}

export function passwordsOf({ db, settings }: Services): Passwords {
  const wrongGuesses = limiter(settings, { name: 'wrong-password', most: 10, perMs: 15 * MINUTE });
  const fromAddress = limiter(settings, { name: 'wrong-password-address', most: 600, perMs: HOUR });

  const matches: Passwords['matches'] = async (who, stored, typed, { address = '', now }) => {
    await fromAddress.spend(db, address, now);
    await wrongGuesses.spend(db, who, now);
    // Hashing takes as long as verifying, so the time tells nothing about who has an account.
    const right = stored
      ? await inTurn(() => verify(stored, typed.normalize('NFKC')))
      : await hashPassword(typed).then(() => false);
    if (right) await Promise.all([wrongGuesses.refund(db, who), fromAddress.refund(db, address)]);
    return right;
  };

  return {
    matches,
    async holderOf(identifier, typed, attempt) {
      const holder = await findHolder(db, identifier);
      if (!(await matches(identifier, holder?.passwordHash, typed, attempt)) || !holder)
        throw new Problem('wrong_credentials');
      return holder;
    },
  };
}
