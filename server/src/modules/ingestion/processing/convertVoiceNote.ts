import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {limits} from '../../../limits.ts';
import {InvalidFileError} from '../../media/errors.ts';
import {
  createWrongTypeError,
  detectContentType,
  type ConversionInput,
  type ConversionResult,
} from './conversion.ts';
import {
  CONTAINER_CONTENT_TYPES,
  MP4_OUTPUT_OPTIONS,
  probeFile,
  roundDuration,
  runFfmpeg,
} from './ffmpeg.ts';

const WAVEFORM_BAR_COUNT = 48;
const SAMPLE_RATE_HZ = 8000;

/** A recorder stops slightly after its timer fires. */
const DURATION_TOLERANCE_SEC = 2;

/** The root mean square of each of 48 equal slices, relative to the loudest. */
function computeWaveform(samples: Int16Array): number[] {
  const sliceLength = samples.length / WAVEFORM_BAR_COUNT;
  const levels = Array.from({length: WAVEFORM_BAR_COUNT}, (_, index) => {
    const slice = samples.subarray(index * sliceLength, (index + 1) * sliceLength);
    const sumOfSquares = slice.reduce((sum, sample) => sum + sample * sample, 0);
    return Math.sqrt(sumOfSquares / Math.max(1, slice.length));
  });
  const maxLevel = Math.max(1, ...levels);
  return levels.map(level => Math.round((level / maxLevel) * 100) / 100);
}

export async function convertVoiceNote(input: ConversionInput): Promise<ConversionResult> {
  const {sourcePath, outputDirectory, signal} = input;
  const contentType = await detectContentType(sourcePath);
  const isContainer = CONTAINER_CONTENT_TYPES.includes(contentType);
  const audio = isContainer && (await probeFile(sourcePath, 'recording', signal)).audio;
  if (!audio) {
    throw createWrongTypeError("That file isn't a voice recording.", contentType);
  }

  // The duration is measured on decoded samples, because a container may declare none.
  const maxDurationSec = limits.voiceNoteSeconds + DURATION_TOLERANCE_SEC;
  const streamOptions = ['-map', `0:${audio.index}`, '-ac', '1', '-t', String(maxDurationSec + 1)];
  const audioPath = path.join(outputDirectory, 'audio.m4a');
  const samplesPath = path.join(outputDirectory, 'samples.pcm');
  await runFfmpeg(
    sourcePath,
    [
      ...[...streamOptions, '-c:a', 'aac', '-b:a', '64k', ...MP4_OUTPUT_OPTIONS, audioPath],
      ...[...streamOptions, '-ar', String(SAMPLE_RATE_HZ), '-f', 's16le', samplesPath],
    ],
    {noun: 'recording', timeoutMs: 40_000, signal},
  );
  const samples = new Int16Array(new Uint8Array(await readFile(samplesPath)).buffer);
  const durationSec = samples.length / SAMPLE_RATE_HZ;
  if (durationSec === 0) {
    throw new InvalidFileError('file_empty', 'That recording is empty.', 'sampleCount is 0');
  }
  if (durationSec > maxDurationSec) {
    throw new InvalidFileError(
      'voice_note_too_long',
      `A voice note can be at most ${limits.voiceNoteSeconds / 60} minutes long.`,
      `durationSec exceeds the limit of ${limits.voiceNoteSeconds}`,
    );
  }
  const audioSec = Math.min(roundDuration(durationSec), limits.voiceNoteSeconds);
  return {
    outputPaths: {'audio.m4a': audioPath},
    audio: {audioSec, waveform: computeWaveform(samples)},
  };
}
