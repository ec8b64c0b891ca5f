import {request as createRequest} from 'node:http';
import {Metadata} from '@tus/utils';
import {onTestFinished} from 'vitest';

export const TUS_HEADERS = {'Tus-Resumable': '1.0.0'};
export const PATCH_HEADERS = {...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream'};

export function postUpload(user, metadata, sizeBytes) {
  const lengthHeader =
    sizeBytes === undefined ? {'Upload-Defer-Length': 1} : {'Upload-Length': sizeBytes};
  return user.client
    .post('/media')
    .set({...TUS_HEADERS, ...lengthHeader, 'Upload-Metadata': Metadata.stringify(metadata)});
}

/** Returns the new upload's location. */
export async function startUpload(user, metadata, sizeBytes) {
  return (await postUpload(user, metadata, sizeBytes).expect(201)).headers.location;
}

export function getUploadId(location) {
  return location.split('/').at(-1);
}

export function patchUpload(user, location, chunk, offset = 0) {
  return user.client
    .patch(location)
    .set({...PATCH_HEADERS, 'Upload-Offset': offset})
    .send(chunk);
}

export function headUpload(user, location) {
  return user.client.head(location).set(TUS_HEADERS);
}

export async function getUploadOffset(user, location) {
  return Number((await headUpload(user, location).expect(200)).headers['upload-offset']);
}

export async function sendFile(user, metadata, content) {
  const location = await startUpload(user, metadata, content.length);
  return {location, response: await patchUpload(user, location, content)};
}

/** Announces all of `content`, sends its first `sentBytes`, and leaves the connection open. */
export function startStalledPatch(user, url, content, sentBytes) {
  const request = createRequest(url, {
    method: 'PATCH',
    headers: {
      ...PATCH_HEADERS,
      Authorization: `Bearer ${user.token}`,
      'Content-Length': content.length,
      'Upload-Offset': 0,
    },
  });
  request.on('error', () => undefined).write(content.subarray(0, sentBytes));
  onTestFinished(() => void request.destroy());
  return request;
}
