/** The public face of an account, for the features that show who wrote something. */
import type { Person } from '../../core/accounts/user';
import { optionalPhotoUrl } from '../../core/media/urls';
import { sql, type Sql } from '../db/db';

export interface PersonRow {
  id: string;
  displayName: string;
  avatarId: string | null;
}

/** A column that holds a `PersonRow`, or null where `userId` is null. */
export const personColumn = (userId: Sql): Sql => sql`(
  SELECT json_build_object('id', person.id, 'displayName', person.display_name, 'avatarId', person.avatar_id)
  FROM users person WHERE person.id = ${userId})`;

export const toPerson = (publicUrl: string, { id, displayName, avatarId }: PersonRow): Person => ({
  id,
  displayName,
  avatarUrl: optionalPhotoUrl(publicUrl, avatarId),
});
