import {screen, waitFor} from '@testing-library/react-native';
import {buildLeaderAccount} from '../../../test/support/accounts';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

const page = {
  color: 'blue',
  colorChoices: ['blue', 'green'].map(name => ({name, primary: '#000000', tint: '#FFFFFF'})),
  logoPath: null,
  isInterestEnabled: true,
  buttons: [],
};

async function openTeamPage() {
  server.setReply('GET /me', buildLeaderAccount());
  server.setReply('GET /team/page', page);
  renderApp();
  await pressLabel('Profile');
  await pressText('Team settings');
  await pressText('Your pages');
  await screen.findByText('Buttons');
}

async function saveButton(url) {
  await pressLabel('Add a button');
  await fillField('Label', 'Order now');
  await fillField('Link', url);
  await pressLabel('Save');
}

test('a color that was not saved is taken back', async () => {
  await openTeamPage();
  await pressLabel('green');
  await screen.findByText(/can't reach Pitchkey/);
  await waitFor(() => expect(screen.getByLabelText('blue')).toBeChecked());
});

test('a misspelled placeholder is named beside the link', async () => {
  await openTeamPage();
  await saveButton('{shop_lnk}');
  expect(await screen.findByText(/{shop_lnk} isn't a placeholder/)).toBeOnTheScreen();
});

test('saving again after a failure sends the same button', async () => {
  await openTeamPage();
  await saveButton('example.com');
  await screen.findByText(/can't reach Pitchkey/);
  const buttonsById = new Map(
    server.getRequests('POST /team/buttons').map(({body}) => [body.id, body]),
  );
  server.setReply('POST /team/buttons', ({body}) => {
    server.setReply('GET /team/page', {
      ...page,
      buttons: [...buttonsById.set(body.id, body).values()],
    });
    return body;
  });

  await pressLabel('Save');

  expect(await screen.findByLabelText('Edit Order now')).toBeOnTheScreen();
});
