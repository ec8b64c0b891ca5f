import {screen} from '@testing-library/react-native';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const guideBody = '## Week one\n\nDrink **two** glasses,\n[daily](https://example.com).\n\n- Walk';

async function openLibrary(overrides) {
  server.setReply('GET /library', buildLibrary([buildItem(overrides)]));
  renderApp();
  await pressLabel('Library');
}

test.each([
  ['script', {}, 'Hi, look'],
  ['guide', {guideBody}, 'Week one · Drink two glasses, daily. Walk'],
  ['link', {url: 'https://www.example.com/shop/'}, 'example.com/shop'],
  ['link', {url: '{shop_link}/starter'}, 'Link'],
  ['pdf', {pageCount: 12}, 'PDF · 12 pages'],
])("a %s's row shows what it holds", async (type, fields, expectedText) => {
  await openLibrary({type, ...fields});
  await pressText('Just curious');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('search finds a guide by its text', async () => {
  await openLibrary({type: 'guide', title: 'How it works', guideBody});
  await fillField('Search the library', 'glasses');
  expect(await screen.findByText('How it works')).toBeOnTheScreen();
});
