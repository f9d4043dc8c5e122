import type { Request } from 'express';
import type { Access } from '../../core/api/endpoint';
import { findCaller, type Caller } from '../accounts/sessions';
import type { Db } from '../db/db';
import { Problem } from './problem';

/** Finds who is calling and refuses those who may not. Where anyone may, a stale token is a guest. */
export async function admit(
  db: Db,
  request: Request,
  access: Access,
  now: Date,
): Promise<Caller | undefined> {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token ? await findCaller(db, token, now) : undefined;
  if (access === 'anyone') return user;
  if (!user) throw new Problem('sign_in_needed');
  if (access !== 'self' && user.suspended) throw new Problem('suspended');
  if (access === 'business' && user.accountType !== 'business') throw new Problem('forbidden');
  if (access === 'moderator' && user.role !== 'moderator') throw new Problem('forbidden');
  return user;
}
