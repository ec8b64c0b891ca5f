import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {buildAccount, buildItem, buildLibrary} from '../../../test/support/fixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildSuggestions} from '../../../test/support/shareFixtures';
import {serveShareCreation} from '../../../test/support/shareServer';

async function openItem() {
  const platform = renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('First hello');
  await fillField('Who is it for?', 'Dana');
  return platform;
}

test("a link item's address opens in the browser", async () => {
  Linking.openURL.mockResolvedValueOnce(undefined);
  const url = 'https://example.com/plan';
  server.setReply('GET /library', buildLibrary([buildItem({type: 'link', url})]));
  await openItem();

  await pressLabel('Open the link');

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

test('a name of 60 emoji is within the limit', async () => {
  serveShareCreation();
  const {shareSheet} = await openItem();
  const name = '😀'.repeat(60);
  await fillField('Who is it for?', name);

  await pressLabel(`Share with ${name}`);

  await waitFor(() => expect(shareSheet.shareText).toHaveBeenCalled());
});

test('a share that is retried after an error counts once', async () => {
  server.setProblem('POST /shares', 500, 'internal_error', 'Something broke.');
  await openItem();
  await pressLabel('Share with Dana');
  await screen.findByText('Something broke.');
  const {listSentShares} = serveShareCreation();

  await pressLabel('Share with Dana');

  await waitFor(() => expect(listSentShares()).toMatchObject([{recipientName: 'Dana'}]));
});

test('a share that cannot be stored offline is reported, not queued', async () => {
  const {keyValueStorage} = await openItem();
  const {setItem} = keyValueStorage;
  keyValueStorage.setItem = (key, value) =>
    key === 'shareQueue' ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await pressLabel('Share with Dana');

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('a name of 61 characters is explained beside the field and the button', async () => {
  await openItem();
  const name = 'a'.repeat(61);
  await fillField('Who is it for?', name);
  await screen.findByText(/60 characters/);

  await pressLabel(`Share with ${name}`);

  await waitFor(() => expect(screen.getAllByText(/60 characters/)).toHaveLength(2));
});

test('"Preview their page" asks for the chosen version and name', async () => {
  const versions = [
    {id: 'version-1', label: 'Friendly', body: 'Hi'},
    {id: 'version-2', label: 'Direct', body: 'Look'},
  ];
  server.setReply('GET /library', buildLibrary([buildItem({versions})]));
  server.setReply('GET /items/item-1/preview-url', ({query}) => ({
    url: `https://pitchkey.example/${query.versionId}/${query.recipientName}`,
  }));
  await openItem();
  await pressText('Direct');

  await pressLabel('Preview their page');

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith('https://pitchkey.example/version-2/Dana'),
  );
});

test('a team-only item has no Share button', async () => {
  server.setReply('GET /library', buildLibrary([buildItem({isTeamOnly: true})]));
  renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('First hello');

  await screen.findByLabelText('Add to favorites');
  expect(screen.queryByLabelText('Share')).not.toBeOnTheScreen();
});

describe('an item with a member field', () => {
  const field = {id: 'field-1', name: 'Code', kind: 'text', placeholder: '{code}', value: null};

  function serveField(value) {
    const body = 'Hi {first_name}, use {code} at https://example.com/?ref={code}';
    const versions = [{id: 'version-1', label: 'Friendly', body}];
    server.setReply('GET /library', buildLibrary([buildItem({versions})]));
    server.setReply('GET /me', {...buildAccount(), memberFields: [{...field, value}]});
  }

  test('is previewed as it will be sent', async () => {
    serveField('A&B');
    await openItem();
    expect(
      screen.getByText('Hi Dana, use A&B at https://example.com/?ref=A%26B'),
    ).toBeOnTheScreen();
  });

  test('asks for a missing value, and is then shared', async () => {
    serveField(null);
    server.setReply('PUT /me/member-fields/field-1', ({body}) => {
      serveField(body.value);
      return {...field, ...body};
    });
    const {listSentShares} = serveShareCreation();
    await openItem();
    await pressLabel('Share with Dana');

    await fillField('Code', 'MAYA10');
    await pressLabel('Save and share');

    await waitFor(() => expect(listSentShares()).toHaveLength(1));
  });
});

describe('a name that a contact has', () => {
  const createdAt = '2027-01-04T12:00:00.000Z';
  const contact = {
    id: 'contact-1',
    name: 'Dana',
    label: 'from yoga',
    lastSharedAt: null,
    createdAt,
  };
  let sharing;
  beforeEach(() => {
    sharing = serveShareCreation();
    server.setReply('GET /suggestions', buildSuggestions({recentContacts: [contact]}));
  });

  async function shareWithDana(expectedShareCount = 1) {
    await pressLabel('Share with Dana');
    await waitFor(() => expect(sharing.listSentShares()).toHaveLength(expectedShareCount));
    return sharing.listSentShares().at(-1).contactId;
  }

  test('is a new person unless their chip is chosen', async () => {
    await openItem();
    await screen.findByText('New Dana');
    expect(await shareWithDana()).not.toBe(contact.id);
  });

  test('is that contact once their chip is chosen', async () => {
    await openItem();
    await pressText('Dana · from yoga');
    expect(await shareWithDana()).toBe(contact.id);
  });

  test('is the person who was just sent to', async () => {
    await openItem();
    const contactId = await shareWithDana();
    await screen.findByLabelText('Share');

    await fillField('Who is it for?', 'Dana');

    expect(await shareWithDana(2)).toBe(contactId);
  });
});
