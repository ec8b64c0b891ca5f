import {fireEvent, screen} from '@testing-library/react-native';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {openEditor} from '../../../test/support/itemEditor';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const memberFields = [
  {id: 'field-1', name: 'Shop link', kind: 'link', placeholder: '{shop_link}', value: null},
];

describe('in the editor', () => {
  beforeEach(() => openEditor({}, undefined, buildAccount('leader', {memberFields})));

  test("a chip inserts a member field's placeholder", async () => {
    await fillField('Message', 'See ');
    fireEvent.press(screen.getAllByLabelText('Insert Shop link')[0]);
    expect(await screen.findByDisplayValue('See {shop_link}')).toBeOnTheScreen();
  });

  test('the preview shows the message with and without a name', async () => {
    await fillField('Message', 'Hi [Name], this is {my_name}');
    await screen.findByText('Hi Dana, this is Maya Rivera');
    await pressText('Without a name');
    expect(await screen.findByText('Hi, this is Maya Rivera')).toBeOnTheScreen();
  });

  test.each([
    ['From [Company]', '[Company] will be sent exactly as written.'],
    ['Hi {frist_name}', /^\{frist_name\} isn't a placeholder/],
    ['Order at {shop_link}', /Chat apps preview the first link/],
  ])('%j gets a notice', async (body, expectedNotice) => {
    await fillField('Message', body);
    expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
  });
});

test('the library leads a leader to a stored item with an unknown placeholder', async () => {
  const versions = [{id: 'version-2', label: 'Friendly', body: 'Hi {frist_name}'}];
  const items = [buildItem(), buildItem({id: 'item-2', title: 'Mistyped', versions})];
  server.setReply('GET /library', buildLibrary(items));
  server.setReply('GET /me', buildAccount('leader'));
  renderApp();
  await pressLabel('Library');

  await pressText('In “Mistyped”');

  expect(await screen.findByText(/^\{frist_name\} isn't a placeholder/)).toBeOnTheScreen();
});
