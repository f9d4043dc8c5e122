/** One-time codes: six random digits that last ten minutes, work once and allow five tries. */
import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_MINUTES } from '../../core/accounts/endpoints';
import { kindOf } from '../../core/accounts/identifier';
import { translator, type Locale } from '../../core/i18n';
import { DAY, HOUR, MINUTE } from '../../core/time';
import { sql, type Db } from '../db/db';
import { limiter } from '../http/limits';
import { Problem } from '../http/problem';
import { keyedHash } from '../keyedHash';
import type { Services } from '../ports';
import type { Attempt } from './passwords';

const TRIES = 5;

interface Subject {
  identifier: string;
  purpose: 'signIn' | 'email' | 'deletion';
}

export interface Codes {
  send(subject: Subject, locale: Locale, attempt: Attempt): Promise<void>;
  /** Runs `work` in the transaction that uses the code up. If `work` throws, the code stays good. */
  redeem<T>(
    subject: Subject,
    code: string,
    attempt: Attempt,
    work: (db: Db) => Promise<T>,
  ): Promise<T>;
  forget(db: Db, identifiers: string[]): Promise<number>;
}

export function codesOf({ db, settings, log, mailer, smsSender }: Services): Codes {
  const sends = limiter(settings, { name: 'code', most: 6, perMs: HOUR });
  const fromAddress = limiter(settings, { name: 'code-address', most: 600, perMs: HOUR });
  // Apart from the code's own count, so that asking for a new code brings no new guesses.
  const wrongTries = limiter(settings, { name: 'wrong-code', most: 15, perMs: DAY });
  const keyed = (text: string): Buffer => keyedHash(settings, text);

  return {
    async send({ identifier: to, purpose }, locale, { address = '', now }) {
      const byEmail = kindOf(to) === 'email';
      if (!(byEmail ? mailer : smsSender)) throw new Problem('code_not_sent');
      await fromAddress.spend(db, address, now);
      await sends.spend(db, to, now);

      const code = String(randomInt(1_000_000)).padStart(6, '0');
      await db.run(sql`
        INSERT INTO codes (identifier_hash, purpose, code_hash, expires_at)
        VALUES (${keyed(to)}, ${purpose}, ${keyed(`${to} ${code}`)}, ${new Date(now.getTime() + CODE_MINUTES * MINUTE)})
        ON CONFLICT (identifier_hash, purpose) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);

      const t = translator(locale);
      const subject = t(`accounts.codeMessage.${purpose}`);
      const text = t('accounts.codeMessage.body', { subject, code, minutes: CODE_MINUTES });
      try {
        await (byEmail ? mailer?.send({ to, subject, text }) : smsSender?.send(to, text));
      } catch (error) {
        // A sender's error may quote the message, so only its kind is logged.
        log.error(
          { byEmail, reason: (error as NodeJS.ErrnoException).code },
          'a code could not be sent',
        );
        throw new Problem('code_not_sent');
      }
    },

    async redeem({ identifier, purpose }, code, { address = '', now }, work) {
      await fromAddress.spend(db, address, now);
      const thisOne = sql`identifier_hash = ${keyed(identifier)} AND purpose = ${purpose}`;
      // The try is counted before the comparison, so parallel guesses cannot share one.
      const stored = await db.row<{ codeHash: Buffer }>(sql`
        UPDATE codes SET tries = tries + 1
        WHERE ${thisOne} AND tries < ${TRIES} AND expires_at > ${now} RETURNING code_hash`);
      if (!stored) throw new Problem('wrong_code');
      await wrongTries.spend(db, identifier, now);
      if (!timingSafeEqual(stored.codeHash, keyed(`${identifier} ${code}`)))
        throw new Problem('wrong_code');

      const thisCode = sql`${thisOne} AND code_hash = ${stored.codeHash}`;
      await wrongTries.refund(db, identifier);
      await db.run(sql`UPDATE codes SET tries = tries - 1 WHERE ${thisCode} AND tries > 0`);
      return db.transaction(async (tx) => {
        if (!(await tx.run(sql`DELETE FROM codes WHERE ${thisCode}`)))
          throw new Problem('wrong_code');
        return work(tx);
      });
    },

    forget: (tx, identifiers) =>
      tx.run(sql`DELETE FROM codes WHERE identifier_hash = ANY (${identifiers.map(keyed)})`),
  };
}

export const forgetOldCodes = (db: Db, now: Date): Promise<number> =>
  db.run(sql`DELETE FROM codes WHERE expires_at <= ${now}`);
