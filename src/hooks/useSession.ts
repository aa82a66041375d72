import { useState } from 'react';

import type { CurrentUser } from '../services/generated/schema';
import { useAppSelector } from '../store/hooks';
import { selectCurrentUser, selectNeedsProfileSetup } from '../store/sessionSlice';

export function useSession() {
  return {
    user: useAppSelector(selectCurrentUser),
    needsProfileSetup: useAppSelector(selectNeedsProfileSetup),
  };
}

/** Returns the signed-in member, in a screen that only members can open. */
export function useCurrentUser(): CurrentUser {
  const user = useAppSelector(selectCurrentUser);
  // A screen can render once more between the sign-out and its removal.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error('useCurrentUser requires a signed-in member');
  return currentUser;
}
