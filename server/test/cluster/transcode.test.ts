import {readdir} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {generateMedia, probeMedia} from '../support/mediaFiles.ts';
import {
  downloadItemFile,
  signInLeader,
  switchServer,
  uploadDraft,
} from '../support/processUsers.ts';
import {createInstallation, startServerProcess} from '../support/serverProcess.ts';

const DURATION_SEC = 20;
const RESTART_TIMEOUT_MS = 120_000;

/** Takes seconds to transcode, so that a signal arrives in the middle. */
const video = await generateMedia(
  `-f lavfi -i testsrc2=s=1280x720:r=30:d=${DURATION_SEC} -preset ultrafast -crf 35`,
);

async function isTranscoding({temporaryDirectory}) {
  // ffmpeg's files can disappear during the listing.
  const paths = await readdir(temporaryDirectory, {recursive: true}).catch(() => []);
  return paths.some(path => path.endsWith('video-small.mp4'));
}

test.each(['SIGKILL', 'SIGTERM'])(
  'a transcode that %s interrupts restarts within two minutes and is published',
  {timeout: 300_000},
  async signal => {
    const installation = await createInstallation();
    const server = await startServerProcess(installation);
    const leader = await signInLeader(server);
    const draft = await uploadDraft(leader, video, 'video');
    await expect.poll(() => isTranscoding(server)).toBe(true);
    await server.stop(signal);

    const nextServer = await startServerProcess(installation);
    await expect.poll(() => isTranscoding(nextServer), {timeout: RESTART_TIMEOUT_MS}).toBe(true);
    const output = await downloadItemFile(switchServer(leader, nextServer), draft, 120_000);
    expect(Number((await probeMedia(output)).format.duration)).toBeCloseTo(DURATION_SEC, 0);
  },
);
