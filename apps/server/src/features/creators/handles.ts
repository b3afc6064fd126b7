import { createFieldError } from '@reach/contracts/errors';
import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../infrastructure/database/database';
import { definePreparedQuery } from '../../infrastructure/database/prepared-query';
import { handles } from '../../infrastructure/database/schema/creators';

const getHandleQuery = definePreparedQuery((executor) =>
  executor
    .select({ creatorId: handles.creatorId })
    .from(handles)
    .where(eq(handles.handle, sql.placeholder('handle'))),
);

/** Returns the id of the Creator who has or once had `handle`. */
export async function findHandleOwnerId(executor: Executor, handle: string): Promise<string | undefined> {
  const [row] = await getHandleQuery(executor).execute({ handle });
  return row?.creatorId;
}

export async function isHandleAvailable(executor: Executor, handle: string, creatorId: string): Promise<boolean> {
  const ownerId = await findHandleOwnerId(executor, handle);
  return ownerId === undefined || ownerId === creatorId;
}

export async function claimHandle(transaction: Transaction, handle: string, creatorId: string): Promise<void> {
  await transaction.insert(handles).values({ handle, creatorId }).onConflictDoNothing();
  if (!(await isHandleAvailable(transaction, handle, creatorId))) {
    throw createFieldError('handle', 'That handle is taken', 'handle_taken');
  }
}
