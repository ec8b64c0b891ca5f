import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {beforeEach, expect, test} from 'vitest';
import {withConvertedPicture} from '../../src/modules/ingestion/processing/convertPicture.ts';
import {getMediaPath, getOutputKey} from '../../src/modules/media/keys.ts';
import {findUpload} from '../../src/modules/media/uploadRows.ts';
import {createLeader} from '../support/factories.ts';
import {createImage} from '../support/mediaFiles.ts';
import {database} from '../support/testServer.ts';
import {getUploadId, sendFile} from '../support/tusClient.ts';
import {downloadFile} from '../support/uploads.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function uploadPicture(content) {
  const {location, response} = await sendFile(leader, {uploadType: 'picture'}, content);
  return {response, upload: await findUpload(database, getUploadId(location))};
}

async function getMetadata(upload, fileName) {
  return sharp(await downloadFile(leader, getMediaPath(getOutputKey(upload, fileName)))).metadata();
}

function convertBody(content, size) {
  return withConvertedPicture(leader.userId, content, size, async filePath =>
    sharp(await readFile(filePath)).metadata(),
  );
}

test('a picture is stored uncropped in three sizes', async () => {
  const {upload} = await uploadPicture(await createImage(3000, 1500).jpeg().toBuffer());
  expect(upload).toMatchObject({status: 'ready', width: 2048, height: 1024});
  expect(await getMetadata(upload, 'medium.jpg')).toMatchObject({width: 1080, height: 540});
  expect(await getMetadata(upload, 'small.jpg')).toMatchObject({width: 320, height: 160});
});

test.each([
  ['a progressive JPEG', () => createImage().jpeg({progressive: true})],
  ['an interlaced PNG', () => createImage().png({progressive: true})],
  ['a 16-bit gray PNG', () => createImage().toColourspace('grey16').png()],
  ['a CMYK JPEG', () => createImage().toColourspace('cmyk').jpeg()],
])('%s becomes an sRGB JPEG', async (_, createSource) => {
  const {upload} = await uploadPicture(await createSource().toBuffer());
  expect(await getMetadata(upload, 'image.jpg')).toMatchObject({space: 'srgb', width: 40});
});

test('a picture past the pixel limit is refused from its header', async () => {
  const photo = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(15_000, frameHeaderOffset + 5);
  photo.writeUInt16BE(15_000, frameHeaderOffset + 7);
  expect((await uploadPicture(photo)).response.body).toMatchObject({
    code: 'picture_too_large',
    title: 'A picture can have at most 210 megapixels.',
  });
});

test('a cropped picture is square', async () => {
  const photo = await createImage(40, 20).jpeg().toBuffer();
  expect(await convertBody(photo, {maxEdge: 32, isCropped: true})).toMatchObject({
    width: 32,
    height: 32,
  });
});

test('the PNG format keeps transparency', async () => {
  const logo = await createImage().ensureAlpha(0.5).png().toBuffer();
  expect((await convertBody(logo, {maxEdge: 32, format: 'png'})).hasAlpha).toBe(true);
});
