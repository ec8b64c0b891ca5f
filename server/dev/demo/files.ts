import {randomUUID} from 'node:crypto';
import {rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {eq} from 'drizzle-orm';
import sharp from 'sharp';
import {getOnlyRow} from '../../src/db/rows.ts';
import {teams} from '../../src/db/schema/teams.ts';
import {uploads, type UploadRow} from '../../src/db/schema/uploads.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {processUpload} from '../../src/modules/ingestion/processing/processUpload.ts';
import {publishUpload} from '../../src/modules/ingestion/processing/publishUpload.ts';
import {getOutputKey, getSourceKey} from '../../src/modules/media/keys.ts';
import {composePdf, type PdfPage} from './composePdf.ts';
import {drawRoasts, drawStarterKit, type Drawing} from './drawings.ts';

/** Taller than Letter, so that a photo, its lines and its links fit. */
const PAGE_SIZE = {width: 612, height: 900};

async function renderPhoto({width, height, svg}: Drawing): Promise<PdfPage['photo']> {
  return {width, height, content: await sharp(Buffer.from(svg)).jpeg().toBuffer()};
}

async function composePriceGuide(): Promise<Buffer> {
  const [kitPhoto, brewerPhoto, lattePhoto] = await Promise.all(drawStarterKit().map(renderPhoto));
  const [roastsPhoto] = await Promise.all(drawRoasts().map(renderPhoto));
  const pages: PdfPage[] = [
    {
      heading: 'Pick your plan',
      photo: kitPhoto,
      lines: [
        'Starter: 1 bag a month, $18',
        'Regular: 2 bags a month, $34',
        'Household: 4 bags a month, $62',
      ],
      links: [{label: 'See how to order', target: 4}],
    },
    {
      heading: 'Always included',
      photo: brewerPhoto,
      lines: ['Free delivery', 'Roasted the day before it ships', 'Skip or stop at any time'],
    },
    {
      heading: 'The roasts',
      photo: roastsPhoto,
      lines: ['Light: peach and honey', 'Medium: caramel and hazelnut', 'Dark: cocoa and cherry'],
    },
    {
      heading: 'How to order',
      photo: lattePhoto,
      lines: ['Pick a plan and a roast', 'Your first bag ships in two days'],
      links: [
        {label: 'Order the starter plan', target: 'https://example.com/starter'},
        {label: 'Ask us a question', target: 'mailto:hello@example.com'},
      ],
    },
  ];
  return composePdf(pages.map(page => ({...page, size: PAGE_SIZE})));
}

async function insertUpload(
  {database}: Dependencies,
  target: Pick<UploadRow, 'teamId' | 'itemId' | 'kind'>,
): Promise<UploadRow> {
  const team = getOnlyRow(await database.select().from(teams).where(eq(teams.id, target.teamId)));
  const values = {...target, userId: team.leaderId, sizeBytes: 0};
  return getOnlyRow(await database.insert(uploads).values(values).returning());
}

/** The clip is already in the published format, so the demo needs no ffmpeg. */
export async function attachDemoVideo(
  dependencies: Dependencies,
  teamId: string,
  itemId: string,
): Promise<void> {
  const {mediaStore} = dependencies;
  const upload = await insertUpload(dependencies, {teamId, itemId, kind: 'video'});
  const basePath = path.join(import.meta.dirname, 'media/customerStory');
  await mediaStore.writeFile(getOutputKey(upload, 'video.mp4'), `${basePath}.mp4`);
  await mediaStore.writeFile(getOutputKey(upload, 'image.jpg'), `${basePath}.jpg`);
  await publishUpload(dependencies, upload, {
    outputPaths: {},
    video: {durationSec: 100, videoWidth: 640, videoHeight: 360},
  });
}

export async function attachDemoPdf(
  dependencies: Dependencies,
  teamId: string,
  itemId: string,
): Promise<void> {
  const upload = await insertUpload(dependencies, {teamId, itemId, kind: 'pdf'});
  const sourcePath = path.join(tmpdir(), `pitchkey-demo-${randomUUID()}.pdf`);
  await writeFile(sourcePath, await composePriceGuide());
  await dependencies.mediaStore
    .writeFile(getSourceKey(upload), sourcePath)
    .finally(() => rm(sourcePath));
  await processUpload(dependencies, upload, new AbortController().signal);
}
