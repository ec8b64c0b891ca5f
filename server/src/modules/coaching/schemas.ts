import {z} from 'zod';
import {dateTimeSchema} from '../../http/validation.ts';
import {memberSchema} from '../teams/schemas.ts';

const coachingGroupSchema = z
  .enum(['slowing_down', 'not_started', 'new', 'first_conversion'])
  .meta({id: 'CoachingGroup'});

export const coachingSummarySchema = z
  .object({
    memberCount: z.int(),
    sharedThisWeekCount: z.int().describe('Active members who have shared since Monday'),
    countsByGroup: z.object({
      slowing_down: z.int(),
      not_started: z.int(),
      new: z.int(),
      first_conversion: z.int(),
    }),
  })
  .meta({id: 'CoachingSummary'});

export const groupQuerySchema = z.object({
  group: coachingGroupSchema,
  cursor: z.string().optional(),
});

export const groupPageSchema = z
  .object({
    members: z.array(
      z
        .object({...memberSchema.shape, lastSharedAt: dateTimeSchema.nullable()})
        .meta({id: 'GroupMember'}),
    ),
    nextCursor: z.string().nullable(),
  })
  .meta({id: 'GroupPage'});

export const memberDetailSchema = z
  .object({
    member: memberSchema,
    groups: z.array(coachingGroupSchema),
    lastSharedAt: dateTimeSchema.nullable(),
    lastActiveAt: dateTimeSchema.nullable().describe('The last share, follow-up or conversion'),
    weeks: z
      .array(z.object({weekStart: z.iso.date(), shareCount: z.int()}))
      .describe('Four weeks, ending with the current one. The rates and counts cover them'),
    openRatePct: z.int().nullable().describe('Null without shares'),
    clickRatePct: z.int().nullable().describe('Null without shares'),
    followUpCount: z.int(),
    conversionCount: z.int(),
    playbook: z.object({doneCount: z.int(), stepCount: z.int()}),
    fields: z.array(z.object({name: z.string(), hasValue: z.boolean()})),
  })
  .meta({id: 'MemberDetail'});

export const coachingGroups = coachingGroupSchema.options;

export type CoachingGroup = z.output<typeof coachingGroupSchema>;
export type CoachingSummary = z.output<typeof coachingSummarySchema>;
export type GroupQuery = z.output<typeof groupQuerySchema>;
export type GroupPage = z.output<typeof groupPageSchema>;
export type MemberDetail = z.output<typeof memberDetailSchema>;
