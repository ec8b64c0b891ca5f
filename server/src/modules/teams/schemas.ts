import {z} from 'zod';
import {membershipRole, membershipStatus} from '../../db/schema/teams.ts';
import {createRequiredTextSchema, dateTimeSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';

export const teamSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    leaderId: z.uuid(),
    dailyShareGoal: z.int(),
    dailyFollowUpGoal: z.int(),
    joinCode: z.string().nullable().describe('Null unless the caller is the leader'),
    inviteUrl: z.string().nullable().describe('Null unless the caller is the leader'),
  })
  .meta({id: 'Team'});

export const membershipSchema = z
  .object({
    id: z.uuid(),
    teamId: z.uuid(),
    userId: z.uuid(),
    role: z.enum(membershipRole.enumValues),
    status: z.enum(membershipStatus.enumValues),
    joinedAt: dateTimeSchema,
  })
  .meta({id: 'Membership'});

export const newTeamSchema = z
  .object({name: createRequiredTextSchema('The team name', limits.nameLength)})
  .meta({id: 'NewTeam'});

export const inviteSchema = z
  .object({joinCode: createRequiredTextSchema('The code', 100)})
  .meta({id: 'Invite'});

export type Team = z.output<typeof teamSchema>;
