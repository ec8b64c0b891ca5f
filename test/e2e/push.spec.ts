// Both fakes pass messages on, so these tests run the release `PushSender` and `PushService`.
import {callApi, createItem, createLeader, createShare} from './support/api';
import {expect, getVisibleText, pressButton, test} from './support/app';

let leader;
let share;
let app;
test.beforeEach(async ({openApp}) => {
  leader = await createLeader();
  share = await createShare(leader, await createItem(leader), {recipientName: 'Sam'});
  app = await openApp(leader);
  await pressButton(app, 'Notify me');
  // Reloads so that the device's registration cannot finish before the test waits for it.
  await Promise.all([app.waitForResponse(/push-messages/), app.reload()]);
});

function getNotifications() {
  return app.getByRole('button', {name: 'Sam opened your message'});
}

function runBackgroundFetch() {
  return app.evaluate(() => window.runBackgroundFetch());
}

test('tapping a notification opens Share Detail', async ({page: recipientPage}) => {
  await recipientPage.goto(share.url);

  await getNotifications().click();

  await expect(getVisibleText(app, 'Good time to follow up. Sam opened it.')).toBeVisible();
});

test('a background fetch does not repeat what the socket delivered', async ({
  page: recipientPage,
}) => {
  await recipientPage.goto(share.url);
  await getNotifications().waitFor();

  await runBackgroundFetch();

  await expect(getNotifications()).toHaveCount(1);
});

test('without a socket, a background fetch delivers the stored message', async ({
  page: recipientPage,
}) => {
  await app.routeWebSocket(/socket\.io/, socket => socket.close());
  await app.reload();
  await recipientPage.goto(share.url);
  await expect
    .poll(async () => (await callApi(leader, 'GET', '/push-messages')).messages)
    .toHaveLength(1);
  await expect(getNotifications()).toHaveCount(0);

  await runBackgroundFetch();

  await expect(getNotifications()).toHaveCount(1);
});
