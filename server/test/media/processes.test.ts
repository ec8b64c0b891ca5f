import {copyFile, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {runProcess} from '../../src/modules/ingestion/processing/processes.ts';
import {probeFile} from '../../src/modules/ingestion/processing/ffmpeg.ts';
import {resolvePackagePath} from '../../src/paths.ts';

const {signal} = new AbortController();

test('the format allowlist stops a playlist from reading another file', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitchkey-test-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  await copyFile(
    resolvePackagePath('dev/demo/media/customerStory.mp4'),
    path.join(directory, 'other.mp4'),
  );
  const playlistPath = path.join(directory, 'upload.mp4');
  await writeFile(playlistPath, "ffconcat version 1.0\nfile 'other.mp4'\n");
  await expect(probeFile(playlistPath, 'video', signal)).rejects.toThrow('ffprobe exited');
});

test('a process that exceeds its timeout is killed', async () => {
  const result = runProcess(process.execPath, ['-e', 'setInterval(() => {}, 1000)'], {
    timeoutMs: 50,
    signal,
  });
  await expect(result).rejects.toMatchObject({problem: {code: 'processing_timeout'}});
});

test('a missing program is not blamed on the file', async () => {
  await expect(
    runProcess('pitchkey-missing-program', [], {timeoutMs: 1000, signal}),
  ).rejects.toMatchObject({problem: {status: 503, code: 'converter_unavailable'}});
});
