import type { Membership, User } from '@chaikha/domain';

import { createRequiredContext } from '@/services';
import type { SessionIdentity } from '@/store';

import type { Runtime } from './runtime';

export interface Session extends SessionIdentity {
  user: User;
  /** Oldest first. */
  memberships: Membership[];
  /** Undefined for a user without a home. */
  selectedHome: Membership | undefined;
}

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');

/** Available on every route of the (app) group. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** The selected home; available on every route of the (home) group. */
export const [HomeContext, useHome] = createRequiredContext<Membership>('HomeContext');

export function formatHomeName(home: Membership): string {
  return `${home.projectName} · ${home.unitLabel}`;
}
