/** The fields in a folder of model files. A file is decoded once, until it changes. */
import { readdir, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import pLimit from 'p-limit';
import { decodeFile, type GribField } from './eccodes';
import { isUseful } from './fields';

export type OnSkip = (file: string, reason: string) => void;

export function folderReader(folder: string, onSkip: OnSkip): () => Promise<GribField[]> {
  const decoders = pLimit(Math.max(2, availableParallelism() - 1));
  let decoded = new Map<string, GribField[]>();

  return async () => {
    const present = new Map<string, GribField[]>();
    const names = await readdir(folder, { recursive: true });
    await decoders.map(names.sort(), async (name) => {
      try {
        const path = resolve(folder, name);
        const file = await stat(path);
        if (!file.isFile()) return;
        const version = `${name} ${file.size} ${file.ctimeMs}`;
        const fields = decoded.get(version) ?? (await decodeFile(path)).filter(isUseful);
        if (fields.length === 0)
          throw new Error('holds no NOAA GFS-Wave or GFS field for this coast');
        present.set(version, fields);
      } catch (error) {
        onSkip(name, (error as Error).message);
      }
    });
    decoded = present;
    return [...present.values()].flat();
  };
}
