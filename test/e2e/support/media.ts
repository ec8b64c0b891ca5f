import {expect} from '@playwright/test';
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {callApi, createItem, createShare, getDemoUser, serverUrl} from './api';

/** Returns the file that ffmpeg makes from the lavfi `source`. */
export async function generateMedia(source: string, fileName = 'video.mp4') {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-e2e-'));
  const outputPath = path.join(directory, fileName);
  try {
    await promisify(execFile)('ffmpeg', ['-f', 'lavfi', '-i', source, outputPath]);
    return await readFile(outputPath);
  } finally {
    await rm(directory, {recursive: true});
  }
}

/** Uploads `content` in the request that creates the upload, and returns the upload's ID. */
export async function uploadFile(leader, metadata: Record<string, string>, content: Buffer) {
  const response = await fetch(`${serverUrl}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${leader.token}`,
      'Content-Type': 'application/offset+octet-stream',
      'Tus-Resumable': '1.0.0',
      'Upload-Length': String(content.length),
      'Upload-Metadata': Object.entries(metadata)
        .map(([key, value]) => `${key} ${btoa(value)}`)
        .join(','),
    },
    body: content,
  });
  expect(response.status).toBe(201);
  return response.headers.get('Location').split('/').at(-1);
}

export async function createFileItem(leader, type: string, content: Buffer, overrides = {}) {
  const item = await createItem(leader, {type, title: 'Customer story', ...overrides});
  await uploadFile(leader, {uploadType: 'item', itemId: item.id}, content);
  await expect
    .poll(async () => (await callApi(leader, 'GET', '/library')).items, {timeout: 60_000})
    .toContainEqual(expect.objectContaining({id: item.id, status: 'published'}));
  return item;
}

export function createVideoItem(leader, content: Buffer, overrides = {}) {
  return createFileItem(leader, 'video', content, overrides);
}

/** Returns the demo member's untracked page of the first demo item of `type`. */
export async function getDemoPreviewUrl(type: string) {
  const member = await getDemoUser('member');
  const item = await findDemoItem(member, type);
  return (await callApi(member, 'GET', `/items/${item.id}/preview-url`)).url;
}

/** Shares as a demo member whose history no other test reads. */
export async function shareDemoItem(type: string) {
  const member = await callApi(null, 'POST', '/dev/sessions?email=noor@example.com');
  return createShare(member, await findDemoItem(member, type), {recipientName: 'Sam'});
}

async function findDemoItem(member, type: string) {
  const {items} = await callApi(member, 'GET', '/library');
  return items.find(item => item.type === type && !item.isTeamOnly);
}
