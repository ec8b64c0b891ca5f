import {callApi, createItem, createLeader, createShare, getDemoUser} from '../e2e/support/api';
import {getField, getVisibleText, openTab, pressButton, test} from '../e2e/support/app';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

async function openPeople(app) {
  await openTab(app, 'Shares');
  await openTab(app, 'People');
}

test('people and a contact', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'), {reducedMotion: 'reduce'});
  await captureWithText(app, 'Follow up next', 'people-home');
  await pressButton(app, /^See all \d/);
  await captureWithText(app, "Tom's sister", 'follow-ups');
  await pressButton(app, 'Back');

  await openPeople(app);
  await captureWithText(app, /^from yoga · Last sent/, 'people');
  await pressButton(app, /from yoga · Last sent/);
  await captureWithText(app, 'Timeline', 'contact');
  await pressButton(app, 'Pick a day');
  await captureWithText(app, 'Remind me on', 'contact-pick-day');
  await pressButton(app, 'Close');
  await pressButton(app, /Only you see this note/);
  await captureWithText(app, 'Edit details', 'contact-edit');
  await pressButton(app, 'Close');
  await pressButton(app, 'More actions');
  await pressButton(app, /^Merge with another/);
  await app.getByRole('dialog').getByText('Sam', {exact: true}).waitFor();
  await captureScreen(app, 'contact-merge');
});

test('no people, a new person and a long name', async ({openApp, page: recipientPage}) => {
  const leader = await createLeader();
  const app = await openApp(leader, {reducedMotion: 'reduce'});
  await openPeople(app);
  await captureWithText(app, 'Nobody here yet', 'people-empty');

  await pressButton(app, 'Add a person');
  await getField(app, 'Name').fill('Bartholomew Featherstonehaugh-Cholmondeley');
  await getField(app, 'Label').fill('from the Saturday morning running club');
  await getField(app, 'Phone number').fill('555 0100');
  await pressButton(app, 'Save');
  await captureScreen(app, 'people-add-invalid', getVisibleText(app, /country code/));
  await getField(app, 'Phone number').fill('+1 202 555 0143');
  await pressButton(app, 'Save');
  await pressButton(app, /Bartholomew/);
  await captureWithText(app, /Nothing sent yet/, 'contact-new-long');
  await pressButton(app, 'Back');

  const [{id: contactId}] = (await callApi(leader, 'GET', '/contacts')).contacts;
  const item = await createItem(leader);
  await recipientPage.goto((await createShare(leader, item, {recipientName: 'Dana'})).url);
  await recipientPage.goto((await createShare(leader, item, {contactId})).url);
  await openTab(app, 'Home');
  await pressButton(app, 'Dismiss Dana');
  await captureWithText(app, 'Dana was dismissed.', 'home-dismissed');
});

for (const [state, interceptRequests] of [
  ['loading', stallRequests],
  ['error', failRequests],
] as const) {
  test(`contacts ${state}`, async ({openApp}) => {
    const app = await openApp(await getDemoUser('member'));
    const placeholder =
      state === 'loading'
        ? app.getByRole('progressbar', {name: 'Loading'}).first()
        : getVisibleText(app, 'Try again');
    await interceptRequests(app, /\/contacts\b/);
    await pressButton(app, /^Maria.*from yoga.*Due/);
    await placeholder.waitFor();
    await captureScreen(app, `contact-${state}`);
    await pressButton(app, 'Back');
    await openPeople(app);
    await placeholder.waitFor();
    await captureScreen(app, `people-${state}`);
  });
}
