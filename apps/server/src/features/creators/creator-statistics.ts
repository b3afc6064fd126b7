import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import { replies } from '../../infrastructure/database/schema/replies';
import { requests } from '../../infrastructure/database/schema/requests';
import { setCreatorProfileColumns } from './creator-profiles';

const MIN_SAMPLE_SIZE = 5;
const MAX_SAMPLE_SIZE = 200;

/** Recomputes a Creator's statistics from their latest closed requests. A decline is a response; an expiry is not. */
export async function refreshCreatorStatistics(
  context: ServerContext,
  { creatorId }: { creatorId: string },
): Promise<void> {
  const sample = context.database
    .select({
      id: requests.id,
      type: requests.type,
      createdAt: requests.createdAt,
      refundReason: requests.refundReason,
    })
    .from(requests)
    .where(and(eq(requests.creatorId, creatorId), notInArray(requests.status, ['pending', 'scheduled'])))
    .orderBy(desc(requests.createdAt))
    .limit(MAX_SAMPLE_SIZE)
    .as('sample');
  const replyMinutes = sql`ceil(extract(epoch from ${replies.createdAt} - ${sample.createdAt}) / 60)::int`;

  const { dmCount, expiredDmCount, deliveredCount, medianReplyMinutes } = getOnlyRow(
    await context.database
      .select({
        dmCount: sql<number>`count(*) filter (where ${sample.type} = 'dm')::int`,
        expiredDmCount: sql<number>`count(*) filter (where ${sample.refundReason} = 'expired')::int`,
        deliveredCount: sql<number>`count(*) filter (where ${sample.refundReason} is null)::int`,
        medianReplyMinutes: sql<number | null>`percentile_disc(0.5) within group (order by ${replyMinutes})`,
      })
      .from(sample)
      .leftJoin(replies, eq(replies.requestId, sample.id)),
  );

  const hasEnoughDms = dmCount >= MIN_SAMPLE_SIZE;
  await setCreatorProfileColumns(context.database, creatorId, {
    responseRatePercent: hasEnoughDms ? Math.round((100 * (dmCount - expiredDmCount)) / dmCount) : null,
    typicalReplyMinutes: hasEnoughDms ? medianReplyMinutes : null,
    popularity: deliveredCount,
  });
}
