import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {and, eq} from 'drizzle-orm';
import sharp from 'sharp';
import {items, type StoredPicture} from '../../src/db/schema/library.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {withTemporaryDirectory} from '../../src/modules/ingestion/processing/conversion.ts';
import {createItem} from '../../src/modules/library/items.ts';
import {getPictureKey, pictureSizes} from '../../src/modules/library/pictureKeys.ts';
import {listCategories} from '../../src/modules/library/queries.ts';
import {getOutputKey} from '../../src/modules/media/keys.ts';
import {
  drawPriceCover,
  drawRoasts,
  drawStarterKit,
  drawStoryCover,
  type Drawing,
} from './drawings.ts';

const demoGalleries = [
  {
    categoryName: 'Skeptical',
    title: 'The starter kit',
    caption: 'Hi {first_name}, this is everything that comes in the first box.',
    drawPictures: drawStarterKit,
  },
  {
    categoryName: 'Just curious',
    title: 'Our three roasts',
    caption: 'Hi {first_name}, which of these sounds most like you?',
    drawPictures: drawRoasts,
  },
];

const coversByTitle = {'Customer story': drawStoryCover, 'Price guide': drawPriceCover};

/** Writes the files that an upload would give, without starting a converter for each picture. */
async function storeDrawing(
  {mediaStore}: Dependencies,
  teamId: string,
  {width, height, svg}: Drawing,
): Promise<StoredPicture> {
  const id = randomUUID();
  const pixels = await sharp(Buffer.from(svg)).removeAlpha().raw().toBuffer();
  await withTemporaryDirectory(async directory => {
    for (const {fileName, maxWidth, maxHeight} of Object.values(pictureSizes)) {
      const filePath = path.join(directory, fileName);
      await sharp(pixels, {raw: {width, height, channels: 3}})
        .resize(maxWidth, maxHeight, {fit: 'inside', withoutEnlargement: true})
        .jpeg({quality: 85})
        .toFile(filePath);
      await mediaStore.writeFile(getOutputKey({teamId, id}, fileName), filePath);
    }
  });
  return {id, width, height};
}

async function attachCovers(dependencies: Dependencies, teamId: string): Promise<void> {
  for (const [title, drawCover] of Object.entries(coversByTitle)) {
    const {id} = await storeDrawing(dependencies, teamId, drawCover());
    await dependencies.database
      .update(items)
      .set({thumbnailKey: getPictureKey(teamId, id, 'large')})
      .where(and(eq(items.teamId, teamId), eq(items.title, title)));
  }
}

/** Adds the galleries, and gives the video and the PDF a cover. */
export async function createDemoGalleries(
  dependencies: Dependencies,
  teamId: string,
): Promise<void> {
  const {database} = dependencies;
  await attachCovers(dependencies, teamId);
  const categories = await listCategories(database, teamId);
  for (const {categoryName, title, caption, drawPictures} of demoGalleries) {
    const categoryId = categories.find(({name}) => name === categoryName)?.id ?? '';
    const versions = [{label: 'Standard', body: caption}];
    const {id} = await createItem(
      dependencies,
      {teamId},
      {categoryId, type: 'image', title, versions},
    );
    const pictures = await Promise.all(
      drawPictures().map(drawing => storeDrawing(dependencies, teamId, drawing)),
    );
    const [posterKey] = pictures.map(picture => getPictureKey(teamId, picture.id, 'medium'));
    await database
      .update(items)
      .set({pictures, posterKey, status: 'published'})
      .where(eq(items.id, id));
  }
}
