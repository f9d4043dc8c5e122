import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from '../ports';

/** Keeps photos under a folder, spread over subfolders by the start of their name. */
export function diskStore(folder: string): MediaStore {
  const pathOf = (name: string): string => join(folder, name.slice(0, 2), name);
  return {
    async put(name, bytes) {
      const path = pathOf(name);
      await mkdir(dirname(path), { recursive: true });
      // Nobody is given its name until this resolves, so half a file is never read.
      await writeFile(path, bytes, { flush: true });
    },
    async open(name) {
      const file = await open(pathOf(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
      });
      return file ? { size: (await file.stat()).size, stream: file.createReadStream() } : undefined;
    },
    remove: (name) => rm(pathOf(name), { force: true }),
  };
}
