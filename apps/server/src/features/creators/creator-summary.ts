import type { CreatorSummary } from '@reach/contracts/creators';
import type { InferColumnsDataTypes } from 'drizzle-orm';
import { creatorProfiles } from '../../infrastructure/database/schema/creators';
import { users } from '../../infrastructure/database/schema/users';
import { getAvatarUrl, getProfileUrl } from '../users/public-urls';

/** Select these from `creatorProfiles` joined to `users`. */
export const creatorSummaryColumns = {
  creatorId: creatorProfiles.userId,
  handle: creatorProfiles.handle,
  displayName: users.displayName,
  category: creatorProfiles.category,
  bio: creatorProfiles.bio,
  avatarKey: creatorProfiles.avatarKey,
  verifiedAt: creatorProfiles.verifiedAt,
  dmEnabled: creatorProfiles.dmEnabled,
  callEnabled: creatorProfiles.callEnabled,
  dmFee: creatorProfiles.dmFee,
  callFee: creatorProfiles.callFee,
  currency: creatorProfiles.currency,
  responseRatePercent: creatorProfiles.responseRatePercent,
  typicalReplyMinutes: creatorProfiles.typicalReplyMinutes,
};
export type CreatorSummaryRow = InferColumnsDataTypes<typeof creatorSummaryColumns>;

export function toCreatorSummary(row: CreatorSummaryRow, baseUrl: string): CreatorSummary {
  return {
    handle: row.handle,
    displayName: row.displayName,
    category: row.category,
    bio: row.bio,
    avatarUrl: getAvatarUrl(baseUrl, row.avatarKey),
    profileUrl: getProfileUrl(baseUrl, row.handle),
    isVerified: row.verifiedAt !== null,
    dmEnabled: row.dmEnabled,
    callEnabled: row.callEnabled,
    dmFee: row.dmFee,
    callFee: row.callFee,
    currency: row.currency,
    responseRatePercent: row.responseRatePercent,
    typicalReplyMinutes: row.typicalReplyMinutes,
  };
}
