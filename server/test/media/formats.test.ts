import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {beforeEach, describe, expect, test} from 'vitest';
import {createItem, createLeader} from '../support/factories.ts';
import {
  createImage,
  generateAudio,
  generateMedia,
  generatePdf,
  generateVideo,
  probeMedia,
  rewriteMedia,
} from '../support/mediaFiles.ts';
import {sendFile} from '../support/tusClient.ts';
import {
  createFileItem,
  downloadFile,
  getLibraryItem,
  uploadItemFile,
  waitForCompletion,
} from '../support/uploads.ts';

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function getFailureMessage(type, content) {
  const item = await createFileItem(leader, type, content);
  expect(item).toMatchObject({status: 'draft', mediaPath: null, upload: {status: 'failed'}});
  return item.upload.errorMessage;
}

describe('video', () => {
  const HEVC = '-c:v libx265 -tag:v hvc1 -preset ultrafast -x265-params log-level=none';

  async function transcodeVideo(content) {
    const item = await createFileItem(leader, 'video', content);
    expect(item).toMatchObject({status: 'published', upload: null});
    await waitForCompletion(item);
    return downloadFile(leader, (await getLibraryItem(leader, item)).mediaPath);
  }

  async function getOutputStreams(content) {
    return (await probeMedia(await transcodeVideo(content))).streams;
  }

  test('an iPhone HEVC .MOV becomes H.264 with AAC', async () => {
    const options = `-f lavfi -i sine=d=2 -pix_fmt yuv420p ${HEVC}`;
    expect(
      await getOutputStreams(await generateVideo({size: '64x64', options, extension: 'mov'})),
    ).toMatchObject([{codec_name: 'h264', pix_fmt: 'yuv420p'}, {codec_name: 'aac'}]);
  });

  test.each(['arib-std-b67', 'smpte2084'])(
    '10-bit HDR (%s) becomes 8-bit BT.709',
    async transfer => {
      const options = `-pix_fmt yuv420p10le -color_primaries bt2020 -colorspace bt2020nc -color_trc ${transfer} ${HEVC}`;
      expect(
        await getOutputStreams(await generateVideo({size: '64x64', options, extension: 'mov'})),
      ).toMatchObject([{pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709'}]);
    },
  );

  test.each(['arib-std-b67', 'smpte2084'])(
    'HDR (%s) without other color tags is accepted',
    async transfer => {
      const options = `-pix_fmt yuv420p10le -color_trc ${transfer} ${HEVC}`;
      expect(await getOutputStreams(await generateVideo({size: '64x64', options}))).toMatchObject([
        {color_transfer: 'bt709'},
      ]);
    },
  );

  test('anamorphic video gets square pixels, in its poster too', async () => {
    const video = await generateVideo({size: '144x108', options: '-vf setsar=4/3'});
    const item = await createFileItem(leader, 'video', video);
    const {streams} = await probeMedia(await downloadFile(leader, item.mediaPath));
    const poster = await sharp(await downloadFile(leader, item.thumbnailPath)).metadata();
    expect(streams).toMatchObject([{width: 192, height: 108, sample_aspect_ratio: '1:1'}]);
    expect(poster).toMatchObject({width: 192, height: 108});
  });

  test('the default audio track is chosen over a silent first one', async () => {
    const options =
      '-f lavfi -i anullsrc=d=2 -f lavfi -i sine=d=2 -map 0 -map 1 -map 2 -disposition:a:0 0 -disposition:a:1 default';
    const output = await transcodeVideo(await generateVideo({options}));
    const samples = await rewriteMedia(output, '-f s8', 'pcm');
    expect(Math.max(...new Int8Array(samples.subarray(0, 20_000)))).toBeGreaterThan(5);
  });

  test.each([
    ['avi', '-c:v mpeg4 -c:a pcm_s16le'],
    ['wmv', '-c:v wmv2 -c:a wmav2'],
    ['m2ts', '-r 25 -c:v libx264 -flags +ildct+ilme -pix_fmt yuv420p -c:a ac3'],
    ['mpg', '-r 25'],
  ])('a .%s file becomes H.264 with AAC', async (extension, codecOptions) => {
    const video = await generateVideo({options: `-f lavfi -i sine=d=2 ${codecOptions}`, extension});
    expect(await getOutputStreams(video)).toMatchObject([
      {codec_name: 'h264', width: 64, height: 36},
      {codec_name: 'aac'},
    ]);
  });

  test('60 frames a second become 30', async () => {
    expect(await getOutputStreams(await generateVideo({options: '-r 60'}))).toMatchObject([
      {avg_frame_rate: '30/1'},
    ]);
  });

  test('rotation metadata becomes upright pixels', async () => {
    const rotatedVideo = await generateVideo();
    // The track header's matrix for a quarter turn, in 16.16 fixed point.
    const matrixOffset = rotatedVideo.indexOf('tkhd') + 44;
    [0, 1, 0, -1, 0].forEach((value, index) =>
      rotatedVideo.writeInt32BE(value * 65536, matrixOffset + index * 4),
    );
    const [stream] = await getOutputStreams(rotatedVideo);
    expect([stream.width, stream.height, stream.side_data_list]).toEqual([36, 64, undefined]);
  });

  test('a silent video is published without audio', async () => {
    expect(await getOutputStreams(await generateVideo())).toMatchObject([{codec_type: 'video'}]);
  });

  test.each([
    ['101x57', 100, 56],
    ['1920x1080', 1280, 720],
    ['1080x1920', 720, 1280],
  ])('%s becomes %ix%i', async (size, width, height) => {
    const video = await generateVideo({size, durationSec: 0.5, options: '-preset ultrafast'});
    expect(await getOutputStreams(video)).toMatchObject([{width, height}]);
  });

  test('location metadata is removed', async () => {
    const video = await generateVideo({options: '-metadata location=+52.2297+021.0122/'});
    expect((await probeMedia(video)).format.tags).toHaveProperty('location');
    expect((await probeMedia(await transcodeVideo(video))).format.tags).not.toHaveProperty(
      'location',
    );
  });

  test('the index precedes the media data', async () => {
    const output = await transcodeVideo(await generateVideo());
    expect(output.indexOf('moov')).toBeLessThan(output.indexOf('mdat'));
  });

  test('the duration is probed', async () => {
    const item = await createFileItem(leader, 'video', await generateVideo({durationSec: 7}));
    expect(item.durationSec).toBe(7);
  });

  test('a frame becomes the poster', async () => {
    const item = await createFileItem(leader, 'video', await generateVideo());
    const poster = await sharp(await downloadFile(leader, item.thumbnailPath)).metadata();
    expect(poster).toMatchObject({format: 'jpeg', width: 64});
  });

  test('a file named "Łódź #1.mp4" is published', async () => {
    const draft = await createItem(leader, {type: 'video'});
    const item = await uploadItemFile(leader, draft, await generateVideo(), 'Łódź #1.mp4');
    expect(item.status).toBe('published');
  });

  test.each([
    ['at the end', ''],
    ['at the front', '-movflags +faststart'],
  ])('a truncated video with its index %s is refused', async (_, options) => {
    const video = await rewriteMedia(await generateVideo({durationSec: 30}), `-c copy ${options}`);
    expect(await getFailureMessage('video', video.subarray(0, video.length * 0.7))).toContain(
      'incomplete',
    );
  });

  test('audio in an MP4 container is refused', async () => {
    expect(await getFailureMessage('video', await generateAudio(1, 'mp4'))).toContain('no picture');
  });

  test('a playlist is refused', async () => {
    const playlist = Buffer.from("ffconcat version 1.0\nfile 'other.mp4'\n");
    expect(await getFailureMessage('video', playlist)).toContain("isn't a video");
  });
});

describe('PDF', () => {
  test('the first page becomes the poster', async () => {
    const item = await createFileItem(leader, 'pdf', generatePdf());
    const poster = await sharp(await downloadFile(leader, item.thumbnailPath)).metadata();
    expect(poster).toMatchObject({format: 'jpeg', height: 1280});
  });

  test('a mislabeled file is refused', async () => {
    expect(await getFailureMessage('pdf', await createImage().png().toBuffer())).toBe(
      "That file isn't a PDF.",
    );
  });

  test('a truncated file is refused', async () => {
    expect(await getFailureMessage('pdf', generatePdf().subarray(0, 400))).toContain('incomplete');
  });

  test('a password-protected file is refused', async () => {
    const hash = `<${'ab'.repeat(32)}>`;
    const trailerEntries = `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>>`;
    expect(await getFailureMessage('pdf', generatePdf({trailerEntries}))).toContain('password');
  });
});

describe('thumbnail', () => {
  async function sendThumbnail(content) {
    const item = await createItem(leader);
    const {response} = await sendFile(leader, {uploadType: 'thumbnail', itemId: item.id}, content);
    return {response, item: await getLibraryItem(leader, item)};
  }

  async function getStoredMetadata(content) {
    const {item} = await sendThumbnail(content);
    return sharp(await downloadFile(leader, item.thumbnailPath)).metadata();
  }

  function createRotatedPhoto() {
    return createImage(40, 20).withMetadata({orientation: 6}).jpeg().toBuffer();
  }

  test('EXIF rotation is applied', async () => {
    expect(await getStoredMetadata(await createRotatedPhoto())).toMatchObject({
      width: 20,
      height: 40,
    });
  });

  test('EXIF data is removed', async () => {
    expect((await getStoredMetadata(await createRotatedPhoto())).exif).toBeUndefined();
  });

  test('a HEIC photo becomes a JPEG', async () => {
    const photo = await readFile(new URL('../fixtures/gradient.heic', import.meta.url));
    expect(await getStoredMetadata(photo)).toMatchObject({format: 'jpeg', width: 64, height: 32});
  });

  test('an SVG is refused with a problem document', async () => {
    const {response} = await sendThumbnail(
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    );
    expect(response.type).toBe('application/problem+json');
    expect(response.body).toMatchObject({status: 400, code: 'file_type_unsupported'});
  });

  test('a truncated picture leaves the item without a thumbnail', async () => {
    const photo = await createImage(400, 400).jpeg().toBuffer();
    const {response, item} = await sendThumbnail(photo.subarray(0, photo.length / 2));
    expect([response.body.code, item.thumbnailPath]).toEqual(['file_damaged', null]);
  });
});

describe('voice note', () => {
  async function getRefusalCode(content) {
    return (await sendFile(leader, {uploadType: 'voice_note'}, content)).response.body.code;
  }

  test('a recording over 3 minutes is refused', async () => {
    expect(await getRefusalCode(await generateAudio(190))).toBe('voice_note_too_long');
  });

  test('a file without audio is refused', async () => {
    expect(await getRefusalCode(await generateVideo())).toBe('file_type_unsupported');
  });

  test("a browser's WebM recording is accepted", async () => {
    const recording = await generateMedia('-f lavfi -i sine=d=1 -live 1', 'webm');
    expect((await sendFile(leader, {uploadType: 'voice_note'}, recording)).response.status).toBe(
      204,
    );
  });
});
