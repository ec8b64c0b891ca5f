// A video is published with its small rendition, and a PDF with its first pages. These jobs add the
// rest. They also give the files of earlier releases their small rendition or their pages.
import {and, eq, isNotNull, isNull, or} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items, type ItemRow} from '../../db/schema/library.ts';
import type {Dependencies} from '../../dependencies.ts';
import {editLibrary} from '../library/editLibrary.ts';
import {updateFileMedia, type ItemMedia} from '../library/itemMedia.ts';
import {listItems} from '../library/queries.ts';
import {InvalidFileError} from '../media/errors.ts';
import {
  enqueueCompletion,
  enqueueDirectoryDeletion,
  type PublishedFile,
} from '../media/jobQueue.ts';
import {getKeyDirectory, getSourceKeyIn} from '../media/keys.ts';
import type {ConversionInput, ConversionResult} from './processing/conversion.ts';
import {renderPdfPages} from './processing/convertPdf.ts';
import {convertStoredFile} from './processing/convertStoredFile.ts';
import {convertToRendition, renditions} from './processing/convertVideo.ts';
import {runWhileNeeded} from './processing/runWhileNeeded.ts';

type FileItem = ItemRow & {mediaKey: string};

/** One conversion of a published file. */
interface CompletionStep {
  sourceKey: string;
  convert(input: ConversionInput): Promise<ConversionResult>;
  /** `result` is undefined if the file cannot be converted. The step must then not be repeated. */
  getItemMedia(result: ConversionResult | undefined): ItemMedia;
  /** Runs in the transaction that updates the item. */
  onApplied?(transaction: Database, media: ItemMedia): Promise<void>;
}

async function findItem(database: Database, file: PublishedFile): Promise<ItemRow | undefined> {
  const [item] = await database
    .select()
    .from(items)
    .where(and(eq(items.id, file.itemId), eq(items.teamId, file.teamId)));
  return item;
}

function showsFile(item: ItemRow | undefined, file: PublishedFile): item is FileItem {
  return item?.mediaKey?.startsWith(`${file.directory}/`) ?? false;
}

function planRendition(item: FileItem, {directory}: PublishedFile): CompletionStep | undefined {
  const smallKey = `${directory}/${renditions.small.fileName}`;
  const largeKey = `${directory}/${renditions.large.fileName}`;
  if (item.smallVideoKey === null) {
    return {
      sourceKey: largeKey,
      convert: input => convertToRendition(input, renditions.small),
      getItemMedia: result => ({smallVideoKey: result ? smallKey : largeKey}),
    };
  }
  if (item.mediaKey === largeKey) {
    return undefined;
  }
  const sourceKey = getSourceKeyIn(directory);
  return {
    sourceKey,
    convert: input => convertToRendition(input, renditions.large),
    // The duration stays, so that a watch percent means the same in both renditions.
    getItemMedia: result =>
      result
        ? {...result.video, durationSec: item.durationSec, mediaKey: largeKey}
        : {smallVideoKey: smallKey},
    onApplied: transaction => enqueueDirectoryDeletion(transaction, getKeyDirectory(sourceKey)),
  };
}

function hasUnrenderedPages({renderedPageCount, pageAspectRatios}: ItemMedia): boolean {
  return !pageAspectRatios || (renderedPageCount ?? 0) < pageAspectRatios.length;
}

function planPages(item: FileItem, file: PublishedFile): CompletionStep | undefined {
  const renderedPageCount = item.renderedPageCount ?? 0;
  if (!hasUnrenderedPages(item)) {
    return undefined;
  }
  return {
    sourceKey: item.mediaKey,
    convert: input => renderPdfPages(input, renderedPageCount + 1),
    // From a page that cannot be drawn on, the recipient is offered the original.
    getItemMedia: result =>
      result?.pdf ?? {
        renderedPageCount,
        pageAspectRatios: item.pageAspectRatios?.slice(0, renderedPageCount) ?? [],
      },
    async onApplied(transaction, media) {
      if (hasUnrenderedPages(media)) {
        await enqueueCompletion(transaction, 'addPdfPages', file);
      }
    },
  };
}

async function applyStep(
  dependencies: Dependencies,
  item: FileItem,
  step: CompletionStep,
  media: ItemMedia,
): Promise<void> {
  await editLibrary(dependencies, {teamId: item.teamId}, async transaction => {
    if (await updateFileMedia(transaction, item, media)) {
      await step.onApplied?.(transaction, media);
    }
    return {items: await listItems(transaction, item.teamId, eq(items.id, item.id))};
  });
}

/** Runs the next conversion that `file` needs, unless its item was deleted or has another file. */
export async function completeFile(
  dependencies: Dependencies,
  file: PublishedFile,
  jobSignal: AbortSignal,
): Promise<void> {
  const {database, logger} = dependencies;
  const item = await findItem(database, file);
  if (!showsFile(item, file)) {
    return;
  }
  const step = item.type === 'pdf' ? planPages(item, file) : planRendition(item, file);
  if (!step) {
    return;
  }
  const isNeeded = async (): Promise<boolean> => showsFile(await findItem(database, file), file);
  try {
    await runWhileNeeded(isNeeded, jobSignal, async signal => {
      const conversion = {...step, directory: file.directory, signal};
      const result = await convertStoredFile(dependencies, conversion).catch((error: unknown) => {
        if (!(error instanceof InvalidFileError)) {
          throw error;
        }
        logger.warn({error, itemId: item.id}, 'A published file cannot be converted further');
        return undefined;
      });
      await applyStep(dependencies, item, step, step.getItemMedia(result));
    });
  } finally {
    // The deletion of the item's files may have run before the last write.
    if (!(await findItem(database, file))) {
      await enqueueDirectoryDeletion(database, file.directory);
    }
  }
}

/** Queues every video without a small rendition, and every PDF without pages. */
export async function upgradeStoredMedia({database}: Dependencies): Promise<void> {
  const storedItems = await database
    .select({itemId: items.id, teamId: items.teamId, type: items.type, mediaKey: items.mediaKey})
    .from(items)
    .where(
      and(
        isNotNull(items.mediaKey),
        or(
          and(eq(items.type, 'video'), isNull(items.smallVideoKey)),
          and(eq(items.type, 'pdf'), isNull(items.pageAspectRatios)),
        ),
      ),
    );
  for (const {type, mediaKey, ...ids} of storedItems) {
    await enqueueCompletion(database, type === 'pdf' ? 'addPdfPages' : 'addVideoRendition', {
      ...ids,
      directory: getKeyDirectory(mediaKey ?? ''),
      isUpgrade: true,
    });
  }
}
