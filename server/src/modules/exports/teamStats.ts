import type {Database} from '../../db/client.ts';
import {getTeamStats} from '../stats/team.ts';
import {formatCsv} from './formatCsv.ts';
import type {CsvFile, StatsExportQuery} from './schemas.ts';

const memberHeaders = {
  displayName: 'member',
  shareCount: 'shares',
  openedCount: 'opened',
  openRatePct: 'open rate (%)',
  followUpCount: 'follow-ups',
  conversionCount: 'conversions',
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
};

export async function exportTeamStats(
  database: Database,
  teamId: string,
  {table, ...week}: StatsExportQuery,
): Promise<CsvFile> {
  const {weekStart, members, items} = await getTeamStats(database, teamId, week);
  return {
    fileName: `pitchkey-${table}-${weekStart}.csv`,
    content:
      table === 'members' ? formatCsv(members, memberHeaders) : formatCsv(items, itemHeaders),
  };
}
