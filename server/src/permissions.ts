import type {MembershipRow, TeamRow} from './db/schema/teams.ts';

export const permissionNames = [
  /** Categories, items, uploads, import and export. It also reveals drafts. */
  'editLibrary',
  'publishPosts',
  'viewTeamStats',
  /** Invites, removals, and the team's name and goals. */
  'manageMembers',
  /** Transferring and deleting the team. */
  'manageOwnership',
] as const;

export type Permission = (typeof permissionNames)[number];

export function isTeamOwner(team: Pick<TeamRow, 'leaderId'>, userId: string): boolean {
  return team.leaderId === userId;
}

/** The only function that turns a role into what a user may do. */
export function listPermissions(
  team: Pick<TeamRow, 'leaderId'> | null,
  membership: Pick<MembershipRow, 'userId' | 'role'> | null,
): Permission[] {
  if (!team || membership?.role !== 'leader') {
    return [];
  }
  const isOwner = isTeamOwner(team, membership.userId);
  return permissionNames.filter(permission => isOwner || permission !== 'manageOwnership');
}

export const libraryScopes = ['all', 'published'] as const;

/** The items that a user's library holds. */
export type LibraryScope = (typeof libraryScopes)[number];

export function getLibraryScope(permissions: Permission[]): LibraryScope {
  return permissions.includes('editLibrary') ? 'all' : 'published';
}
