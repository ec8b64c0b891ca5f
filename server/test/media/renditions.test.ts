import {beforeEach, expect, test} from 'vitest';
import {createLeader, createMember} from '../support/factories.ts';
import {generateVideo, probeMedia} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {
  createFileItem,
  downloadFile,
  listStoredFiles,
  waitForCompletion,
} from '../support/uploads.ts';

const video = await generateVideo({size: '1280x720', options: '-preset ultrafast'});

let leader;
beforeEach(async () => {
  leader = await createLeader();
});

async function getHeight({mediaPath}) {
  return (await probeMedia(await downloadFile(leader, mediaPath))).streams[0].height;
}

test('members get the small rendition first, and then the large one', async () => {
  const {getEvents} = await connectSocket(await createMember(leader));
  await createFileItem(leader, 'video', video);
  const listReceivedItems = () => getEvents('item:updated').flatMap(({items}) => items);
  await expect.poll(listReceivedItems).toHaveLength(2);
  expect(await Promise.all(listReceivedItems().map(getHeight))).toEqual([360, 720]);
});

test('the source is deleted once both renditions exist', async () => {
  await waitForCompletion(await createFileItem(leader, 'video', video));
  await expect
    .poll(() => listStoredFiles(leader))
    .toEqual(['image.jpg', 'video-small.mp4', 'video.mp4']);
});

test('a small source has one rendition', async () => {
  await createFileItem(leader, 'video', await generateVideo());
  await expect.poll(() => listStoredFiles(leader)).toEqual(['image.jpg', 'video.mp4']);
});

test('deleting the item between the renditions leaves no file', async () => {
  const item = await createFileItem(leader, 'video', video);
  await leader.client.delete(`/items/${item.id}`).expect(204);
  await waitForCompletion(item);
  await expect.poll(() => listStoredFiles(leader)).toEqual([]);
});

test("the leader receives the conversion's progress, and a member does not", async () => {
  const leaderSocket = await connectSocket(leader);
  const memberSocket = await connectSocket(await createMember(leader));
  await createFileItem(leader, 'video', await generateVideo({durationSec: 10}));
  await expect
    .poll(() => leaderSocket.getEvents('upload:progress').at(-1)?.progressPct)
    .toBeGreaterThan(50);
  expect(memberSocket.getEvents('upload:progress')).toEqual([]);
});
