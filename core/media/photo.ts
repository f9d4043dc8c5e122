import { answer, endpoint } from '../api/endpoint';
import { UUID, text, type StringSchema } from '../validation';

/** Photos are brought down to this long edge, on the phone and again on the server. */
export const LONG_EDGE_PX = 1600;

/** Takes a multipart form whose field `file` is the photo. */
export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/media',
  access: 'user',
  creates: true,
  output: answer<{ url: string }>(),
});

export function photoIdOf(url: string): string | undefined {
  const id = /\/media\/([^/.]+)(\.thumb)?\.jpg$/.exec(url)?.[1];
  return id && UUID.test(id) ? id.toLowerCase() : undefined;
}

/** A field that holds a URL which the upload answered with. The server checks whose it is. */
export const photo = (): StringSchema => text(500);
