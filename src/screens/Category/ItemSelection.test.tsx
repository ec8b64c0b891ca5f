import {screen, waitFor} from '@testing-library/react-native';
import {buildAccount, buildItem} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {serveUploads} from '../../../test/support/serveUploads';

let backend;

beforeEach(async () => {
  server.setReply('GET /me', buildAccount('leader'));
  const titles = ['First hello', 'Second hello', 'Thank you'];
  backend = serveUploads(
    server,
    titles.map((title, sortIndex) => buildItem({id: title, title, sortIndex})),
  );
  renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressLabel('Category options');
  await pressText('Select items');
});

test('"Select all" during a search deletes only the matches', async () => {
  await fillField('Search this category', 'hello');
  await pressLabel('Select all');

  await pressLabel('Delete selected items');
  await pressLabel('Delete 2 items');

  await waitFor(() => expect(backend.library.items).toMatchObject([{title: 'Thank you'}]));
  await screen.findByLabelText('Category options');
});

test('a failed deletion keeps the selection', async () => {
  server.setReply('POST /library/item-deletions', undefined, 502);
  await pressLabel('Second hello');

  await pressLabel('Delete selected items');
  await pressLabel('Delete 1 item');

  await screen.findByText(/We can't reach Pitchkey/);
  expect(screen.getByRole('checkbox', {name: 'Second hello'})).toBeChecked();
});
