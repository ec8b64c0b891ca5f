import {expect} from 'vitest';
import {createItem} from './factories.ts';
import {createImage} from './mediaFiles.ts';
import {getUploadId, sendFile} from './tusClient.ts';

/** Returns the upload ID that `putPictures` names. */
export async function uploadPicture(leader, content?: Buffer) {
  const picture = content ?? (await createImage().jpeg().toBuffer());
  const {location, response} = await sendFile(leader, {uploadType: 'picture'}, picture);
  expect(response.status).toBe(204);
  return getUploadId(location);
}

export function putPictures(leader, item, pictureIds: string[]) {
  return leader.client.put(`/items/${item.id}/pictures`).send({pictureIds});
}

/** A published image item with one picture for each of `contents`. */
export async function createGallery(leader, contents: (Buffer | undefined)[] = [undefined]) {
  const item = await createItem(leader, {type: 'image', title: 'The starter kit'});
  const pictureIds = [];
  for (const content of contents) {
    pictureIds.push(await uploadPicture(leader, content));
  }
  return (await putPictures(leader, item, pictureIds).expect(200)).body;
}
