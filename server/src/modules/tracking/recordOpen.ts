import type {Dependencies} from '../../dependencies.ts';
import {memoizeByOwner} from '../../memoizeByOwner.ts';
import {sendPushes} from '../notifications/sendPushes.ts';
import {writeOpens, type Open, type WrittenOpen} from '../shares/batchedWrites.ts';
import {confirmOpenedShare} from '../shares/confirmShare.ts';
import {createShareBatcher, type LockOption} from '../shares/createShareBatcher.ts';
import {publishProgress} from '../shares/progress.ts';
import {findLinkPages, type LinkPage} from './pageContent.ts';

type RecordedOpen = WrittenOpen & {page: LinkPage};

async function recordOpens(
  dependencies: Dependencies,
  opens: Open[],
  lockOption: LockOption,
): Promise<(RecordedOpen | undefined)[]> {
  const [writtenOpens, pagesBySlug] = await Promise.all([
    writeOpens(dependencies.pool, opens, lockOption),
    findLinkPages(
      dependencies,
      opens.map(open => open.slug),
    ),
  ]);
  const recordedOpens = opens.map(({slug}, index) => {
    const writtenOpen = writtenOpens[index];
    const page = pagesBySlug.get(slug);
    return writtenOpen && page && Object.assign(writtenOpen, {page});
  });

  const humanOpens = recordedOpens
    .filter((_open, index) => opens[index]?.userAgentClass === 'human')
    .filter(open => open !== undefined);
  const openedShares = [...new Map(humanOpens.map(share => [share.id, share])).values()];
  openedShares.forEach(share => publishProgress(dependencies.publisher, share));
  sendPushes(
    dependencies,
    openedShares.map(({id, userId, page, pushedAt}) => ({
      id,
      userId,
      recipientName: page.recipientName,
      itemType: page.item?.type ?? null,
      pushedAt,
    })),
  );
  return recordedOpens;
}

const getBatcher = memoizeByOwner((dependencies: Dependencies) =>
  createShareBatcher((opens: Open[], lockOption) => recordOpens(dependencies, opens, lockOption)),
);

/** Commits the open with its push message, and returns its page. Undefined if `slug` is unknown. */
export async function recordOpen(
  dependencies: Dependencies,
  open: Open,
): Promise<RecordedOpen | undefined> {
  const share = await getBatcher(dependencies)(open);
  if (share && open.userAgentClass === 'human') {
    await confirmOpenedShare(dependencies, share);
  }
  return share;
}
