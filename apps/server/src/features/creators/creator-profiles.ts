import { maskContactDetails } from '@reach/contact-masking';
import {
  NO_PROFILE_MESSAGE,
  type CreatorProfileChanges,
  type NewCreatorProfile,
  type OwnCreatorProfile,
} from '@reach/contracts/creators';
import { ApiError, createFieldError } from '@reach/contracts/errors';
import { CURRENCY } from '@reach/contracts/money';
import type { User } from '@reach/contracts/users';
import { eq, getTableColumns } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../infrastructure/database/database';
import { creatorProfiles, type CreatorProfileRow } from '../../infrastructure/database/schema/creators';
import { users } from '../../infrastructure/database/schema/users';
import { lockUser } from '../users/users';
import { creatorSummaryColumns, toCreatorSummary } from './creator-summary';
import { claimHandle } from './handles';
import { encryptPayoutDetails, getPayoutLastDigits } from './payout-details';
import { normalizeSearchText } from './search-text';

const NO_VERIFICATION = { verifiedAt: null, verificationRequestedAt: null, verificationUrl: null };

function assertGstDetails(profile: { gstRegistered: boolean; gstNumber?: string | null }): void {
  if (profile.gstRegistered && !profile.gstNumber) throw createFieldError('gstNumber', 'Enter your ABN');
}

export async function getOwnCreatorProfile(
  context: ServerContext,
  creatorId: string,
  baseUrl: string,
): Promise<OwnCreatorProfile> {
  const [row] = await context.database
    .select({ ...getTableColumns(creatorProfiles), ...creatorSummaryColumns })
    .from(creatorProfiles)
    .innerJoin(users, eq(users.id, creatorProfiles.userId))
    .where(eq(creatorProfiles.userId, creatorId));
  if (!row) throw new ApiError('not_found', NO_PROFILE_MESSAGE);
  return {
    ...toCreatorSummary(row, baseUrl),
    dmActiveLimit: row.dmActiveLimit,
    timeZone: row.timeZone,
    gstRegistered: row.gstRegistered,
    gstNumber: row.gstNumber,
    sellerLegalName: row.sellerLegalName,
    payoutLastDigits: row.payoutRef && getPayoutLastDigits(context.keys, row.payoutRef),
    isVerificationPending: row.verificationRequestedAt !== null,
    verificationUrl: row.verificationUrl,
  };
}

export async function createCreatorProfile(
  context: ServerContext,
  user: User,
  profile: NewCreatorProfile,
): Promise<void> {
  assertGstDetails(profile);
  const { payout, ...fields } = profile;
  await runTransaction(context.database, async (transaction) => {
    await claimHandle(transaction, profile.handle, user.id);
    const { rowCount } = await transaction
      .insert(creatorProfiles)
      .values({
        ...fields,
        userId: user.id,
        searchName: normalizeSearchText(user.displayName),
        bio: maskContactDetails(profile.bio),
        currency: CURRENCY,
        payoutRef: encryptPayoutDetails(context.keys, payout),
      })
      .onConflictDoNothing();
    if (rowCount === 0) throw new ApiError('conflict', 'You already have a creator profile');
  });
}

/** Writes `columns` without applying any rule. */
export async function setCreatorProfileColumns(
  executor: Executor,
  creatorId: string,
  columns: Partial<CreatorProfileRow>,
): Promise<void> {
  await executor.update(creatorProfiles).set(columns).where(eq(creatorProfiles.userId, creatorId));
}

export async function updateCreatorProfile(
  context: ServerContext,
  creatorId: string,
  changes: CreatorProfileChanges,
): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    const { deletedAt } = await lockUser(transaction, creatorId);
    if (deletedAt) throw new ApiError('unauthenticated', 'Sign in to continue');
    const [profile] = await transaction
      .select()
      .from(creatorProfiles)
      .where(eq(creatorProfiles.userId, creatorId))
      .for('update');
    if (!profile) throw new ApiError('not_found', NO_PROFILE_MESSAGE);
    assertGstDetails({ ...profile, ...changes });

    const { handle = profile.handle, bio = profile.bio } = changes;
    const isHandleChanged = handle !== profile.handle;
    if (isHandleChanged) await claimHandle(transaction, handle, creatorId);
    await setCreatorProfileColumns(transaction, creatorId, {
      ...changes,
      bio: maskContactDetails(bio),
      ...(isHandleChanged && NO_VERIFICATION),
    });
  });
}

/** Updates the search index and clears the verified badge. Does nothing for a user without a Creator profile. */
export async function applyDisplayNameChange(executor: Executor, userId: string, displayName: string): Promise<void> {
  await setCreatorProfileColumns(executor, userId, {
    searchName: normalizeSearchText(displayName),
    ...NO_VERIFICATION,
  });
}
