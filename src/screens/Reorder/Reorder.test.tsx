import {screen, waitFor} from '@testing-library/react-native';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const ORDER_ROUTE = 'PUT /categories/category-1/item-order';

beforeEach(async () => {
  const secondItem = buildItem({id: 'item-2', title: 'Second hello', sortIndex: 1});
  server.setReply('GET /me', buildAccount('leader'));
  server.setReply('GET /library', buildLibrary([buildItem(), secondItem]));
  renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressLabel('Category options');
  await pressText('Reorder items');
  await pressLabel('Move Second hello up');
});

test('a failed save keeps the new order', async () => {
  await pressLabel('Save order');

  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByLabelText('Move Second hello up')).toBeDisabled();
});

test('a save that finishes after the screen was closed closes no other screen', async () => {
  let sendReply;
  server.setReply(ORDER_ROUTE, () => new Promise(resolve => (sendReply = resolve)));
  await pressLabel('Save order');
  await waitFor(() => expect(sendReply).toBeDefined());
  await pressLabel('Back');
  await pressLabel('Discard');
  await pressText('First hello');
  server.setReply('GET /library', buildLibrary([buildItem({title: 'Refreshed'})]));

  sendReply({});

  await screen.findAllByText('Refreshed');
  expect(screen.getByLabelText('Edit item')).toBeOnTheScreen();
});
