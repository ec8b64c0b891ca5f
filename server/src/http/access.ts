import type {Database} from '../db/client.ts';
import {isSubscribed} from '../modules/subscriptions/status.ts';
import {ApiError} from './ApiError.ts';
import {findCaller, type Caller, type MemberCaller} from './caller.ts';

/** The caller that a handler receives at each access level. */
export interface CallerByAccess {
  public: undefined;
  signedIn: Caller;
  subscribed: Caller;
  member: MemberCaller;
  subscribedMember: MemberCaller;
  leader: MemberCaller;
  subscribedLeader: MemberCaller;
}

export type Access = keyof CallerByAccess;
type ProtectedAccess = Exclude<Access, 'public'>;
type Requirement = 'membership' | 'leadership' | 'subscription';

const requirementsByAccess: Record<ProtectedAccess, Requirement[]> = {
  signedIn: [],
  subscribed: ['subscription'],
  member: ['membership'],
  subscribedMember: ['membership', 'subscription'],
  leader: ['membership', 'leadership'],
  subscribedLeader: ['membership', 'leadership', 'subscription'],
};

const predicates: Record<Requirement, (caller: Caller) => boolean> = {
  membership: caller => caller.membership !== null,
  leadership: caller => caller.membership?.role === 'leader',
  subscription: caller => isSubscribed(caller.subscription),
};

export const accessProblems = {
  session: {
    status: 401,
    code: 'not_signed_in',
    title: 'Please sign in again.',
    detail: 'The bearer token is missing, unknown or revoked',
  },
  membership: {
    status: 403,
    code: 'not_a_member',
    title: "You're not on a team.",
    detail: 'The user has no active membership',
  },
  leadership: {
    status: 403,
    code: 'not_the_leader',
    title: 'Only your team leader can do that.',
    detail: 'membership.role is "member"; expected "leader"',
  },
  subscription: {
    status: 402,
    code: 'subscription_required',
    title: 'Subscribe to continue.',
    detail: 'subscription.status is neither "active" nor "grace"',
  },
};

function findUnmetRequirement(caller: Caller, access: ProtectedAccess): Requirement | undefined {
  return requirementsByAccess[access].find(requirement => !predicates[requirement](caller));
}

export function hasAccess<Level extends ProtectedAccess>(
  caller: Caller,
  access: Level,
): caller is CallerByAccess[Level] {
  return findUnmetRequirement(caller, access) === undefined;
}

/** Returns the caller behind an `Authorization` header, or throws if they lack `access`. */
export async function authorizeCaller<Level extends Access>(
  database: Database,
  authorization: string | undefined,
  access: Level,
): Promise<CallerByAccess[Level]> {
  if (access === 'public') {
    return undefined as CallerByAccess[Level];
  }
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token && (await findCaller(database, token));
  if (!caller) {
    throw new ApiError(accessProblems.session);
  }
  const unmetRequirement = findUnmetRequirement(caller, access);
  if (unmetRequirement) {
    throw new ApiError(accessProblems[unmetRequirement]);
  }
  return caller as CallerByAccess[Level];
}
