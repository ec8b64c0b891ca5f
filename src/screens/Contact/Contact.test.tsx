import {act, screen, waitFor} from '@testing-library/react-native';
import moment from 'moment';
import {buildContact, getDateAfter} from '../../../test/support/contactFixtures';
import {fillField, pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';

let contact;
beforeEach(() => {
  contact = buildContact();
  server.setReply('GET /contacts/contact-1', () => contact);
  server.setReply('PATCH /contacts/contact-1', ({body}) => Object.assign(contact, body));
  server.setReply('GET /reminders', () => ({
    reminders: contact.reminderDate ? [{...contact, contactId: contact.id}] : [],
  }));
});

/** Opens the screen as a tap on a reminder does. */
async function openContact() {
  const platform = renderApp();
  await screen.findByText('No opens yet');
  await act(async () => platform.notifications.pressReminder('contact-1'));
  return platform;
}

describe('a reminder', () => {
  test('for tomorrow is scheduled on the phone', async () => {
    const {notifications} = await openContact();
    await pressText('Tomorrow');
    await waitFor(() =>
      expect(notifications.listReminders()).toMatchObject([{contactId: 'contact-1'}]),
    );
  });

  test('can be set for a day of next month', async () => {
    const day = moment().add(1, 'day').add(1, 'month').date(20);
    await openContact();
    await pressText('Pick a day');
    await pressLabel('Next month');
    await pressLabel(day.format('dddd, MMMM D'));
    await waitFor(() => expect(contact.reminderDate).toBe(day.format('YYYY-MM-DD')));
  });

  test('that is removed is cancelled on the phone', async () => {
    contact.reminderDate = getDateAfter(2);
    const {notifications} = await openContact();
    await waitFor(() => expect(notifications.listReminders()).toHaveLength(1));
    await pressLabel('Remove the reminder');
    await waitFor(() => expect(notifications.listReminders()).toEqual([]));
  });

  test('that was not saved does not look set', async () => {
    server.setReply('PATCH /contacts/contact-1', undefined, 502);
    await openContact();
    await pressText('Tomorrow');
    await screen.findByText(/can't reach Pitchkey/);
    await waitFor(() => expect(screen.getByRole('tab', {name: 'Tomorrow'})).not.toBeSelected());
  });

  test('says so if notifications are off', async () => {
    const {notifications} = await openContact();
    notifications.requestPermission.mockResolvedValue(false);
    await pressText('Tomorrow');
    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

test('a namesake with a different label is not offered for merging', async () => {
  contact.label = 'from yoga';
  contact.namesakes = [
    buildContact({id: 'contact-2', label: "Tom's sister"}),
    buildContact({id: 'contact-3'}),
  ];
  await openContact();
  await screen.findByText('Same person?');
  expect(screen.getAllByText('Merge')).toHaveLength(1);
  expect(screen.queryByText(/Tom's sister/)).toBeNull();
});

test('a note that failed to save stays in the form', async () => {
  server.setReply('PATCH /contacts/contact-1', undefined, 502);
  await openContact();
  await pressText('Add a note');
  await fillField('Note', 'Call after payday');
  await pressLabel('Save');
  await screen.findByText(/can't reach Pitchkey/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call after payday');
});

test('a deletion that finds the contact gone succeeds', async () => {
  server.setProblem('DELETE /contacts/contact-1', 404, 'contact_not_found', 'Gone');
  await openContact();
  await pressLabel('More actions');
  await pressText('Delete this person');
  await pressLabel('Delete');
  expect(await screen.findByText('Maria was deleted.')).toBeOnTheScreen();
});

test('a contact that was merged elsewhere says so', async () => {
  server.setProblem('GET /contacts/contact-1', 404, 'contact_not_found', 'Gone');
  await openContact();
  expect(await screen.findByText('No longer in your list')).toBeOnTheScreen();
});
