import {expect, test} from 'vitest';
import {createMediaStore} from '../../src/modules/media/store/createMediaStore.ts';

test('an incomplete S3 configuration names the settings', async () => {
  await expect(createMediaStore({S3_BUCKET: 'pitchkey'})).rejects.toThrow('Set all of S3_ENDPOINT');
});

test('an unusable directory names MEDIA_DIRECTORY', async () => {
  const MEDIA_DIRECTORY = `${import.meta.filename}/media`;
  await expect(createMediaStore({MEDIA_DIRECTORY})).rejects.toThrow('MEDIA_DIRECTORY');
});
