import { randomUUID } from 'node:crypto';
import { access, mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface StoredObject {
  key: string;
  modifiedAt: Date;
}

async function flushToDisk(filePath: string): Promise<void> {
  const fileHandle = await open(filePath, 'r');
  try {
    await fileHandle.sync();
  } finally {
    await fileHandle.close();
  }
}

/** Private objects on a disk volume. A key is a relative path that the server generated, never user input. */
export class MediaStore {
  readonly directory: string;

  constructor(directory: string) {
    this.directory = path.resolve(directory);
  }

  getPath(key: string): string {
    return path.join(this.directory, key);
  }

  async hasObject(key: string): Promise<boolean> {
    return access(this.getPath(key)).then(
      () => true,
      () => false,
    );
  }

  /** Gives `usePath` an unused path on the volume, and deletes whatever is there when it settles. */
  async withTemporaryPath<Result>(usePath: (temporaryPath: string) => Promise<Result>): Promise<Result> {
    const temporaryPath = this.getPath(`temporary/${randomUUID()}`);
    await mkdir(path.dirname(temporaryPath), { recursive: true });
    try {
      return await usePath(temporaryPath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  /** Stores the file that `writeContent` creates. The object appears whole and flushed to disk, or not at all. */
  async createObject<Result>(key: string, writeContent: (temporaryPath: string) => Promise<Result>): Promise<Result> {
    return this.withTemporaryPath(async (temporaryPath) => {
      const result = await writeContent(temporaryPath);
      const objectPath = this.getPath(key);
      await flushToDisk(temporaryPath);
      await mkdir(path.dirname(objectPath), { recursive: true });
      await rename(temporaryPath, objectPath);
      // Without this, a power failure can undo the rename after a row that names `key` was committed.
      await flushToDisk(path.dirname(objectPath));
      return result;
    });
  }

  async writeObject(key: string, content: Buffer): Promise<void> {
    await this.createObject(key, (temporaryPath) => writeFile(temporaryPath, content));
  }

  /** Deletes the object at `key`, or every object below it. A missing one is not an error. */
  async deleteObject(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true, recursive: true });
  }

  /** Yields every object below `prefix` in constant memory, skipping those deleted meanwhile. */
  async *listObjects(prefix = ''): AsyncGenerator<StoredObject> {
    const entries = await opendir(this.getPath(prefix)).catch(ignoreMissingFile);
    for await (const entry of entries ?? []) {
      const key = path.posix.join(prefix, entry.name);
      if (entry.isDirectory()) {
        yield* this.listObjects(key);
        continue;
      }
      const stats = await stat(this.getPath(key)).catch(ignoreMissingFile);
      if (stats) yield { key, modifiedAt: stats.mtime };
    }
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}
