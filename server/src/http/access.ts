import type {Database} from '../db/client.ts';
import {isSubscribed} from '../modules/subscriptions/status.ts';
import type {Permission} from '../permissions.ts';
import {ApiError} from './ApiError.ts';
import {findCaller, type Caller, type MemberCaller} from './caller.ts';

/** The caller that a handler receives at each access level. */
export interface CallerByAccess {
  public: undefined;
  signedIn: Caller;
  subscribed: Caller;
  member: MemberCaller;
  subscribedMember: MemberCaller;
}

export type Access = keyof CallerByAccess;
type ProtectedAccess = Exclude<Access, 'public'>;
type Requirement = 'membership' | 'permission' | 'subscription';

const requirementsByAccess: Record<ProtectedAccess, Requirement[]> = {
  signedIn: [],
  subscribed: ['subscription'],
  member: ['membership', 'permission'],
  subscribedMember: ['membership', 'permission', 'subscription'],
};

const predicates: Record<Requirement, (caller: Caller, permission?: Permission) => boolean> = {
  membership: caller => caller.membership !== null,
  permission: (caller, permission) => !permission || caller.permissions.includes(permission),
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
  permission: {
    status: 403,
    code: 'not_the_leader',
    title: 'Only your team leader can do that.',
    detail: 'The membership lacks the permission that this operation requires',
  },
  subscription: {
    status: 402,
    code: 'subscription_required',
    title: 'Subscribe to continue.',
    detail: 'subscription.status is neither "active" nor "grace"',
  },
};

function findUnmetRequirement(
  caller: Caller,
  access: ProtectedAccess,
  permission?: Permission,
): Requirement | undefined {
  return requirementsByAccess[access].find(
    requirement => !predicates[requirement](caller, permission),
  );
}

export function hasAccess<Level extends ProtectedAccess>(
  caller: Caller,
  access: Level,
): caller is CallerByAccess[Level] {
  return findUnmetRequirement(caller, access) === undefined;
}

/** Returns the caller behind an `Authorization` header, or throws if they lack `access` or `permission`. */
export async function authorizeCaller<Level extends Access>(
  database: Database,
  authorization: string | undefined,
  access: Level,
  permission?: Permission,
): Promise<CallerByAccess[Level]> {
  if (access === 'public') {
    return undefined as CallerByAccess[Level];
  }
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token && (await findCaller(database, token));
  if (!caller) {
    throw new ApiError(accessProblems.session);
  }
  const unmetRequirement = findUnmetRequirement(caller, access, permission);
  if (unmetRequirement) {
    throw new ApiError(accessProblems[unmetRequirement]);
  }
  return caller as CallerByAccess[Level];
}
