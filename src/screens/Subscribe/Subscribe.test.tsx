import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildExpiredAccount, buildTeamlessAccount} from '../../../test/support/accounts';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {buildAccount} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const {subscription: activeSubscription} = buildAccount();

function openSubscribe(billingSettings = {}) {
  const platform = createFakePlatform();
  Object.assign(platform.billing, billingSettings);
  server.setReply('GET /me', buildExpiredAccount());
  return renderApp(platform);
}

function acceptPurchases(subscribedAccount = buildAccount()) {
  server.setReply('POST /subscription/verify', () => {
    server.setReply('GET /me', subscribedAccount);
    return activeSubscription;
  });
}

function findLibraryTab() {
  return screen.findByLabelText('Library');
}

async function listUnfinishedPurchases({billing}) {
  return (await billing.getStatus()).unfinishedPurchases;
}

async function payWhileServerFails() {
  server.setProblem('POST /subscription/verify', 500, 'internal_error', 'Server trouble.');
  const platform = openSubscribe();
  await pressLabel('Renew subscription');
  await screen.findByText('Server trouble.');
  return platform;
}

test('plans show their price and period', async () => {
  openSubscribe();
  expect(await screen.findByRole('radio', {name: /Monthly/})).toHaveTextContent(
    /\$9\.99.*per month/,
  );
});

test('the chosen plan is the one that is bought', async () => {
  acceptPurchases();
  openSubscribe();
  await pressText('Monthly');
  await pressLabel('Renew subscription');
  await findLibraryTab();
  expect(server.getRequests('POST /subscription/verify')[0].body.productId).toBe(
    'pitchkey.monthly',
  );
});

test("a refusal shows the store's text", async () => {
  openSubscribe({outcome: 'refuse'});
  await pressLabel('Renew subscription');
  expect(await screen.findByText('Your payment method was declined.')).toBeOnTheScreen();
});

test('a refused purchase can be retried', async () => {
  acceptPurchases();
  const {billing} = openSubscribe({outcome: 'refuse'});
  await pressLabel('Renew subscription');
  await screen.findByText('Your payment method was declined.');
  billing.outcome = 'succeed';
  await pressLabel('Renew subscription');
  expect(await findLibraryTab()).toBeOnTheScreen();
});

test('a store timeout offers to load the plans again', async () => {
  const {billing} = openSubscribe({outcome: 'timeout', timeoutMs: 0});
  await screen.findByText('The store took too long to answer.');
  billing.outcome = 'succeed';
  await pressLabel('Try again');
  expect(await screen.findByText('$79.99')).toBeOnTheScreen();
});

test('a cancelled purchase shows no error', async () => {
  openSubscribe({outcome: 'cancel'});
  await pressLabel('Renew subscription');
  await waitFor(() => expect(screen.getByLabelText('Renew subscription')).toBeEnabled());
  expect(screen.queryByText(/went wrong|approval/)).not.toBeOnTheScreen();
});

test('a pending purchase continues once it is approved', async () => {
  acceptPurchases();
  const {billing} = openSubscribe({outcome: 'pending'});
  await pressLabel('Renew subscription');
  await screen.findByText(/waiting for approval/);
  act(() => billing.approvePurchase());
  expect(await findLibraryTab()).toBeOnTheScreen();
});

test('restoring without a purchase says so', async () => {
  openSubscribe();
  await pressLabel('Restore purchase');
  expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
});

test('restoring an earlier purchase gives access', async () => {
  acceptPurchases();
  const {billing} = openSubscribe();
  await screen.findByText('$79.99');
  await billing.finishPurchase((await billing.purchase('pitchkey.yearly')).purchase);
  await pressLabel('Restore purchase');
  expect(await findLibraryTab()).toBeOnTheScreen();
});

describe('when the server fails after payment', () => {
  test('no plan is offered again', async () => {
    await payWhileServerFails();
    expect(screen.queryByLabelText('Renew subscription')).not.toBeOnTheScreen();
  });

  test('the purchase is finished only after a retry succeeds', async () => {
    const platform = await payWhileServerFails();
    expect(await listUnfinishedPurchases(platform)).toHaveLength(1);
    acceptPurchases();
    await pressLabel('Try again');
    await findLibraryTab();
    expect(await listUnfinishedPurchases(platform)).toEqual([]);
  });

  test('the next launch confirms the purchase', async () => {
    const platform = await payWhileServerFails();
    screen.unmount();
    acceptPurchases();
    renderApp(platform);
    expect(await findLibraryTab()).toBeOnTheScreen();
  });
});

test("another account's purchase does not block buying", async () => {
  server.setProblem('POST /subscription/verify', 409, 'purchase_in_use', 'Not yours.');
  openSubscribe();
  await pressLabel('Renew subscription');
  await screen.findByText('Not yours.');
  expect(screen.getByLabelText('Renew subscription')).toBeOnTheScreen();
});

test.each(['purchase_in_use', 'invalid_purchase'])(
  'a purchase refused with %s is finished',
  async code => {
    server.setProblem('POST /subscription/verify', 400, code, 'Refused for good.');
    const platform = openSubscribe();
    await pressLabel('Renew subscription');
    await screen.findByText('Refused for good.');
    await waitFor(async () => expect(await listUnfinishedPurchases(platform)).toEqual([]));
  },
);

test('a purchase that is refused in the background is explained', async () => {
  server.setProblem('POST /subscription/verify', 400, 'invalid_purchase', 'Refused for good.');
  const {billing} = openSubscribe();
  await screen.findByText('$79.99');
  act(() => billing.approvePurchase());
  expect(await screen.findByText('Refused for good.')).toBeOnTheScreen();
});

test('restoring an expired purchase says that nothing is active', async () => {
  server.setReply('POST /subscription/verify', buildExpiredAccount().subscription);
  const {billing} = openSubscribe();
  await screen.findByText('$79.99');
  await billing.finishPurchase((await billing.purchase('pitchkey.yearly')).purchase);
  await pressLabel('Restore purchase');
  expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
});

test('a store that never answers leaves Subscribe usable', async () => {
  openSubscribe({purchase: () => new Promise(() => {})});
  const button = await screen.findByLabelText('Renew subscription');
  jest.useFakeTimers();
  fireEvent.press(button);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  jest.useRealTimers();
  expect(screen.getByLabelText('Renew subscription')).toBeEnabled();
});

test('a failure to create the team after payment is retried without a second purchase', async () => {
  server.setReply('GET /me', buildTeamlessAccount());
  acceptPurchases(buildTeamlessAccount({subscription: activeSubscription}));
  server.setProblem('POST /teams', 500, 'internal_error', 'Server trouble.');
  renderApp();
  await pressLabel('Create a team');
  await fillField('Team name', 'Team Summit');
  await pressLabel('Continue');
  await pressLabel('Subscribe and create');
  await screen.findByText('Server trouble.');
  server.setProblem('POST /subscription/verify', 500, 'internal_error', 'Bought again.');
  server.setProblem('POST /teams', 500, 'internal_error', 'Retried the team.');
  await pressLabel('Try again');
  expect(await screen.findByText('Retried the team.')).toBeOnTheScreen();
});

describe('without a store', () => {
  test('no other way to pay is offered', async () => {
    openSubscribe({canPurchase: false});
    await screen.findByLabelText('Check again');
    expect(screen.queryByText('hello@pitchkey.example')).not.toBeOnTheScreen();
  });

  test('checking again without a grant says so', async () => {
    openSubscribe({canPurchase: false});
    await pressLabel('Check again');
    expect(await screen.findByText("You don't have a subscription yet.")).toBeOnTheScreen();
  });

  test('checking again after a grant gives access', async () => {
    openSubscribe({canPurchase: false});
    await screen.findByLabelText('Check again');
    server.setReply('GET /me', buildAccount());
    await pressLabel('Check again');
    expect(await findLibraryTab()).toBeOnTheScreen();
  });
});
