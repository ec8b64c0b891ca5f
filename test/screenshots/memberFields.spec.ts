import {callApi, createItem, createLeader} from '../e2e/support/api';
import {getField, getVisibleText, openItem, pressButton, test} from '../e2e/support/app';
import {openMemberFields} from '../e2e/support/memberFields';
import {captureScreen, captureWithText} from './support/capture';

async function createLeaderWithFields() {
  const leader = await createLeader();
  await callApi(leader, 'POST', '/team/member-fields', {name: 'Shop link', kind: 'link'});
  await callApi(leader, 'POST', '/team/member-fields', {name: 'Referral code', kind: 'text'});
  const body = 'Hi {first_name}, order at {shop_link} with the code {referral_code}.';
  await createItem(leader, {versions: [{label: 'Friendly', body}]});
  return leader;
}

test('no member fields', async ({openApp}) => {
  const app = await openApp(await createLeader());
  await openMemberFields(app);
  await captureWithText(app, "Send everyone's own link", 'member-fields-empty');
  await pressButton(app, 'Add a field');
  await captureWithText(app, 'New member field', 'member-fields-new');
});

test('member fields', async ({openApp}) => {
  const app = await openApp(await createLeaderWithFields());
  await openMemberFields(app);
  await pressButton(app, 'Delete Shop link');
  await pressButton(app, 'Delete field');
  await captureWithText(app, /is used in/, 'member-fields');
  await pressButton(app, /^Your links/);
  await captureWithText(app, /order from you/, 'member-fields-values');
});

test('placeholders in the editor', async ({openApp}) => {
  const app = await openApp(await createLeaderWithFields());
  await openItem(app);
  await pressButton(app, 'Edit item');
  await captureScreen(app, 'editor-placeholders', getVisibleText(app, 'With a name'));
  await getField(app, 'Message').fill('Hi {frist_name}, look');
  await pressButton(app, 'Save');
  await captureScreen(
    app,
    'editor-unknown-placeholder',
    getVisibleText(app, /isn't a placeholder/),
  );
});
