import {rm, symlink} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, expect, test} from 'vitest';
import {getSourceKey} from '../../src/modules/media/keys.ts';
import {
  createDraft,
  createShare,
  openLink,
  signInLeader,
  switchServer,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';
import {getUploadId, patchUpload, startUpload} from '../support/tusClient.ts';
import {startNginx} from './nginx.ts';

const BODY = Buffer.alloc(500 * 1024);
/** Below the 60 seconds for which nginx waits on a blocked connection. */
const LINK_TIMEOUT_MS = 20_000;

let server, proxy, leader, share, location;

beforeEach(async () => {
  server = await startServerProcess(await createInstallation());
  proxy = await startNginx(server);
  leader = switchServer(await signInLeader(server), proxy);
  share = await createShare(leader);
  location = await startUpload(leader, await createDraft(leader), 10 * BODY.length);
});

async function fillDisk() {
  const sourceKey = getSourceKey({teamId: leader.team.id, id: getUploadId(location)});
  const sourcePath = path.join(server.environment.MEDIA_DIRECTORY, sourceKey);
  await rm(sourcePath);
  await symlink('/dev/full', sourcePath);
}

test.each([
  ['a full disk', 503, () => fillDisk().then(() => patchUpload(leader, location, BODY))],
  ['a wrong offset', 409, () => patchUpload(leader, location, BODY, 7)],
  [
    'an oversized JSON body',
    413,
    () => leader.client.post('/items').type('json').send(BODY.toString()),
  ],
  ['a missing session', 401, () => proxy.client.post('/library/imports').send(BODY)],
])(
  'behind nginx, a link opens after a body was refused for %s',
  async (_cause, expectedStatus, sendRequest) => {
    // nginx reuses the connection only if it sent the whole body before the refusal, which is a race.
    for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
      expect((await sendRequest()).status).toBe(expectedStatus);
      await openLink(proxy, share).timeout(LINK_TIMEOUT_MS).expect(200);
    }
  },
);
