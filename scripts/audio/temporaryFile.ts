import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `callback` with an unused path ending in `fileName`, and deletes the file afterwards. */
export async function withTemporaryFile<Result>(
  fileName: string,
  callback: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'doble-play-audio-'));
  try {
    return await callback(path.join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true });
  }
}
