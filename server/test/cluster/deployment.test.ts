import {execFile} from 'node:child_process';
import {cp, mkdtemp, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import sharp from 'sharp';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {resolvePackagePath} from '../../src/paths.ts';
import {generatePdf} from '../support/mediaFiles.ts';
import {
  createShare,
  downloadItemFile,
  openLink,
  signInLeader,
  uploadDraft,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {sendFile} from '../support/tusClient.ts';

/** What docs/operations.md says a release needs. `dev/` and `test/` are not among them. */
const RELEASE_PATHS = [
  'package.json',
  'package-lock.json',
  'tsconfig.json',
  'tsconfig.build.json',
  'src',
  'migrations',
  'converters',
  'web',
];

const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-release-'));
afterAll(() => rm(directory, {recursive: true}));

function runNpm(npmArguments, environment = {}) {
  return promisify(execFile)('npm', npmArguments, {
    cwd: directory,
    env: {...process.env, ...environment},
  });
}

beforeAll(async () => {
  for (const name of RELEASE_PATHS) {
    await cp(resolvePackagePath(name), path.join(directory, name), {recursive: true});
  }
  await runNpm(['ci', '--omit=dev', '--prefer-offline', '--no-audit']);
  await runNpm(['run', 'build']);
}, 600_000);

let server, leader;
beforeEach(async () => {
  server = await startServerProcess(await createInstallation(), {
    command: ['npm', 'start'],
    cwd: directory,
  });
  leader = await signInLeader(server);
});

test('the release serves a page with its assets', async () => {
  const {text} = await openLink(server, await createShare(leader)).expect(200);
  const assetPaths = text.match(/\/assets\/[^"]+/g);
  expect(assetPaths).not.toBeNull();
  for (const assetPath of assetPaths) {
    await server.client.get(assetPath).expect(200);
  }
});

test('the release draws a preview card', async () => {
  const {text} = await openLink(server, await createShare(leader));
  const {body} = await server.client.get(text.match(/\/cards\/[^"]+/)[0]).expect(200);
  expect(await sharp(body).metadata()).toMatchObject({format: 'jpeg', width: 1200, height: 630});
});

test('the release publishes a PDF', async () => {
  const pdf = generatePdf();
  expect(await downloadItemFile(leader, await uploadDraft(leader, pdf))).toEqual(pdf);
});

test('the release converts a HEIC thumbnail', async () => {
  const image = await readFile(resolvePackagePath('test/fixtures/gradient.heic'));
  const {response} = await sendFile(
    leader,
    {uploadType: 'thumbnail', itemId: leader.item.id},
    image,
  );
  expect(response.status).toBe(204);
});

test("the release runs the operator's commands", async () => {
  const {stdout} = await runNpm(
    ['run', 'subscription', '--', 'end', '--email', leader.email],
    server.environment,
  );
  expect(stdout).toContain(`The grant for ${leader.email} ended`);
});
