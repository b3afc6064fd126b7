import type { CreatorProfile } from '@reach/contracts/discovery';
import type { ServerContext } from '../../context';
import { getSchedule } from '../availability/schedules';
import { listOpenSlots } from '../availability/slots';
import { toCreatorSummary } from '../creators/creator-summary';
import { getPublicCreator, type PublicCreatorRow } from '../creators/public-creator';

const NEXT_SLOT_COUNT = 3;

async function listSlots(context: ServerContext, creator: PublicCreatorRow, maxCount?: number): Promise<string[]> {
  if (!creator.callEnabled) return [];
  const now = context.clock.getNow();
  return listOpenSlots(await getSchedule(context.database, creator.creatorId, now), now, maxCount);
}

export async function getCreatorProfile(
  context: ServerContext,
  handle: string,
  baseUrl: string,
): Promise<CreatorProfile> {
  const creator = await getPublicCreator(context, handle);
  const nextSlots = await listSlots(context, creator, NEXT_SLOT_COUNT);
  return Object.assign(toCreatorSummary(creator, baseUrl), { isInboxFull: creator.isInboxFull, nextSlots });
}

export async function listCreatorSlots(context: ServerContext, handle: string): Promise<{ slots: string[] }> {
  return { slots: await listSlots(context, await getPublicCreator(context, handle)) };
}
