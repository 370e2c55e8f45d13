import { type ReactNode, useEffect, useRef, useState } from 'react';

import { AppError, type QueryResult } from '@/api';
import { type SessionIdentity, useClientSelector } from '@/store';

import { SessionContext, useRuntime } from './contexts';
import { useMemberships, useUser } from './queries';

interface SessionProviderProps {
  identity: SessionIdentity;
  /** Rendered until both the profile and the memberships are known, from the cache or the server. */
  renderPending(query: QueryResult<unknown>): ReactNode;
  children: ReactNode;
}

export function SessionProvider({ identity, renderPending, children }: SessionProviderProps) {
  const { sessionController } = useRuntime();
  const selectedMembershipId = useClientSelector((state) => state.session.selectedMembershipId);
  const userQuery = useUser(identity.userId);
  const membershipsQuery = useMemberships(identity.userId);
  const memberships = membershipsQuery.data?.slice().sort((first, second) => first.joinedAt - second.joinedAt);

  // Deleting the account makes the profile unreadable just before the session ends; the last one is kept until then.
  const [user, setUser] = useState(userQuery.data);
  if (userQuery.data !== user && (userQuery.data || !user)) setUser(userQuery.data);

  const previousMemberships = useRef(memberships);
  useEffect(() => {
    if (!memberships) return;
    for (const previous of previousMemberships.current ?? []) {
      // A different joinedAt means that the membership ended and was created again while the app was closed.
      const isKept = memberships.some(({ id, joinedAt }) => id === previous.id && joinedAt === previous.joinedAt);
      if (!isKept) sessionController.clearHomeData(previous, memberships);
    }
    previousMemberships.current = memberships;
  }, [memberships, sessionController]);

  if (user === null) return renderPending({ ...userQuery, data: undefined, error: new AppError('permission_denied') });
  if (!user) return renderPending(userQuery);
  if (!memberships) return renderPending(membershipsQuery);

  const selectedHome = memberships.find(({ id }) => id === selectedMembershipId) ?? memberships[0];
  return <SessionContext value={{ ...identity, user, memberships, selectedHome }}>{children}</SessionContext>;
}
