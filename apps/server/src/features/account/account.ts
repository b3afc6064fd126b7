import { ApiError } from '@reach/contracts/errors';
import type { Role, User } from '@reach/contracts/users';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { Session } from '../../infrastructure/http/add-route';
import { applyDisplayNameChange } from '../creators/creator-profiles';
import { createUser, lockUser, updateUser } from '../users/users';

export async function completeSignUp(
  context: ServerContext,
  session: Session,
  { role, displayName }: { role: Role; displayName: string },
): Promise<User> {
  const createdAt = context.clock.getNow();
  const id = await createUser(context.database, { authSubject: session.subject, role, displayName, createdAt });
  return { id, role, displayName, email: session.email };
}

export async function changeDisplayName(context: ServerContext, user: User, displayName: string): Promise<User> {
  if (displayName === user.displayName) return user;
  await runTransaction(context.database, async (transaction) => {
    const { deletedAt } = await lockUser(transaction, user.id);
    if (deletedAt) throw new ApiError('unauthenticated', 'Sign in to continue');
    await updateUser(transaction, user.id, { displayName });
    await applyDisplayNameChange(transaction, user.id, displayName);
  });
  return { ...user, displayName };
}
