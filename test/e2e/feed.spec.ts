import {randomUUID} from 'node:crypto';
import {callApi, createLeader, createMember, getDemoUser} from './support/api';
import {expect, getField, getVisibleText, openTab, pressButton} from './support/app';
import {recordUntil, test, WITH_MICROPHONE} from './support/microphone';

async function openFeed(openApp, user) {
  const app = await openApp(user, WITH_MICROPHONE);
  await openTab(app, 'Feed');
  return app;
}

/** Home stays mounted behind the Feed, and shows the latest post too. */
function getPostText(app, text) {
  return getVisibleText(app, text).last();
}

test('acceptance 9: a member plays a 20 s voice note for 20 s', async ({openApp}) => {
  const leader = await createLeader();
  const leaderApp = await openFeed(openApp, leader);
  await recordUntil(leaderApp, '0:20');
  await pressButton(leaderApp, 'Stop recording');
  await pressButton(leaderApp, 'Post to the team');
  await expect(leaderApp.getByRole('button', {name: 'Delete post'})).toBeVisible();

  const memberApp = await openFeed(openApp, await createMember(leader));
  // Pressing Stop takes a moment, so the recording may round up.
  await expect(getPostText(memberApp, /^0:2[01]$/)).toBeVisible();
  await pressButton(memberApp, 'Play voice note');
  const playback = await memberApp.locator('audio').evaluate(async audio => {
    const bytes = await (await fetch(audio.src)).arrayBuffer();
    const decoded = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(bytes);
    await new Promise(resolve => audio.addEventListener('ended', resolve));
    return {
      playedSec: audio.played.end(0) - audio.played.start(0),
      peakLevel: decoded.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample)),
    };
  });

  expect(playback.playedSec).toBeGreaterThan(19.5);
  expect(playback.playedSec).toBeLessThan(21.5);
  expect(playback.peakLevel).toBeGreaterThan(0.05);
  await expect(memberApp.getByRole('button', {name: 'Play voice note'})).toBeVisible();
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
  await pressButton(app, 'Play voice note');
  await expect(getVisibleText(app, /^0:0[12] \/ 0:0\d$/)).toBeVisible();
});

test('a tap on the middle of the waveform starts playback from there', async ({openApp}) => {
  const app = await openFeed(openApp, await getDemoUser('member'));
  await app.getByRole('slider').click();
  await pressButton(app, 'Play voice note');
  const startFraction = await app.locator('audio').evaluate(async audio => {
    await new Promise(resolve => audio.addEventListener('ended', resolve));
    return audio.played.start(0) / audio.duration;
  });
  expect(startFraction).toBeCloseTo(0.5, 1);
});
