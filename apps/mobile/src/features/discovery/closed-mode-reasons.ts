import type { CreatorProfile } from '@reach/contracts/discovery';
import { INBOX_FULL_MESSAGE } from '@reach/contracts/requests';

/** Returns why `creator` accepts no new DM, or undefined if they do. */
export function getDmClosedReason(creator: CreatorProfile): string | undefined {
  if (!creator.dmEnabled) return `${creator.displayName} isn't taking DMs right now.`;
  return creator.isInboxFull ? INBOX_FULL_MESSAGE : undefined;
}

/** Returns why `creator` accepts no new booking, or undefined if they do. `slots` is undefined until it is loaded. */
export function getCallClosedReason(creator: CreatorProfile, slots: string[] | undefined): string | undefined {
  if (!creator.callEnabled) return `${creator.displayName} isn't taking calls right now.`;
  return slots?.length === 0 ? 'No call times are open in the next 30 days.' : undefined;
}

/** Returns the text that explains each disabled button of a profile, or undefined if both are enabled. */
export function describeClosedModes(creator: CreatorProfile, slots: string[] | undefined): string | undefined {
  if (!creator.dmEnabled && !creator.callEnabled) return `${creator.displayName} isn't taking DMs or calls right now.`;
  const dmReason = getDmClosedReason(creator);
  const callReason = getCallClosedReason(creator, slots);
  if (dmReason === undefined || callReason === undefined) return dmReason ?? callReason;
  return `${callReason}\n${dmReason === INBOX_FULL_MESSAGE ? `${dmReason}.` : dmReason}`;
}
