/** What each part of the sample data is made with. It goes in through the API, as people's does. */
import type { Login } from '../../core/accounts/user';
import { headersFor, request } from '../../core/api/client';
import type { ArgsOf, Endpoint, OutputOf } from '../../core/api/endpoint';
import type { Beach } from '../../core/forecast/types';
import type { Db } from '../../server/db/db';
import { BEACHES } from '../../server/forecast/beaches';
import type { MovableClock } from '../server/clock';

export interface Actor extends Login {
  call<E extends Endpoint>(endpoint: E, args: ArgsOf<E>): Promise<OutputOf<E>>;
  /** Resolves to the photo's URL. */
  upload(image: Buffer): Promise<string>;
}

export interface Stage {
  apiUrl: string;
  db: Db;
  /** May be moved back, to make things of some age. It is put right after each part. */
  clock: MovableClock;
}

export interface Cast {
  /** The two test surfers first, then others who have no login. All have a WhatsApp number. */
  surfers: Actor[];
  /** The test business first, then other business accounts. */
  owners: Actor[];
  moderator: Actor;
}

export function actAs(apiUrl: string, login: Login): Actor {
  const connection = { apiUrl, locale: 'he', token: login.token } as const;
  return {
    ...login,
    call: (endpoint, args) => request(connection, endpoint, args),
    async upload(image) {
      const body = new FormData();
      body.set('file', new Blob([new Uint8Array(image)]), 'photo');
      const response = await fetch(`${apiUrl}/media`, {
        method: 'POST',
        headers: headersFor(connection),
        body,
      });
      if (!response.ok) throw new Error(`An upload was refused: ${await response.text()}`);
      return ((await response.json()) as { url: string }).url;
    },
  };
}

export function beachBySlug(slug: string): Beach {
  const beach = BEACHES.find((each) => each.slug === slug);
  if (!beach) throw new Error(`There is no beach named ${slug}.`);
  return beach;
}

/** Goes round the list, however large the index. */
export const nth = <T>(list: readonly T[], index: number): T => list[index % list.length] as T;
