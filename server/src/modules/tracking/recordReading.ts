import type {Dependencies} from '../../dependencies.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';
import {createShareBatcher} from '../shares/createShareBatcher.ts';
import {publishProgress} from '../shares/progress.ts';
import {writeReadings, type ReadingReport} from '../shares/reading.ts';

const getBatcher = memoizeByOwner(({database}: Dependencies) =>
  createShareBatcher((reports: ReadingReport[], lockOption) =>
    writeReadings(database, reports, lockOption),
  ),
);

/** Adds the pages to those that the open and the share have read. False if the slug is unknown. */
export async function recordReading(
  dependencies: Dependencies,
  report: ReadingReport,
): Promise<boolean> {
  const result = await getBatcher(dependencies)(report);
  if (result?.share) {
    publishProgress(dependencies.publisher, result.share);
  }
  return result !== undefined;
}
