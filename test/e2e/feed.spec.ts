import {randomUUID} from 'node:crypto';
import {callApi, createLeader, createMember, getDemoUser} from './support/api';
import {expect, getField, getVisibleText, openTab, pressButton} from './support/app';
import {recordUntil, test, WITH_MICROPHONE} from './support/microphone';
import {doubleTap} from './support/taps';

async function openFeed(openApp, user) {
  const app = await openApp(user, WITH_MICROPHONE);
  await openTab(app, 'Feed');
  return app;
}

/** Home stays mounted behind the Feed, and shows the latest post too. */
function getPostText(app, text) {
  return getVisibleText(app, text).last();
}

/** Presses play, and returns what was played. It listens first, so it cannot miss the end. */
async function playToEnd(app) {
  const listener = await app.evaluateHandle(() => ({
    playback: new Promise(resolve => {
      const handleEnd = ({target: {src, played, duration}}) =>
        resolve({src, duration, startSec: played.start(0), endSec: played.end(0)});
      document.addEventListener('ended', handleEnd, {capture: true});
    }),
  }));
  await pressButton(app, 'Play voice note');
  return listener.evaluate(({playback}) => playback);
}

function measurePeakLevel(app, url) {
  return app.evaluate(async audioUrl => {
    const bytes = await (await fetch(audioUrl)).arrayBuffer();
    const audio = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes);
    return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample));
  }, url);
}

/** Posts a recording of at least `elapsedText`, and returns a member's open Feed. */
async function postRecording(openApp, elapsedText) {
  const leader = await createLeader();
  const leaderApp = await openFeed(openApp, leader);
  await recordUntil(leaderApp, elapsedText);
  await pressButton(leaderApp, 'Stop recording');
  await pressButton(leaderApp, 'Post to the team');
  await leaderApp.getByRole('button', {name: 'Post options'}).waitFor();
  const [post] = (await callApi(leader, 'GET', '/posts')).posts;
  return {leader, post, memberApp: await openFeed(openApp, await createMember(leader))};
}

test('acceptance 9: a member plays a 20 s voice note for 20 s', async ({openApp}) => {
  test.slow();
  const {post, memberApp} = await postRecording(openApp, '0:20');
  const {startSec, endSec} = await playToEnd(memberApp);

  // The recording continues until Stop is pressed, so its length has no fixed upper bound.
  expect(post.audioSec).toBeGreaterThanOrEqual(20);
  expect(Math.abs(endSec - startSec - post.audioSec)).toBeLessThan(1);
});

test("a voice note holds the microphone's sound", async ({openApp}) => {
  const {memberApp} = await postRecording(openApp, '0:03');
  const {src} = await playToEnd(memberApp);
  expect(await measurePeakLevel(memberApp, src)).toBeGreaterThan(0.05);
});

test('a voice note keeps playing while the feed scrolls far away', async ({openApp}) => {
  const {leader, memberApp} = await postRecording(openApp, '0:05');
  for (let postIndex = 0; postIndex < 15; postIndex += 1) {
    await callApi(leader, 'POST', '/posts', {id: randomUUID(), text: 'A tip\n'.repeat(20)});
  }
  await memberApp.mouse.move(200, 400);
  await expect(async () => {
    await memberApp.mouse.wheel(0, 2000);
    await expect(memberApp.getByRole('slider')).toBeInViewport({timeout: 500});
  }).toPass();

  const playback = playToEnd(memberApp);
  await memberApp.getByRole('button', {name: 'Pause voice note'}).waitFor();
  // Scrolls to the top. It also moves the focus, which keeps a row mounted and which a tap lacks.
  await memberApp.getByRole('button', {name: 'Post options'}).first().focus();
  await expect(memberApp.getByRole('slider')).toHaveCount(0);

  expect((await playback).endSec).toBeGreaterThanOrEqual(5);
});

test('a double tap on play starts the voice note', async ({openApp}) => {
  const app = await openFeed(openApp, await getDemoUser('member'));
  await doubleTap(app.getByRole('button', {name: 'Play voice note'}));
  await expect(app.getByRole('button', {name: 'Pause voice note'})).toBeVisible();
});

test("a text post reaches a member's open feed", async ({openApp}) => {
  const leader = await createLeader();
  const memberApp = await openFeed(openApp, await createMember(leader));
  await expect(getVisibleText(memberApp, 'No posts yet')).toBeVisible();

  const leaderApp = await openFeed(openApp, leader);
  await pressButton(leaderApp, 'Write the first post');
  await getField(leaderApp, 'Your update').fill('Great week, <b>everyone</b>!');
  await pressButton(leaderApp, 'Post to the team');
  await expect(getPostText(memberApp, 'Great week, <b>everyone</b>!')).toBeVisible();
});

test("a deleted post leaves a member's open feed", async ({openApp}) => {
  const leader = await createLeader();
  await callApi(leader, 'POST', '/posts', {id: randomUUID(), text: 'Wrong team'});
  const memberApp = await openFeed(openApp, await createMember(leader));
  await expect(getPostText(memberApp, 'Wrong team')).toBeVisible();

  const leaderApp = await openFeed(openApp, leader);
  await pressButton(leaderApp, 'Post options');
  await pressButton(leaderApp, 'Delete post');
  await pressButton(leaderApp, 'Delete');
  await expect(getVisibleText(memberApp, 'No posts yet')).toBeVisible();
});

test('a post whose reply is lost keeps its text and recording, and is posted once', async ({
  openApp,
}) => {
  const leader = await createLeader();
  const app = await openFeed(openApp, leader);
  await recordUntil(app, '0:02');
  await pressButton(app, 'Stop recording');
  await getField(app, 'Your update').fill('Listen to this');
  await app.route(
    /\/posts$/,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );
  await pressButton(app, 'Post to the team');
  await expect(getVisibleText(app, /can't reach Pitchkey/)).toBeVisible();

  await pressButton(app, 'Post to the team');
  await expect(getField(app, 'Your update')).toBeHidden();
  expect((await callApi(leader, 'GET', '/posts')).posts).toMatchObject([
    {text: 'Listen to this', audioPath: expect.any(String)},
  ]);
});

test('the leader listens to a recording before posting it', async ({openApp}) => {
  const app = await openFeed(openApp, await createLeader());
  await recordUntil(app, '0:03');
  await pressButton(app, 'Stop recording');
  expect((await playToEnd(app)).endSec).toBeGreaterThan(2);
});

test('a tap on the middle of the waveform starts playback from there', async ({openApp}) => {
  const app = await openFeed(openApp, await getDemoUser('member'));
  await app.getByRole('slider').click();
  const {startSec, duration} = await playToEnd(app);
  expect(startSec / duration).toBeCloseTo(0.5, 1);
});
