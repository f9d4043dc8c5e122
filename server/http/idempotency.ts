/** A creating POST that is repeated with the same `Idempotency-Key` gets its first answer again. */
import type { Request } from 'express';
import { DAY } from '../../core/time';
import { sql, type Db } from '../db/db';
import { invalidField } from './problem';

const MAX_KEY_LENGTH = 200;

interface Attempt {
  /** The transaction that `create` writes in. */
  db: Db;
  user: { id: string };
  request: Request;
  now: Date;
}

export async function onlyOnce<T>(
  { db, user, request, now }: Attempt,
  create: () => Promise<T>,
): Promise<T> {
  const key = request.get('Idempotency-Key');
  if (!key) return create();
  if (key.length > MAX_KEY_LENGTH) {
    throw invalidField('Idempotency-Key', 'form.tooLong', { max: MAX_KEY_LENGTH });
  }

  // A twin that is still at work holds this row, so the insert waits for its outcome.
  const first = await db.run(sql`
    INSERT INTO stored_answers (user_id, route, key, expires_at)
    VALUES (${user.id}, ${request.path}, ${key}, ${new Date(now.getTime() + DAY)})
    ON CONFLICT (user_id, route, key) DO UPDATE SET expires_at = excluded.expires_at
    WHERE stored_answers.expires_at <= ${now}`);
  const thisKey = sql`user_id = ${user.id} AND route = ${request.path} AND key = ${key}`;
  if (!first) {
    return (await db.one<{ answer: T }>(sql`SELECT answer FROM stored_answers WHERE ${thisKey}`))
      .answer;
  }
  const answer = await create();
  await db.run(sql`UPDATE stored_answers SET answer = ${JSON.stringify(answer)} WHERE ${thisKey}`);
  return answer;
}

export const forgetOldAnswers = (db: Db, now: Date): Promise<number> =>
  db.run(sql`DELETE FROM stored_answers WHERE expires_at <= ${now}`);
