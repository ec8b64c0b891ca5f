import {randomUUID} from 'node:crypto';
import {callApi, createLeader, getDemoUser} from '../e2e/support/api';
import {expect, getField, getVisibleText, openTab, pressButton} from '../e2e/support/app';
import {recordUntil, test, WITH_MICROPHONE} from '../e2e/support/microphone';
import {captureScreen, failRequests, stallRequests} from './support/capture';

test('feed and composer', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'), WITH_MICROPHONE);
  await openTab(app, 'Feed');
  await app.getByRole('slider').click();
  await captureScreen(app, 'feed');

  await recordUntil(app, '0:03');
  await captureScreen(app, 'post-composer-recording');
  await pressButton(app, 'Stop recording');
  await getField(app, 'Your update').fill('Two minutes on how I answer the price question.');
  await captureScreen(app, 'post-composer');

  await failRequests(app, /\/posts$/);
  await pressButton(app, 'Post to the team');
  await expect(getVisibleText(app, /can't reach Pitchkey/)).toBeVisible();
  await captureScreen(app, 'post-composer-error');

  await app.reload();
  await openTab(app, 'Feed');
  await captureScreen(app, 'feed-unsaved-text');
  await pressButton(app, /^Draft:/);
  await captureScreen(app, 'post-composer-restored');
});

test('a playing voice note', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openTab(app, 'Feed');
  await pressButton(app, 'Play voice note');
  await expect(app.getByRole('slider')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await captureScreen(app, 'feed-playing', app.getByRole('slider'));
});

test('feed while offline', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openTab(app, 'Feed');
  await expect(app.getByRole('slider')).toBeVisible();
  await app.context().setOffline(true);
  await pressButton(app, 'Play voice note');
  await expect(getVisibleText(app, /didn't play/)).toBeVisible();
  await captureScreen(app, 'feed-offline', app.getByRole('slider'));
});

test('feed without posts, with long names and without a microphone', async ({openApp}) => {
  const leader = await createLeader('Maximiliana Featherstonehaugh-Cholmondeley de la Cruz');
  const app = await openApp(leader);
  await openTab(app, 'Feed');
  await expect(getVisibleText(app, 'No posts yet')).toBeVisible();
  await captureScreen(app, 'feed-empty');

  const text = `Register here: https://example.com/${'convention'.repeat(8)}\n\nSee you there!`;
  await callApi(leader, 'POST', '/posts', {id: randomUUID(), text});
  await expect(app.getByRole('button', {name: 'Post options'})).toBeVisible();
  await captureScreen(app, 'feed-long-names');

  await pressButton(app, 'Record a voice note');
  await expect(getVisibleText(app, /microphone is off/)).toBeVisible();
  await captureScreen(app, 'post-composer-refused');
});

for (const [state, interceptRequests, getIndicator] of [
  ['loading', stallRequests, app => app.getByRole('progressbar')],
  ['error', failRequests, app => app.getByRole('heading', {name: "That didn't load"})],
]) {
  test(`feed ${state}`, async ({openApp}) => {
    const app = await openApp();
    await interceptRequests(app, /\/posts$/);
    const {token} = await getDemoUser('member');
    await app.evaluate(value => localStorage.setItem('token', value), token);
    await app.reload();
    await openTab(app, 'Feed');
    await expect(getIndicator(app)).toBeVisible();
    await captureScreen(app, `feed-${state}`);
  });
}
