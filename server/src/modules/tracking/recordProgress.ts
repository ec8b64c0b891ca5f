import type {Dependencies} from '../../dependencies.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';
import {writeReports, type ProgressReport, type WrittenReport} from '../shares/batchedWrites.ts';
import {createShareBatcher, type LockOption} from '../shares/createShareBatcher.ts';
import {publishProgress} from '../shares/progress.ts';

async function recordReports(
  {pool, publisher}: Dependencies,
  reports: ProgressReport[],
  lockOption: LockOption,
): Promise<(WrittenReport | undefined)[]> {
  const rows = await writeReports(pool, reports, lockOption);
  rows.filter(row => row.hasIncreased).forEach(row => publishProgress(publisher, row));
  const rowsBySlug = new Map(rows.map(row => [row.slug, row]));
  return reports.map(report => rowsBySlug.get(report.slug));
}

const getBatcher = memoizeByOwner((dependencies: Dependencies) =>
  createShareBatcher((reports: ProgressReport[], lockOption) =>
    recordReports(dependencies, reports, lockOption),
  ),
);

/** Keeps the highest watch percent of the open and of the share. False if the slug is unknown. */
export async function recordProgress(
  dependencies: Dependencies,
  report: ProgressReport,
): Promise<boolean> {
  return (await getBatcher(dependencies)(report)) !== undefined;
}
