import { answer, endpoint, paged, type Page } from '../api/endpoint';
import { choice, object, text, timestamp } from '../validation';

/** In the language of the request. */
export interface Notice {
  id: string;
  kind: string;
  title: string;
  body: string;
  /** The screen that it opens. */
  path: string;
  /** For a wave alert: where and when the waves are. */
  surf?: { beachId: string; at: string };
  read: boolean;
  createdAt: string;
}

export const listNotices = endpoint({
  method: 'GET',
  path: '/me/inbox',
  access: 'self',
  input: paged,
  output: answer<Page<Notice>>(),
});

export const countUnread = endpoint({
  method: 'GET',
  path: '/me/inbox/unread',
  access: 'self',
  output: answer<{ count: number }>(),
});

/** Marks the notices up to a time, so that one which has just come stays unread. */
export const markRead = endpoint({
  method: 'POST',
  path: '/me/inbox/read',
  access: 'self',
  input: object({ until: timestamp().required() }),
});

export const registerDevice = endpoint({
  method: 'POST',
  path: '/devices',
  access: 'self',
  input: object({ token: text(512).required(), platform: choice(['ios', 'android']).required() }),
});
