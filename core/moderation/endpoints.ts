import type { Person } from '../accounts/user';
import { answer, endpoint, paged, type Page } from '../api/endpoint';
import { choice, id, object, text } from '../validation';
import { TARGET_TYPES, type Case } from './flags';

const target = object({ targetType: choice(TARGET_TYPES).required(), targetId: id().required() });

/** Flagging the same thing again changes nothing, and answers with the first flag. */
export const createFlag = endpoint({
  method: 'POST',
  path: '/flags',
  access: 'user',
  creates: true,
  input: target.shape({ reason: text(300).required() }),
  output: answer<{ id: string; state: 'open' | 'resolved' }>(),
});

/** What has open flags: the automatically hidden first, then the longest waiting. */
export const listQueue = endpoint({
  method: 'GET',
  path: '/moderation/queue',
  access: 'moderator',
  input: paged,
  output: answer<Page<Case>>(),
});

export const listHidden = endpoint({
  method: 'GET',
  path: '/moderation/hidden',
  access: 'moderator',
  input: paged,
  output: answer<Page<Case>>(),
});

/** Hides it, and closes its flags. */
export const hideItem = endpoint({
  method: 'POST',
  path: '/moderation/hide',
  access: 'moderator',
  input: target,
});

/** Closes its flags, and lifts the hiding that they caused. */
export const dismissFlags = endpoint({
  method: 'POST',
  path: '/moderation/dismiss',
  access: 'moderator',
  input: target,
});

/** Undoes a hide. */
export const restoreItem = endpoint({
  method: 'POST',
  path: '/moderation/restore',
  access: 'moderator',
  input: target,
});

export const listSuspended = endpoint({
  method: 'GET',
  path: '/moderation/suspensions',
  access: 'moderator',
  input: paged,
  output: answer<Page<Person>>(),
});

export const suspend = endpoint({
  method: 'PUT',
  path: '/moderation/suspensions/:userId',
  access: 'moderator',
});

export const liftSuspension = endpoint({
  method: 'DELETE',
  path: '/moderation/suspensions/:userId',
  access: 'moderator',
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/me/blocks',
  access: 'self',
  output: answer<Page<Person>>(),
});

export const block = endpoint({ method: 'PUT', path: '/me/blocks/:userId', access: 'self' });

export const unblock = endpoint({ method: 'DELETE', path: '/me/blocks/:userId', access: 'self' });
