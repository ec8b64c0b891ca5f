import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createLeader, createMember} from '../support/factories.ts';
import {generateAudio, generateMedia, probeMedia} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {anonymousClient} from '../support/testServer.ts';
import {downloadFile, getSignedPath, uploadVoiceNote} from '../support/uploads.ts';

let leader;
let member;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
});

function sendPost(user, overrides = {}) {
  return user.client.post('/posts').send({id: randomUUID(), text: 'Great week!', ...overrides});
}

async function createPost(user, overrides = {}) {
  return (await sendPost(user, overrides).expect(201)).body;
}

async function createVoicePost(audio) {
  return createPost(leader, {text: null, uploadId: await uploadVoiceNote(leader, await audio)});
}

async function listPosts(user, cursor?) {
  return (await user.client.get('/posts').query({cursor}).expect(200)).body;
}

async function waitUntilFileIsDeleted(signedPath) {
  await expect
    .poll(async () => (await anonymousClient.get(signedPath)).status, {timeout: 20_000})
    .toBe(404);
}

describe('posting', () => {
  test("a member sees the leader's posts, newest first", async () => {
    await createPost(leader, {text: 'First'});
    await createPost(leader, {text: 'Second'});
    expect((await listPosts(member)).posts).toMatchObject([
      {text: 'Second', authorName: 'Jordan Okafor', audioPath: null},
      {text: 'First'},
    ]);
  });

  test('another team sees no post', async () => {
    await createPost(leader);
    expect((await listPosts(await createLeader())).posts).toEqual([]);
  });

  test.each([
    ['blank text without a recording', ' \n '],
    ['text over 1,000 characters', 'a'.repeat(1001)],
  ])('refuses %s', async (_name, text) => {
    const {body} = await sendPost(leader, {text});
    expect(body).toMatchObject({status: 400, fieldErrors: [{field: 'text'}]});
  });

  test("another team's post ID gives 409", async () => {
    const {id} = await createPost(await createLeader());
    expect((await sendPost(leader, {id})).status).toBe(409);
  });

  test('paging returns every post once', async () => {
    const createdPosts = await Promise.all(Array.from({length: 35}, () => createPost(leader)));
    const firstPage = await listPosts(member);
    const secondPage = await listPosts(member, firstPage.nextCursor);
    const listedIds = [...firstPage.posts, ...secondPage.posts].map(post => post.id);
    expect(listedIds.sort()).toEqual(createdPosts.map(post => post.id).sort());
  });

  test('a member receives feed:post once, also after a retry', async () => {
    const {getEvents} = await connectSocket(member);
    const firstPost = await createPost(leader);
    await createPost(leader, {id: firstPost.id});
    const secondPost = await createPost(leader);
    await expect.poll(() => getEvents('feed:post')).toEqual([firstPost, secondPost]);
  });
});

describe('voice notes', () => {
  test('a member downloads the whole recording', async () => {
    const {audioPath, audioSec} = await createVoicePost(generateAudio(20));
    const {format} = await probeMedia(await downloadFile(member, audioPath));
    expect([audioSec, Math.round(format.duration)]).toEqual([20, 20]);
  });

  test("the waveform follows the recording's loudness", async () => {
    const toneThenSilence = generateMedia('-f lavfi -i sine=d=2 -af apad=pad_dur=2', 'm4a');
    const {waveform} = await createVoicePost(toneThenSilence);
    expect([waveform.at(2), waveform.at(-2)].map(Math.round)).toEqual([1, 0]);
  });

  test('simultaneous retries create one post', async () => {
    const uploadId = await uploadVoiceNote(leader, await generateAudio());
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => createPost(leader, {id, uploadId})));
    expect((await listPosts(member)).posts).toHaveLength(1);
  });

  test("another team's upload is refused, and nothing is posted", async () => {
    const uploadId = await uploadVoiceNote(await createLeader(), await generateAudio());
    await sendPost(leader, {uploadId}).expect(404);
    expect((await listPosts(member)).posts).toEqual([]);
  });
});

describe('deleting', () => {
  test('a deleted post leaves the list', async () => {
    const {id} = await createPost(leader);
    await leader.client.delete(`/posts/${id}`).expect(204);
    expect((await listPosts(member)).posts).toEqual([]);
  });

  test('a member receives feed:deleted', async () => {
    const {id} = await createPost(leader);
    const {getEvents} = await connectSocket(member);
    await leader.client.delete(`/posts/${id}`);
    await expect.poll(() => getEvents('feed:deleted')).toEqual([{postId: id}]);
  });

  test('the recording is deleted with its post', async () => {
    const {id, audioPath} = await createVoicePost(generateAudio());
    const signedPath = await getSignedPath(member, audioPath);
    await leader.client.delete(`/posts/${id}`);
    await waitUntilFileIsDeleted(signedPath);
  });

  test("a member receives feed:deleted when the author's account is deleted", async () => {
    const {id} = await createPost(leader);
    const {getEvents} = await connectSocket(await createMember(leader));
    await leader.client.put('/team/leader').send({userId: member.userId}).expect(204);
    await leader.client.delete('/me').expect(204);
    await expect.poll(() => getEvents('feed:deleted')).toEqual([{postId: id}]);
  });

  test("deleting a former leader's account erases their posts", async () => {
    await createPost(leader);
    await leader.client.put('/team/leader').send({userId: member.userId}).expect(204);
    await leader.client.delete('/me').expect(204);
    expect((await listPosts(member)).posts).toEqual([]);
  });
});
