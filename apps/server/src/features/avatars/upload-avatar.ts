import { randomUUID } from 'node:crypto';
import { AVATAR_SIZES, LARGEST_AVATAR_SIZE } from '@reach/contracts/avatars';
import { NO_PROFILE_MESSAGE } from '@reach/contracts/creators';
import type { SignedUrl } from '@reach/contracts/endpoint';
import { ApiError } from '@reach/contracts/errors';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../infrastructure/database/database';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { users } from '../../infrastructure/database/schema/users';
import { createSignedUrl } from '../../infrastructure/http/signed-url';
import { getAvatarFileKey, getAvatarKey } from '../../infrastructure/media/media-keys';
import { encodeJpeg, receiveImage } from '../../infrastructure/media/images';
import { UPLOAD_URL_LIFETIME_MS, type BodyWriter } from '../../infrastructure/media/upload-route';
import { setCreatorProfileColumns } from '../creators/creator-profiles';
import { isActiveUser, lockUser } from '../users/users';

/** Throws `not_found` if the Creator has no profile, or was suspended or deleted. */
async function getCurrentAvatarKey(executor: Executor, creatorId: string): Promise<string | null> {
  const [profile] = await executor
    .select({ avatarKey: creatorProfiles.avatarKey })
    .from(creatorProfiles)
    .innerJoin(users, eq(users.id, creatorProfiles.userId))
    .where(and(eq(creatorProfiles.userId, creatorId), isActiveUser));
  if (!profile) throw new ApiError('not_found', NO_PROFILE_MESSAGE);
  return profile.avatarKey;
}

export async function createAvatarUploadUrl(
  context: ServerContext,
  creatorId: string,
  baseUrl: string,
): Promise<SignedUrl> {
  await getCurrentAvatarKey(context.database, creatorId);
  const path = `/media/creators/${creatorId}/avatar-upload`;
  return createSignedUrl(context, { baseUrl, path, lifetimeMs: UPLOAD_URL_LIFETIME_MS });
}

/** Returns the previous key. The user's lock orders this with another upload and with account deletion. */
function replaceAvatarKey(context: ServerContext, creatorId: string, avatarKey: string): Promise<string | null> {
  return runTransaction(context.database, async (transaction) => {
    await lockUser(transaction, creatorId);
    const previousKey = await getCurrentAvatarKey(transaction, creatorId);
    await setCreatorProfileColumns(transaction, creatorId, { avatarKey });
    return previousKey;
  });
}

/** Stores the photo as a square at each of `AVATAR_SIZES` under a new key, and deletes the previous avatar. */
export async function uploadAvatar(context: ServerContext, creatorId: string, writeBody: BodyWriter): Promise<void> {
  const { mediaStore } = context;
  const image = await receiveImage(mediaStore, writeBody, { width: LARGEST_AVATAR_SIZE, height: LARGEST_AVATAR_SIZE });
  const avatarKey = getAvatarKey(randomUUID());
  for (const size of AVATAR_SIZES) {
    await mediaStore.writeObject(getAvatarFileKey(avatarKey, size), await encodeJpeg(image.clone().resize(size)));
  }

  try {
    const previousKey = await replaceAvatarKey(context, creatorId, avatarKey);
    if (previousKey) await mediaStore.deleteObject(previousKey);
  } catch (error) {
    // After any other error the commit may have happened, so the files stay.
    if (error instanceof ApiError) await mediaStore.deleteObject(avatarKey);
    throw error;
  }
}
