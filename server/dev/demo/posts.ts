import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {posts} from '../../src/db/schema/posts.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {getOutputKey} from '../../src/modules/media/keys.ts';

const HOUR_MS = 60 * 60 * 1000;

/** Speech from ffmpeg's flite filter. It was measured in advance, so loading needs no ffmpeg. */
const VOICE_NOTE_PATH = path.join(import.meta.dirname, 'voiceNote.m4a');
const voiceNoteMeasurements = {
  audioSec: 11,
  waveform: [
    0.04, 0.98, 1, 0.84, 0.11, 0.84, 0.34, 0.41, 0.31, 0.52, 0.71, 0.15, 0.71, 0.81, 0.79, 0.64,
    0.61, 0.78, 0.69, 0.03, 0.66, 0.69, 0.49, 0.78, 0.56, 0.52, 0.06, 0.45, 0.69, 0.75, 0.58, 0.32,
    0.5, 0.72, 0.81, 0.71, 0.46, 0.71, 0.65, 0.87, 0.58, 0.37, 0.5, 0.75, 0.73, 0.65, 0.61, 0,
  ],
};

export async function createDemoPosts(
  {database, mediaStore}: Dependencies,
  teamId: string,
  authorId: string,
): Promise<void> {
  const audioKey = getOutputKey({teamId, id: randomUUID()}, 'audio.m4a');
  await mediaStore.writeFile(audioKey, VOICE_NOTE_PATH);
  const demoPosts = [
    {
      ageHours: 2,
      text: 'Quick tip for today: follow up while your message is still fresh.',
      audioKey,
      ...voiceNoteMeasurements,
    },
    {
      ageHours: 26,
      text: 'I rewrote the price scripts. Try the short version first and tell me how it goes.',
    },
    {ageHours: 75, text: 'Three of you met your goals every day this week. Thank you all!'},
    {
      ageHours: 240,
      text: 'Welcome to Team Summit. Everything you need to start a conversation is in the library.',
    },
  ];
  await database.insert(posts).values(
    demoPosts.map(({ageHours, ...content}) => ({
      id: randomUUID(),
      teamId,
      authorId,
      createdAt: new Date(Date.now() - ageHours * HOUR_MS),
      ...content,
    })),
  );
}
