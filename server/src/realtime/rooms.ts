import type {LibraryScope, Permission} from '../permissions.ts';

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getAccountRoom(userId: string): string {
  return `account:${userId}`;
}

/** Every member, subscribed or not. It carries no team content. */
export function getAllMembersRoom(teamId: string): string {
  return `all-members:${teamId}`;
}

// The rooms below hold subscribed members only.

export function getMemberRoom(userId: string): string {
  return `member:${userId}`;
}

export function getTeamRoom(teamId: string): string {
  return `team:${teamId}`;
}

export function getLibraryRoom(teamId: string, scope: LibraryScope): string {
  return `library:${teamId}:${scope}`;
}

export function getPermissionRoom(teamId: string, permission: Permission): string {
  return `permission:${teamId}:${permission}`;
}

/** The members who have not muted posts. */
export function getPostNotificationRoom(teamId: string): string {
  return `post-notifications:${teamId}`;
}
