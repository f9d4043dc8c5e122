/** Getting one photo from the phone to the server. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { headersFor, refusal, unreachable, type Connection } from '../../core/api/client';
import { LONG_EDGE_PX, uploadPhoto } from '../../core/media/photo';

const UPLOAD_TIMEOUT_MS = 90_000;

/** An upright JPEG of at most 1600 px, whatever the phone's own format is. It is never enlarged. */
export async function shrink(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  const image =
    Math.max(width, height) > LONG_EDGE_PX
      ? await context
          .resize(width > height ? { width: LONG_EDGE_PX } : { height: LONG_EDGE_PX })
          .renderAsync()
      : original;
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  new Set([context, original, image]).forEach((held) => held.release());
  return saved.uri;
}

/** XMLHttpRequest, because fetch tells nothing of an upload's progress. Resolves to the photo's URL. */
export const upload = (
  connection: Connection,
  part: Blob,
  onProgress: (share: number) => void,
): Promise<string> =>
  new Promise((resolve, reject) => {
    const body = new FormData();
    body.append('file', part);
    const xhr = new XMLHttpRequest();
    xhr.open(uploadPhoto.method, connection.apiUrl + uploadPhoto.path);
    Object.entries(headersFor(connection)).forEach(([name, value]) =>
      xhr.setRequestHeader(name, value),
    );
    xhr.responseType = 'json';
    xhr.timeout = UPLOAD_TIMEOUT_MS;
    xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    xhr.onloadend = () => {
      if (xhr.response?.url) resolve(xhr.response.url);
      else reject(xhr.response?.error ? refusal(xhr.response) : unreachable(connection.locale));
    };
    xhr.send(body);
  });
