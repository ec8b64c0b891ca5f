import type {MembershipRow} from '../db/schema/teams.ts';

/** Room names. Every socket joins its session and account rooms; the others need library access. */
export const rooms = {
  forSession: (sessionId: string): string => `session:${sessionId}`,
  forAccount: (userId: string): string => `account:${userId}`,
  forMember: (userId: string): string => `member:${userId}`,
  forTeam: (teamId: string): string => `team:${teamId}`,
  forRole: (teamId: string, role: MembershipRow['role']): string => `team:${teamId}:${role}`,
};
