import {screen, waitFor} from '@testing-library/react-native';
import {buildAccount, buildLibrary} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

beforeEach(async () => {
  server.setReply('GET /me', buildAccount('leader'));
  renderApp();
  await pressLabel('Library');
  await screen.findByText('Just curious');
});

async function openCategoryForm() {
  await pressLabel('Add to library');
  await pressText('New category');
}

test('the form is empty again after a category was added', async () => {
  const [category] = buildLibrary().categories;
  server.setReply('POST /categories', {...category, id: 'category-2', name: 'Skeptical'}, 201);
  await openCategoryForm();
  await fillField('Category name', 'Skeptical');
  await pressLabel('Save category');
  await waitFor(() => expect(screen.queryByLabelText('Category name')).not.toBeOnTheScreen());

  await openCategoryForm();

  expect(screen.getByLabelText('Category name')).toHaveDisplayValue('');
});

test('deleting the only category says that its items go too', async () => {
  await pressText('Just curious');
  await pressLabel('Category options');

  await pressText('Delete');

  expect(await screen.findByLabelText('Delete category and 1 item')).toBeOnTheScreen();
});
