import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createCoLeader, createItem, createLeader, createMember} from '../support/factories.ts';
import {generateAudio} from '../support/mediaFiles.ts';
import {connectSocket} from '../support/sockets.ts';
import {insertMembers, removeMember} from '../support/teams.ts';
import {database} from '../support/testServer.ts';
import {uploadVoiceNote} from '../support/uploads.ts';

let leader, member;
beforeEach(async () => {
  leader = await createLeader();
  member = await createMember(leader);
});

function sendPost(overrides = {}, author = leader) {
  return author.client.post('/posts').send({id: randomUUID(), text: 'Call at 8', ...overrides});
}

async function createPost(overrides, author) {
  return (await sendPost(overrides, author).expect(201)).body;
}

function updatePost(post, update) {
  return leader.client.patch(`/posts/${post.id}`).send(update);
}

async function getFeed(user) {
  return (await user.client.get('/posts').expect(200)).body;
}

function markSeen(user, post) {
  return user.client.put(`/posts/${post.id}/view`).expect(204);
}

describe('a retry', () => {
  test('with edited text leaves one post, with that text', async () => {
    const {id} = await createPost();
    await createPost({id, text: 'Call at 9'});
    expect((await getFeed(member)).posts).toMatchObject([{text: 'Call at 9'}]);
  });

  test('with another recording replaces the first', async () => {
    const {id} = await createPost({
      uploadId: await uploadVoiceNote(leader, await generateAudio(2)),
    });
    await createPost({id, uploadId: await uploadVoiceNote(leader, await generateAudio(4))});
    expect((await getFeed(member)).posts).toMatchObject([{audioSec: 4}]);
  });
});

describe('editing', () => {
  test('members receive the new text, marked as edited', async () => {
    const post = await createPost();
    const {getEvents} = await connectSocket(member);
    await updatePost(post, {text: 'Call at 9'}).expect(200);
    await expect
      .poll(() => getEvents('feed:updated'))
      .toMatchObject([{text: 'Call at 9', editedAt: expect.any(String)}]);
  });

  test('a post without a voice note cannot lose its text', async () => {
    const {body} = await updatePost(await createPost(), {text: ' '});
    expect(body).toMatchObject({status: 400, fieldErrors: [{field: 'text'}]});
  });

  test('simultaneous pins leave one pinned post, which is not marked as edited', async () => {
    const posts = [await createPost(), await createPost(), await createPost()];
    await Promise.all(posts.map(post => updatePost(post, {isPinned: true}).expect(200)));
    const feed = await getFeed(member);
    expect(feed.posts.filter(post => post.isPinned)).toEqual([feed.pinnedPost]);
    expect(feed.pinnedPost.editedAt).toBeNull();
  });

  test("a co-leader's post is a former leader's only after their demotion", async () => {
    const coLeader = await createCoLeader(leader);
    expect((await createPost({}, coLeader)).isByFormerLeader).toBe(false);
    await leader.client.put(`/team/members/${coLeader.userId}/role`).send({role: 'member'});
    expect((await getFeed(member)).posts[0].isByFormerLeader).toBe(true);
  });
});

describe('an attached item', () => {
  test('is detached when it is deleted', async () => {
    const item = await createItem(leader);
    expect((await createPost({itemId: item.id})).itemId).toBe(item.id);
    await leader.client.delete(`/items/${item.id}`).expect(204);
    expect((await getFeed(member)).posts).toMatchObject([{itemId: null}]);
  });

  test("cannot be a draft or another team's", async () => {
    const draft = await createItem(leader, {type: 'video'});
    for (const item of [draft, await createItem(await createLeader())]) {
      expect((await sendPost({itemId: item.id})).body.code).toBe('item_not_found');
    }
  });
});

describe('views', () => {
  test('seeing a post counts for it and earlier ones, once, and not for its author', async () => {
    const [first, second, third] = [await createPost(), await createPost(), await createPost()];
    await markSeen(member, second);
    await markSeen(member, first);
    await markSeen(leader, third);
    expect((await getFeed(member)).seenUntil).toBe(second.createdAt);
    expect((await getFeed(leader)).viewerCounts).toEqual({
      [first.id]: 1,
      [second.id]: 1,
      [third.id]: 0,
    });
  });

  test('a removed member no longer counts', async () => {
    const post = await createPost();
    await markSeen(member, post);
    await removeMember(leader, member).expect(204);
    expect((await getFeed(leader)).viewerCounts).toEqual({[post.id]: 0});
  });

  test('a member gets no counts', async () => {
    await createPost();
    expect((await getFeed(member)).viewerCounts).toEqual({});
  });

  test('posts from before a member joined are not new', async () => {
    const {createdAt} = await createPost();
    expect((await getFeed(await createMember(leader))).seenUntil > createdAt).toBe(true);
  });
});

describe('notifications', () => {
  beforeEach(async () => {
    for (const {client} of [leader, member]) {
      await client.put('/device-token').send({token: randomUUID(), platform: 'ios'}).expect(204);
    }
  });

  async function listMessages(user) {
    return (await user.client.get('/push-messages').expect(200)).body.postMessages;
  }

  test('a running app gets one message, also after a retry and an edit', async () => {
    const {getEvents} = await connectSocket(member);
    const post = await createPost();
    await createPost({id: post.id});
    await updatePost(post, {text: 'Call at 9'});
    await expect.poll(() => getEvents('feed:updated')).toHaveLength(2);
    expect(getEvents('push:post')).toMatchObject([
      {postId: post.id, title: 'Jordan Okafor posted', body: 'Call at 8'},
    ]);
  });

  test('a closed app fetches the message until the post is seen', async () => {
    const post = await createPost();
    expect(await listMessages(member)).toMatchObject([{postId: post.id}]);
    await markSeen(member, post);
    expect(await listMessages(member)).toEqual([]);
  });

  test('the author fetches none', async () => {
    await createPost();
    expect(await listMessages(leader)).toEqual([]);
  });

  test('a member who muted posts gets the post but no message', async () => {
    await member.client.patch('/membership').send({arePostsMuted: true}).expect(204);
    const {getEvents} = await connectSocket(member);
    await updatePost(await createPost(), {isPinned: true});
    await expect.poll(() => getEvents('feed:updated')).toHaveLength(1);
    expect([getEvents('push:post'), await listMessages(member)]).toEqual([[], []]);
  });

  test('a post writes no row for each member', async () => {
    const countRows = async () => {
      const {rows} = await database.$client.query(
        `select sum((xpath('//count/text()', query_to_xml(format('select count(*) from %I', tablename),
           false, true, '')))[1]::text::int)::int as total from pg_tables where schemaname = 'public'`,
      );
      return rows[0].total;
    };
    await insertMembers(leader.team, 500);
    const initialCount = await countRows();
    await createPost();
    expect((await countRows()) - initialCount).toBe(1);
  });
});
