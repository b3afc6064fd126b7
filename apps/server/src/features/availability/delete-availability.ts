import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/database';
import { availabilities } from '../../infrastructure/database/schema/availability';

export async function deleteAvailability(executor: Executor, creatorId: string): Promise<void> {
  await executor.delete(availabilities).where(eq(availabilities.creatorId, creatorId));
}
