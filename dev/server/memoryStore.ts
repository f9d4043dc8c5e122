import { Readable } from 'node:stream';
import type { MediaStore } from '../../server/ports';

/** Keeps photos in the map that it is given. */
export const memoryStore = (files: Map<string, Buffer>): MediaStore => ({
  put: async (name, bytes) => void files.set(name, bytes),
  remove: async (name) => void files.delete(name),
  async open(name) {
    const bytes = files.get(name);
    return bytes && { size: bytes.length, stream: Readable.from(bytes) };
  },
});
