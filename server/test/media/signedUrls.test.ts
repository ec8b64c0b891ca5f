import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {hasValidSignature, signPath} from '../../src/modules/media/signedUrls.ts';
import {createLeader, createMember} from '../support/factories.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {anonymousClient, dependencies} from '../support/testServer.ts';
import {createFileItem, downloadFile, getSignedPath} from '../support/uploads.ts';

const pdf = generatePdf();
const {SECRET_KEY} = dependencies.config;
const HOUR_MS = 3_600_000;

let leader;
let mediaPath;
let signedPath;
beforeAll(async () => {
  leader = await createLeader();
  ({mediaPath} = await createFileItem(leader, 'pdf', pdf));
  signedPath = await getSignedPath(leader, mediaPath);
});

function requestRange(range) {
  return anonymousClient.get(signedPath).set('Range', range).responseType('blob');
}

test('a member downloads the file', async () => {
  expect((await downloadFile(await createMember(leader), mediaPath)).equals(pdf)).toBe(true);
});

test("another team's path gives 404", async () => {
  const {client} = await createLeader();
  expect((await client.post('/media-urls').send({path: mediaPath})).status).toBe(404);
});

test.each(['source/data', '../../x/document.pdf', 'document.exe'])(
  'the file name %s cannot be signed',
  async fileName => {
    const path = mediaPath.replace('document.pdf', fileName);
    expect((await leader.client.post('/media-urls').send({path})).status).toBe(404);
  },
);

test("a member's URL stops working when they are removed", async () => {
  const member = await createMember(leader);
  const memberPath = await getSignedPath(member, mediaPath);
  await leader.client.delete(`/team/members/${member.userId}`).expect(204);
  expect((await anonymousClient.get(memberPath)).status).toBe(403);
});

test("a member's URL without its membershipId gives 403", async () => {
  const editedPath = signedPath.replace(/&membershipId=.+/, '');
  expect((await anonymousClient.get(editedPath)).status).toBe(403);
});

test('the stable path alone gives 403', async () => {
  expect((await anonymousClient.get(mediaPath)).status).toBe(403);
});

test.each([
  [23, 200],
  [26, 403],
])('a URL that was signed %i hours ago gives %i', async (ageHours, status) => {
  const {signedPath: oldPath} = signPath(SECRET_KEY, mediaPath, {
    nowMs: Date.now() - ageHours * HOUR_MS,
  });
  expect((await anonymousClient.get(oldPath)).status).toBe(status);
});

test('a signature is invalid for any other path or expiry', () => {
  const query = Object.fromEntries(new URLSearchParams(signedPath.split('?')[1]));
  fc.assert(
    fc.property(fc.string({minLength: 1}), suffix => {
      expect(hasValidSignature(SECRET_KEY, mediaPath + suffix, query)).toBe(false);
      expect(
        hasValidSignature(SECRET_KEY, mediaPath, {...query, expires: query.expires + suffix}),
      ).toBe(false);
    }),
  );
});

test.each([
  ['bytes=0-1', 0, 1],
  ['bytes=100-', 100, pdf.length - 1],
  ['bytes=-10', pdf.length - 10, pdf.length - 1],
])('%s gives 206 with those bytes', async (range, start, end) => {
  const response = await requestRange(range)
    .expect(206)
    .expect('Content-Range', `bytes ${start}-${end}/${pdf.length}`);
  expect(response.body).toEqual(pdf.subarray(start, end + 1));
});

test('a range past the end gives 416', async () => {
  expect((await requestRange(`bytes=${pdf.length}-`)).status).toBe(416);
});

test('HEAD gives the type and length', async () => {
  expect((await anonymousClient.head(signedPath)).headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-length': String(pdf.length),
  });
});
