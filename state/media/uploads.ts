/**
 * The photos being added to one form. The form holds each by a key: the URL of one that is stored
 * already, or a name for one that was just picked. Uploads start at once, one after another.
 */
import { useRef, useState } from 'react';
import { ApiError } from '../../core/api/client';
import { isolate } from '../../core/text';
import { useSendSignedIn } from '../api/send';
import { useDevice } from '../deviceContext';
import { useT } from '../preferences';
import { shrink, upload } from './upload';

export interface Picked {
  uri: string;
  name: string;
}

export interface Upload extends Picked {
  /** From 0 to 1 while it is on its way. */
  progress?: number;
  /** Names the photo, and says what went wrong. */
  failure?: string;
}

export interface Uploads {
  byKey: Record<string, Upload>;
  add(picked: Picked): string;
  retry(key: string): void;
  /** Waits for the photo, and tries it again if it has failed. Those that went up are left alone. */
  urlOf<Key extends string | null | undefined>(key: Key): Promise<string | Key>;
}

export function useUploads(): Uploads {
  const t = useT();
  const send = useSendSignedIn();
  const { uploadPart } = useDevice();
  const [byKey, setByKey] = useState<Uploads['byKey']>({});
  const attempts = useRef(new Map<string, { picked: Picked; url?: Promise<string> }>());
  const queue = useRef<Promise<unknown>>(Promise.resolve());

  function start(key: string, picked: Picked): Promise<string> {
    const show = (state: Partial<Upload>): void =>
      setByKey((all) => ({ ...all, [key]: { ...picked, ...state } }));
    show({ progress: 0 });
    const url = queue.current.then(async () => {
      try {
        const part = await uploadPart(await shrink(picked.uri));
        const stored = await send((connection) =>
          upload(connection, part, (progress) => show({ progress })),
        );
        show({});
        return stored;
      } catch (error) {
        const cause =
          error instanceof ApiError
            ? error
            : new ApiError('not_a_photo', t('problems.not_a_photo'));
        const failure = t('media.failed', { name: isolate(picked.name), why: cause.message });
        attempts.current.set(key, { picked });
        show({ failure });
        throw new ApiError(cause.code, failure);
      }
    });
    attempts.current.set(key, { picked, url });
    queue.current = url.catch(() => {});
    return url;
  }

  function urlOf<Key extends string | null | undefined>(key: Key): Promise<string | Key> {
    const attempt = key ? attempts.current.get(key) : undefined;
    return key && attempt ? (attempt.url ?? start(key, attempt.picked)) : Promise.resolve(key);
  }

  return {
    byKey,
    urlOf,
    retry: (key) => void urlOf(key),
    add(picked) {
      const key = `picked-${attempts.current.size}`;
      void start(key, picked);
      return key;
    },
  };
}
