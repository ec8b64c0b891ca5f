import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {fillField, pressLabel, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

async function submitEmail(email = 'maya@example.com') {
  const platform = renderApp(createFakePlatform(null));
  await fillField('Email', email);
  await pressLabel('Send my code');
  return platform;
}

test('an invalid email shows its error', async () => {
  await submitEmail('maya');
  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
});

test('an unreachable server shows an error and keeps the email', async () => {
  await submitEmail();
  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
});

test("a wrong code shows the server's message", async () => {
  server.setReply('POST /auth/code', undefined, 204);
  server.setProblem('POST /auth/verify', 401, 'invalid_code', 'That code is wrong.');
  await submitEmail();
  await fillField('Code', '012345');
  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
});

test('a pasted code signs in and stores the token', async () => {
  server.setReply('POST /auth/code', undefined, 204);
  server.setReply('POST /auth/verify', ({body}) => ({token: `token-for-${body.code}`}));
  const {tokenStorage} = await submitEmail();
  await fillField('Code', '012 345');
  await waitFor(async () => expect(await tokenStorage.getToken()).toBe('token-for-012345'));
});

test('a revoked session returns to sign-in', async () => {
  server.setProblem('GET /me', 401, 'not_signed_in', 'Please sign in again.');
  renderApp();
  expect(await screen.findByText('Welcome to Pitchkey')).toBeOnTheScreen();
});
