import type { User } from '@reach/contracts/users';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

import type { SessionManager, SessionState } from './session-manager';

/** Selects the set of screens that the user can reach. */
export type SessionStage = 'signedOut' | 'suspended' | 'signUp' | 'onboarding' | 'seeker' | 'creator';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSession(): SessionManager {
  const sessionManager = use(SessionContext);
  if (sessionManager === null) throw new Error('useSession was called outside an ApiProvider');
  return sessionManager;
}

function selectStage({ session, isSuspended }: SessionState): SessionStage {
  if (isSuspended) return 'suspended';
  if (session === null) return 'signedOut';
  if (session.user === null) return 'signUp';
  if (session.user.role === 'creator' && !session.hasCreatorProfile) return 'onboarding';
  return session.user.role;
}

export function useSessionStage(): SessionStage {
  return useStore(useSession().store, selectStage);
}

/** Returns true once sign-in, sign-up and onboarding are complete. */
export function useIsSignedIn(): boolean {
  const stage = useSessionStage();
  return stage === 'seeker' || stage === 'creator';
}

/** Returns the signed-in user. A component that outlives the session, such as a closing sheet, keeps its first user. */
export function useCurrentUser(): User {
  const currentUser = useStore(useSession().store, (state) => state.session?.user);
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (!user) throw new Error('useCurrentUser was called without a signed-in user');
  return user;
}
