import { writeFile } from 'node:fs/promises';
import type { Role, User } from '@reach/contracts/users';
import { completeSignUp } from '../../src/features/account/account';
import { createSession, createSessionFinder } from '../../src/features/auth/sessions';
import { replaceAvailability } from '../../src/features/availability/schedules';
import { uploadAvatar } from '../../src/features/avatars/upload-avatar';
import { createCreatorProfile, setCreatorProfileColumns } from '../../src/features/creators/creator-profiles';
import type { DevContext } from '../dev-context';
import { DEMO_EMAILS } from '../dev-settings';
import { saveTestCard } from '../fakes/save-test-card';
import { MAIN_CREATOR_HANDLE, type DemoCreator } from './demo-creators';
import { MAIN_SEEKER_NAME } from './demo-requests';
import { renderPortrait } from './portraits';

export type DemoSeeker = User & { paymentMethodId: string };

const WEEKLY_RANGES = [
  { weekday: 2, startMinute: 18 * 60, endMinute: 20 * 60 },
  { weekday: 4, startMinute: 7.5 * 60, endMinute: 9 * 60 },
  { weekday: 5, startMinute: 17 * 60, endMinute: 18 * 60 },
  { weekday: 6, startMinute: 10 * 60, endMinute: 12 * 60 },
];

async function createAccount(
  context: DevContext,
  email: string,
  user: { role: Role; displayName: string },
): Promise<User> {
  const { token } = await createSession(context, email);
  const session = await createSessionFinder(context)(token);
  if (!session) throw new Error(`Demo session was not found: email=${email}`);
  return completeSignUp(context, session, user);
}

export async function createDemoSeeker(context: DevContext, displayName: string): Promise<DemoSeeker> {
  const email = displayName === MAIN_SEEKER_NAME ? DEMO_EMAILS.seeker : `${displayName}@demo.example.com`;
  const user = await createAccount(context, email, { role: 'seeker', displayName });
  const card = await saveTestCard(context, user.id, 'approve');
  return { ...user, paymentMethodId: card.id };
}

export async function createDemoCreator(context: DevContext, creator: DemoCreator): Promise<User> {
  const { handle, displayName, category, bio, dmFee, callFee } = creator;
  const isMainCreator = handle === MAIN_CREATOR_HANDLE;
  const email = isMainCreator ? DEMO_EMAILS.creator : `${handle}@demo.example.com`;
  const user = await createAccount(context, email, { role: 'creator', displayName });

  await createCreatorProfile(context, user, {
    handle,
    category,
    bio,
    timeZone: 'Australia/Sydney',
    gstRegistered: isMainCreator,
    ...(isMainCreator && { gstNumber: '51824753556', sellerLegalName: 'Example Coaching Pty Ltd' }),
    payout: { accountName: displayName, bsb: '062000', accountNumber: '12345678' },
  });
  await setCreatorProfileColumns(context.database, user.id, {
    dmFee,
    callFee,
    dmEnabled: dmFee !== undefined,
    callEnabled: callFee !== undefined,
    verifiedAt: creator.isVerified ? context.clock.getNow() : null,
  });
  await replaceAvailability(context.database, user.id, { ranges: WEEKLY_RANGES, excludedDates: [] });
  await uploadAvatar(context, user.id, async (filePath) => writeFile(filePath, await renderPortrait(creator.portrait)));
  return user;
}
