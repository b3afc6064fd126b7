import path from 'node:path';
import { addDuration, DAY_MS } from '@reach/contracts/durations';
import { and, isNull, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { BATCH_SIZE, isInBatch } from '../../infrastructure/database/batches';
import type { Database } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { replies } from '../../infrastructure/database/schema/replies';

/** An upload writes its file before its row, so a recent file without a row can still get one. */
const MIN_ORPHAN_AGE_MS = DAY_MS;

async function findOrphanKeys(database: Database, keys: string[]): Promise<string[]> {
  const replyRows = await database
    .select({ videoKey: replies.videoKey, posterKey: replies.posterKey })
    .from(replies)
    .where(and(isNull(replies.removedAt), or(isInBatch(replies.videoKey, keys), isInBatch(replies.posterKey, keys))));
  // An avatar's key names the directory that holds its sizes.
  const profileRows = await database
    .select({ avatarKey: creatorProfiles.avatarKey })
    .from(creatorProfiles)
    .where(isInBatch(creatorProfiles.avatarKey, keys.map(path.posix.dirname)));

  const replyKeys = new Set(replyRows.flatMap((row) => [row.videoKey, row.posterKey]));
  const avatarKeys = new Set(profileRows.map((row) => row.avatarKey));
  return keys.filter((key) => !replyKeys.has(key) && !avatarKeys.has(path.posix.dirname(key)));
}

async function* iterateOldKeyBatches({ mediaStore }: ServerContext): AsyncGenerator<string[]> {
  // A file's modification time is system time, not business time.
  const modificationCutoff = addDuration(new Date(), -MIN_ORPHAN_AGE_MS);
  let keys: string[] = [];
  for await (const { key, modifiedAt } of mediaStore.listObjects()) {
    if (modifiedAt < modificationCutoff) keys.push(key);
    if (keys.length < BATCH_SIZE) continue;
    yield keys;
    keys = [];
  }
  yield keys;
}

/**
 * Deletes every file over 24 hours old that is neither a current reply nor a current avatar, and returns how many.
 * That covers partial uploads, files left by a crash, and cached PDFs and banners, which are rendered again on demand.
 */
export async function deleteOrphanFiles(context: ServerContext): Promise<number> {
  let fileCount = 0;
  for await (const keys of iterateOldKeyBatches(context)) {
    for (const key of await findOrphanKeys(context.database, keys)) {
      await context.mediaStore.deleteObject(key);
      fileCount += 1;
    }
  }
  return fileCount;
}
