import {z} from 'zod';
import {getWeekStart, timeZoneSchema} from '../../calendar.ts';
import {createTextSchema} from '../../http/validation.ts';
import {limits} from '../../limits.ts';
import {itemTypeSchema} from '../library/schemas.ts';

const dateSchema = z.iso.date();
const percentSchema = z.int().min(0).max(100);

export const todayQuerySchema = z.object({timeZone: timeZoneSchema});

export const weekQuerySchema = z.object({
  timeZone: timeZoneSchema,
  weekStart: z.iso
    .date({abort: true})
    .refine(date => date.startsWith('2'), {error: 'That week is out of range.', abort: true})
    .refine(date => date === getWeekStart(date), 'A week starts on a Monday.')
    .optional()
    .describe("A Monday in the years 2000 to 2999. Defaults to the current week's"),
});

/** A whole team of 20,000 would take megabytes, so `GET /stats/team/members` pages the rest. */
export const MAX_INLINE_MEMBER_COUNT = 500;

export const teamStatsQuerySchema = weekQuerySchema.extend({
  memberLimit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_INLINE_MEMBER_COUNT)
    .optional()
    .describe('How many members to return. Defaults to the maximum'),
});

export const memberStatsQuerySchema = weekQuerySchema.extend({
  sort: z
    .enum(['displayName', 'shareCount', 'followUpCount', 'conversionCount'])
    .default('shareCount'),
  direction: z.enum(['ascending', 'descending']).default('descending'),
  search: createTextSchema('The search', limits.nameLength).default(''),
  cursor: z
    .string()
    .regex(/^\d{1,6}$/)
    .optional(),
});

const activityCountsSchema = z
  .object({shareCount: z.int(), followUpCount: z.int(), conversionCount: z.int()})
  .meta({id: 'ActivityCounts'});

const dayCountsSchema = z
  .object({date: dateSchema, ...activityCountsSchema.shape})
  .meta({id: 'DayCounts'});

const goalsShape = {dailyShareGoal: z.int(), dailyFollowUpGoal: z.int()};

export const todayStatsSchema = z
  .object({
    ...dayCountsSchema.shape,
    ...goalsShape,
    streakDays: z
      .int()
      .describe('Consecutive days on which both goals were met. Today counts once it is met'),
  })
  .meta({id: 'TodayStats'});

const weekSummarySchema = z
  .object({
    today: dateSchema,
    weekStart: dateSchema,
    previousWeekStart: dateSchema.nullable().describe('Null if there is no earlier activity'),
    totals: activityCountsSchema,
    previousTotals: activityCountsSchema,
    days: z.array(dayCountsSchema).describe('Monday to Sunday'),
  })
  .meta({id: 'WeekSummary'});

export const weekStatsSchema = z
  .object({...weekSummarySchema.shape, ...goalsShape})
  .meta({id: 'WeekStats'});

const memberStatsSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string().describe('"Former member" for a deleted account'),
    photoPath: z.string().nullable(),
    isActive: z.boolean().describe('False for someone who is no longer on the team'),
    ...activityCountsSchema.shape,
    openedCount: z.int().describe("How many of the week's shares were opened"),
    openRatePct: percentSchema.nullable().describe('Null without shares'),
    clickedCount: z.int().describe("How many of the week's shares had a button tapped"),
    clickRatePct: percentSchema.nullable().describe('Null without shares'),
  })
  .meta({id: 'MemberStats'});

export const memberStatsPageSchema = z
  .object({members: z.array(memberStatsSchema), nextCursor: z.string().nullable()})
  .meta({id: 'MemberStatsPage'});

const itemStatsSchema = z
  .object({
    itemId: z.uuid().nullable().describe('Null for the row that sums all deleted items'),
    title: z.string(),
    type: itemTypeSchema.nullable(),
    shareCount: z.int(),
    openedCount: z.int(),
    openRatePct: percentSchema,
    clickedCount: z.int().describe('How many shares had a button tapped'),
    clickRatePct: percentSchema,
    watchedCount: z.int().describe('How many shares had any of the video played'),
    watchRatePct: percentSchema.nullable().describe('Null unless the item is a video'),
    averageWatchPct: percentSchema.nullable().describe('The mean over the watched shares'),
    readCount: z.int().describe('How many shares had a page of the PDF read'),
    readRatePct: percentSchema.nullable().describe('Null unless the item is a PDF'),
    averageViewedPageCount: z.int().nullable().describe('The mean over the read shares'),
    pageCount: z.int().nullable(),
  })
  .meta({id: 'ItemStats'});

export const teamStatsSchema = z
  .object({
    ...weekSummarySchema.shape,
    timeZone: z.string().describe('The zone whose days the figures cover'),
    activeMemberCount: z.int().describe('Now, whatever the week'),
    members: z
      .array(memberStatsSchema)
      .describe('The first rows of GET /stats/team/members. Most shares first'),
    items: z.array(itemStatsSchema).describe('Items shared in the week. Most shares first'),
  })
  .meta({id: 'TeamStats'});

const versionResultSchema = z
  .object({
    versionId: z.uuid(),
    label: z.string(),
    shareCount: z.int(),
    openedCount: z.int().describe('Shares that were opened at least once'),
    clickedCount: z.int().describe('Shares on whose page a button was tapped'),
    conversionCount: z.int(),
    isBest: z.boolean(),
  })
  .meta({id: 'VersionResult'});

export const itemResultsSchema = z
  .object({versions: z.array(versionResultSchema)})
  .meta({id: 'ItemResults'});

export type WeekQuery = z.output<typeof weekQuerySchema>;
export type TeamStatsQuery = z.output<typeof teamStatsQuerySchema>;
export type MemberStatsQuery = z.output<typeof memberStatsQuerySchema>;
export type MemberStatsPage = z.output<typeof memberStatsPageSchema>;
export type ActivityCounts = z.output<typeof activityCountsSchema>;
export type DayCounts = z.output<typeof dayCountsSchema>;
export type TodayStats = z.output<typeof todayStatsSchema>;
export type WeekSummary = z.output<typeof weekSummarySchema>;
export type WeekStats = z.output<typeof weekStatsSchema>;
export type MemberStats = z.output<typeof memberStatsSchema>;
export type ItemStats = z.output<typeof itemStatsSchema>;
export type TeamStats = z.output<typeof teamStatsSchema>;
export type ItemResults = z.output<typeof itemResultsSchema>;
export type VersionResult = z.output<typeof versionResultSchema>;
