import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildTeamlessAccount} from '../../../test/support/accounts';
import {createFakePlatform, getStoredText} from '../../../test/support/createFakePlatform';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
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

test('a user who asked for too many codes can enter the latest one', async () => {
  server.setProblem('POST /auth/code', 429, 'rate_limited', 'Use the latest one.');
  await submitEmail();
  await pressLabel('I have a code');
  expect(await screen.findByLabelText('Code')).toBeOnTheScreen();
});

test('the code step survives a restart', async () => {
  server.setReply('POST /auth/code', undefined, 204);
  const platform = await submitEmail();
  await waitFor(() => expect(getStoredText(platform)).toContain('maya@example.com'));
  screen.unmount();
  renderApp(platform);
  expect(await screen.findByText(/code to maya@example.com/)).toBeOnTheScreen();
});

test('a code whose reply was lost signs in at the next try', async () => {
  server.setReply('POST /auth/code', undefined, 204);
  const {tokenStorage} = await submitEmail();
  await fillField('Code', '012345');
  await screen.findByText(/can't reach Pitchkey/);
  const [lostRequest] = server.getRequests('POST /auth/verify');
  server.setReply('POST /auth/verify', ({body}) => ({token: body.attemptId}));
  await pressLabel('Sign in');
  await waitFor(async () => expect(await tokenStorage.getToken()).toBe(lostRequest.body.attemptId));
});

describe('after a wrong code', () => {
  beforeEach(async () => {
    server.setReply('POST /auth/code', undefined, 204);
    server.setProblem('POST /auth/verify', 401, 'invalid_code', 'That code is wrong.');
    await submitEmail();
    await fillField('Code', '012345');
    await screen.findByText('That code is wrong.');
  });

  test('the typed code stays, so that one digit can be corrected', () => {
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('012345');
  });

  test('a code that is pasted after it replaces it', async () => {
    await fillField('Code', '012345987 654');
    await waitFor(() =>
      expect(server.getRequests('POST /auth/verify').at(-1).body.code).toBe('987654'),
    );
  });

  test('resending empties the field', async () => {
    await pressLabel('Resend code');
    await waitFor(() => expect(screen.getByLabelText('Code')).toHaveDisplayValue(''));
  });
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

test('an invite link is acknowledged before sign-in', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('pitchkey://join/token-1');
  renderApp(createFakePlatform(null));
  expect(await screen.findByText('Sign in to join your team')).toBeOnTheScreen();
});

test.each([
  ['Terms of Use', '/terms'],
  ['Privacy Policy', '/privacy'],
])('the link "%s" opens %s', async (label, path) => {
  Linking.openURL.mockResolvedValueOnce(undefined);
  renderApp(createFakePlatform(null));
  await pressText(label);
  expect(Linking.openURL).toHaveBeenCalledWith(server.url + path);
});

describe('choosing a different email at the name step', () => {
  beforeEach(() =>
    server.setReply('GET /me', buildTeamlessAccount({user: {id: 'user-1', displayName: null}})),
  );

  test('returns to the email field', async () => {
    renderApp();
    await pressLabel('Use a different email');
    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });

  test('keeps the invite', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('pitchkey://join/token-1');
    renderApp();
    await pressLabel('Use a different email');
    expect(await screen.findByText('Sign in to join your team')).toBeOnTheScreen();
  });
});
