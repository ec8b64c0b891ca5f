import type {MembershipRow} from '../db/schema/teams.ts';

/** Room names. The member, team and role rooms need library access. */
export const rooms = {
  forSession: (sessionId: string): string => `session:${sessionId}`,
  forAccount: (userId: string): string => `account:${userId}`,
  forMember: (userId: string): string => `member:${userId}`,
  /** Every member, subscribed or not. It carries no team content. */
  forRoster: (teamId: string): string => `roster:${teamId}`,
  forTeam: (teamId: string): string => `team:${teamId}`,
  forRole: (teamId: string, role: MembershipRow['role']): string => `team:${teamId}:${role}`,
};
