import {screen, waitFor} from '@testing-library/react-native';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const VALUE_ROUTE = 'PUT /me/member-fields/field-1';
const field = {
  id: 'field-1',
  name: 'Shop link',
  kind: 'link',
  placeholder: '{shop_link}',
  value: null,
};

beforeEach(async () => {
  server.setReply('GET /me', buildAccount('member', {memberFields: [field]}));
  renderApp();
  await pressText('Add your Shop link');
});

test('Home stops asking once the value is saved', async () => {
  server.setReply(VALUE_ROUTE, ({body}) => {
    server.setReply('GET /me', buildAccount('member', {memberFields: [{...field, ...body}]}));
    return {...field, ...body};
  });
  await fillField('Shop link', 'example.com/maya');

  await pressLabel('Save');

  await waitFor(() => expect(screen.queryByText('Add your Shop link')).not.toBeOnTheScreen());
});

test('a refused value stays in its field, with the reason', async () => {
  const title = 'Enter a web address.';
  const fieldErrors = [{field: 'value', message: title}];
  server.setReply(VALUE_ROUTE, {status: 400, code: 'invalid_input', title, fieldErrors}, 400);
  await fillField('Shop link', 'my shop');

  await pressLabel('Save');

  await screen.findByText(title);
  expect(screen.getByLabelText('Shop link')).toHaveDisplayValue('my shop');
});
