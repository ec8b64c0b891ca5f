import {screen, waitFor} from '@testing-library/react-native';
import {changeAppState, pressLabel, pressText, renderApp} from '../../test/support/renderApp';
import {server} from '../../test/support/server';

test('an open confirmation closes when the session ends', async () => {
  renderApp();
  await pressLabel('Profile');
  await pressText('Leave team');
  await screen.findByLabelText('Cancel');

  server.setProblem('GET /me', 401, 'not_signed_in', 'Please sign in again.');
  await changeAppState('active');

  await screen.findByText('Send my code');
  await waitFor(() => expect(screen.queryByLabelText('Cancel')).not.toBeOnTheScreen());
});
