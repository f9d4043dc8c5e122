import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { invalidField } from '../http/problem';
import { PHOTO_LIMITS, tooLarge } from './process';

const MAX_BYTES = PHOTO_LIMITS.megabytes * 2 ** 20;
const readForm = promisify(
  multer({ limits: { fileSize: MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 } }).single('file'),
);

/** The bytes of the form's `file` field. */
export async function receiveFile(request: Request, response: Response): Promise<Buffer> {
  await readForm(request, response).catch((error: unknown) => {
    const oversize = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw oversize ? tooLarge() : invalidField('file', 'form.invalid');
  });
  if (!request.file) throw invalidField('file', 'form.required');
  return request.file.buffer;
}
