import {z} from 'zod';
import {membershipRole, membershipStatus} from '../../db/schema/teams.ts';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateTimeSchema,
  idSchema,
} from '../../http/validation.ts';
import {languages} from '../../languages.ts';
import {limits} from '../../limits.ts';

export const languageSchema = z.enum(languages).meta({id: 'Language'});

export const teamSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    leaderId: z.uuid(),
    dailyShareGoal: z.int(),
    dailyFollowUpGoal: z.int(),
    language: languageSchema,
    followUpItemId: z
      .uuid()
      .nullish()
      .describe('The default follow-up script, which may have been deleted'),
    joinCode: z.string().nullable().describe('Null without the permission manageMembers'),
    inviteToken: z.string().nullable().describe('Null without the permission manageMembers'),
    inviteUrl: z.string().nullable().describe('Null without the permission manageMembers'),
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
    arePostsMuted: z.boolean(),
  })
  .meta({id: 'Membership'});

export const membershipUpdateSchema = membershipSchema.pick({arePostsMuted: true});

const teamNameSchema = createRequiredTextSchema('The team name', limits.nameLength);

const GOAL_MESSAGE = `Enter a whole number from 0 to ${limits.dailyGoal}.`;
const goalSchema = z.int(GOAL_MESSAGE).min(0, GOAL_MESSAGE).max(limits.dailyGoal, GOAL_MESSAGE);

export const newTeamSchema = z.object({name: teamNameSchema}).meta({id: 'NewTeam'});

export const teamUpdateSchema = z
  .object({
    name: teamNameSchema,
    dailyShareGoal: goalSchema,
    dailyFollowUpGoal: goalSchema,
    language: languageSchema,
  })
  .partial()
  .refine(update => Object.keys(update).length > 0, 'There is nothing to change.')
  .meta({id: 'TeamUpdate'});

export const inviteSchema = z
  .object({joinCode: z.string(), inviteToken: z.string()})
  .partial()
  .refine(invite => (invite.joinCode === undefined) !== (invite.inviteToken === undefined), {
    path: ['joinCode'],
    error: "Enter your team's code.",
  })
  .meta({id: 'Invite', description: 'Exactly one of `joinCode` and `inviteToken`'});

export const invitePreviewSchema = z
  .object({
    teamName: z.string(),
    leaderName: z.string().nullable(),
    memberCount: z.int(),
    isSubscriptionRequired: z.boolean().describe('Whether the caller must subscribe to join'),
  })
  .meta({id: 'InvitePreview'});

export const userIdSchema = z.object({userId: idSchema});

export const roleUpdateSchema = z.object({role: z.enum(membershipRole.enumValues)});

export const memberQuerySchema = z.object({
  role: z.enum(membershipRole.enumValues).optional(),
  status: z.enum(membershipStatus.enumValues).default('active'),
  search: createTextSchema('The search', limits.nameLength).default(''),
  cursor: z.string().optional(),
});

export const memberSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string().nullable(),
    role: z.enum(membershipRole.enumValues),
    status: z.enum(membershipStatus.enumValues),
    joinedAt: dateTimeSchema,
    isSubscribed: z.boolean(),
    isOwner: z.boolean(),
    photoPath: z.string().nullable(),
    maskedEmail: z.string().nullable().describe('Tells apart members with the same name'),
  })
  .meta({id: 'Member'});

export const memberPageSchema = z
  .object({
    members: z.array(memberSchema),
    nextCursor: z.string().nullable(),
    activeCount: z.int().describe('Of the whole team, whatever the search'),
    removedCount: z.int(),
  })
  .meta({id: 'MemberPage'});

export type Team = z.output<typeof teamSchema>;
export type TeamUpdate = z.output<typeof teamUpdateSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type InvitePreview = z.output<typeof invitePreviewSchema>;
export type MemberQuery = z.output<typeof memberQuerySchema>;
export type MemberPage = z.output<typeof memberPageSchema>;
