import {setImmediate as yieldToEventLoop} from 'node:timers/promises';
import type {Database} from '../../db/client.ts';
import {listItemStats} from '../stats/itemStats.ts';
import {listMemberStats} from '../stats/memberStats.ts';
import {getTeamWeek, type TeamPeriod} from '../stats/teamPeriod.ts';
import {resolveWeekStart} from '../stats/week.ts';
import {formatCsv} from './formatCsv.ts';
import type {CsvFile, StatsExportQuery} from './schemas.ts';

const memberHeaders = {
  displayName: 'member',
  shareCount: 'shares',
  openedCount: 'opened',
  openRatePct: 'open rate (%)',
  followUpCount: 'follow-ups',
  conversionCount: 'conversions',
  clickedCount: 'tapped',
  clickRatePct: 'tap rate (%)',
};

const itemHeaders = {
  title: 'item',
  type: 'type',
  shareCount: 'shares',
  openedCount: 'opened',
  openRatePct: 'open rate (%)',
  watchedCount: 'watched',
  watchRatePct: 'watch rate (%)',
  averageWatchPct: 'average watched (%)',
  clickedCount: 'tapped',
  clickRatePct: 'tap rate (%)',
};

/** Small enough that neither reading a batch nor formatting a slice delays other requests. */
const ROWS_PER_BATCH = 1_000;
const ROWS_PER_SLICE = 200;

/** Reads from one snapshot, so that a member whose counts change meanwhile is listed once. */
function formatMemberTable(database: Database, period: TeamPeriod): Promise<string> {
  return database.transaction(
    async transaction => {
      let content = formatCsv([], memberHeaders);
      for (let offset = 0; ; offset += ROWS_PER_BATCH) {
        const rows = await listMemberStats(transaction, period, {offset, limit: ROWS_PER_BATCH});
        for (let index = 0; index < rows.length; index += ROWS_PER_SLICE) {
          const slice = rows.slice(index, index + ROWS_PER_SLICE);
          content += formatCsv(slice, memberHeaders, {isContinuation: true});
          await yieldToEventLoop();
        }
        if (rows.length < ROWS_PER_BATCH) {
          return content;
        }
      }
    },
    {isolationLevel: 'repeatable read', accessMode: 'read only'},
  );
}

export async function exportTeamStats(
  database: Database,
  teamId: string,
  {table, ...week}: StatsExportQuery,
): Promise<CsvFile> {
  const now = new Date();
  const period = getTeamWeek(teamId, week, now);
  return {
    fileName: `pitchkey-${table}-${resolveWeekStart(week, now)}.csv`,
    content:
      table === 'members'
        ? await formatMemberTable(database, period)
        : formatCsv(await listItemStats(database, period), itemHeaders),
  };
}
