import {beforeEach, expect, test} from 'vitest';
import {claimVoiceNote} from '../../src/modules/media/service.ts';
import {getCaller} from '../support/activities.ts';
import {createLeader} from '../support/factories.ts';
import {generateAudio} from '../support/mediaFiles.ts';
import {database} from '../support/testServer.ts';
import {uploadVoiceNote} from '../support/uploads.ts';

let leader;

beforeEach(async () => {
  leader = await createLeader();
});

async function claimAs(user, uploadId) {
  return claimVoiceNote(database, await getCaller(user), uploadId);
}

test('a claim returns the measured duration and a waveform', async () => {
  const {audioSec, waveform} = await claimAs(
    leader,
    await uploadVoiceNote(leader, await generateAudio(20)),
  );
  expect([audioSec, waveform.length, Math.max(...waveform)]).toEqual([20, 48, 1]);
});

test('an upload can be claimed once', async () => {
  const uploadId = await uploadVoiceNote(leader, await generateAudio());
  await claimAs(leader, uploadId);
  await expect(claimAs(leader, uploadId)).rejects.toThrow('no usable upload');
});

test("another user's upload is refused", async () => {
  const uploadId = await uploadVoiceNote(leader, await generateAudio());
  await expect(claimAs(await createLeader(), uploadId)).rejects.toThrow('no usable upload');
});
