/** Turns an upload into the two JPEGs that are served: upright, small enough, with no metadata. */
import sharp from 'sharp';
import { LONG_EDGE_PX } from '../../core/media/photo';
import { boundedQueue } from '../boundedQueue';
import { Problem } from '../http/problem';

export const PHOTO_LIMITS = { megabytes: 15, megapixels: 52 };
const THUMBNAIL_EDGE_PX = 640;

sharp.cache(false);
sharp.concurrency(1);
// No other decoder, such as SVG's, ever sees what people upload: formats are told by these first bytes.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const inTurn = boundedQueue({ atOnce: 1, waiting: 32 });

export const tooLarge = (): Problem => new Problem('photo_too_large', { values: PHOTO_LIMITS });

const toJpeg = (bytes: Buffer, edge: number): Promise<Buffer> =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();

export async function processPhoto(upload: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  if (!SIGNATURES.test(upload.toString('hex', 0, 12))) throw new Problem('not_a_photo');
  return inTurn(async () => {
    try {
      const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
      if (width * height > PHOTO_LIMITS.megapixels * 1e6) throw tooLarge();
      const full = await toJpeg(upload, LONG_EDGE_PX);
      return { full, thumbnail: await toJpeg(full, THUMBNAIL_EDGE_PX) };
    } catch (error) {
      throw error instanceof Problem ? error : new Problem('not_a_photo');
    }
  });
}
