import { toIdentifier } from '../../core/accounts/identifier';
import { UUID } from '../../core/validation';
import { sql, type Db } from '../db/db';

/**
 * Takes a user id, or an identifier that a code has proved: anyone could have registered one that
 * none has. Resolves to the person's name, or to undefined when there is no such person.
 */
export async function makeModerator(db: Db, who: string): Promise<string | undefined> {
  const id = UUID.test(who)
    ? who
    : sql`(SELECT user_id FROM identifiers WHERE auth_subject = ${toIdentifier(who)} AND verified_at IS NOT NULL)`;
  const user = await db.row<{ displayName: string }>(
    sql`UPDATE users SET role = 'moderator' WHERE id = ${id} RETURNING display_name`,
  );
  return user?.displayName;
}
