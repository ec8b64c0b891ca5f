import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../test/support/createFakePlatform';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const welcome = buildItem({id: 'welcome', title: 'Welcome', isTeamOnly: true, sortIndex: 1});

/** The server's state, which the replies below read and change. */
let state;
beforeEach(() => {
  state = {itemIds: ['welcome'], openedItemId: null, hasKeyboard: false, isOnboarded: false};
  server.setReply('GET /library', buildLibrary([buildItem(), welcome]));
  server.setReply('PUT /playbook', ({body}) => Object.assign(state, body));
  server.setReply('PATCH /playbook/progress', ({body}) => Object.assign(state, body));
  server.setReply('GET /playbook', () => ({
    ownerName: 'Jordan Okafor',
    isShownOnHome: !state.isOnboarded,
    steps: [
      ...state.itemIds.map(itemId => ({
        kind: 'item',
        itemId,
        isDone: itemId === state.openedItemId,
      })),
      {kind: 'keyboard', itemId: null, isDone: state.hasKeyboard},
      {kind: 'share', itemId: null, isDone: false},
    ],
  }));
});

function renderWithKeyboard(isEnabled) {
  const platform = createFakePlatform();
  platform.keyboardBridge.getStatus = async () => ({isEnabled, hasFullAccess: isEnabled});
  renderApp(platform);
}

async function openEditor() {
  state.isOnboarded = true;
  server.setReply('GET /me', buildAccount('leader'));
  renderWithKeyboard(false);
  await pressLabel('Library');
  await pressText('Start here');
  await screen.findByText('1. Welcome');
}

test("a new member's Home asks for the keyboard once, in the checklist", async () => {
  renderWithKeyboard(false);
  await screen.findByText('0 of 3 done · from Jordan');
  expect(screen.getAllByText('Set up your keyboard')).toHaveLength(1);
});

test('opening an item completes its step', async () => {
  renderWithKeyboard(false);
  await pressText('Welcome');
  await pressLabel('Back');
  expect(await screen.findByText('1 of 3 done · from Jordan')).toBeOnTheScreen();
});

test('a keyboard that is set up completes its step', async () => {
  renderWithKeyboard(true);
  expect(await screen.findByText('1 of 3 done · from Jordan')).toBeOnTheScreen();
});

test('a hidden checklist leaves Home and stays in the Library', async () => {
  renderWithKeyboard(false);
  await pressLabel('Hide Start here');
  await pressLabel('Hide it');
  await waitFor(() => expect(screen.queryByText('Send your first share')).not.toBeOnTheScreen());
  await pressLabel('Library');
  await pressText('Start here');
  expect(await screen.findByText('Send your first share')).toBeOnTheScreen();
});

test('a leader adds an item and moves it first', async () => {
  await openEditor();
  await pressLabel('Add an item');
  await pressText('First hello');
  await pressLabel('Move First hello up');
  await pressLabel('Save');
  await screen.findByText('Start here is saved.');
  expect(state.itemIds).toEqual(['item-1', 'welcome']);
});

test('a failed save keeps the edited list', async () => {
  await openEditor();
  server.setReply('PUT /playbook', undefined, 502);
  await pressLabel('Remove Welcome');
  await pressLabel('Save');
  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByText('0 of 10')).toBeOnTheScreen();
});

test('a member is told why a team-only item has no Share', async () => {
  renderWithKeyboard(false);
  await pressText('Welcome');
  await screen.findByText(/so it can't be shared/);
  expect(screen.queryByLabelText('Share')).not.toBeOnTheScreen();
});

test('marking an item as team only says what happens to its links', async () => {
  state.isOnboarded = true;
  server.setReply('GET /me', buildAccount('leader'));
  renderWithKeyboard(false);
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('First hello');
  await pressText('Team only');
  expect(await screen.findByText(/already sent will say “Item removed”/)).toBeOnTheScreen();
});
