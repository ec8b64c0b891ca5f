import {useState, type ReactElement} from 'react';
import {Linking} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardLink} from '../../components/RowsCard';
import {reportFailure} from '../../hooks/reportFailure';
import {usePlatform} from '../../hooks/useEnvironment';
import {useGetContactQuery, useUpdateContactMutation} from '../../services/contacts/contacts.api';
import {ReminderChips} from './ReminderChips';

interface Props {
  contactId: string;
  /** Shown in the title, on a screen that is not the contact's own. */
  name?: string | null;
}

export function ReminderCard({contactId, name}: Props): ReactElement {
  const {notifications} = usePlatform();
  const {currentData: contact} = useGetContactQuery(contactId);
  const [updateContact, {isLoading, originalArgs}] = useUpdateContactMutation();
  const [wasRefused, setWasRefused] = useState(false);
  const date = (isLoading ? originalArgs?.contactChange : contact)?.reminderDate ?? null;

  async function saveReminder(reminderDate: string | null): Promise<void> {
    const request = updateContact({id: contactId, contactChange: {reminderDate}});
    if (await reportFailure(request)) {
      setWasRefused(reminderDate !== null && !(await notifications.requestPermission()));
    }
  }

  return (
    <Card
      title={name ? `Remind me about ${name}` : 'Remind me'}
      accessory={
        date !== null && (
          <CardLink
            label="Remove"
            aria-label="Remove the reminder"
            onPress={() => saveReminder(null)}
          />
        )
      }>
      <ReminderChips date={date} onChange={saveReminder} />
      {wasRefused && (
        <Banner
          tone="warning"
          message="Notifications are off, so this shows only on Home."
          action={
            <Button
              label="Settings"
              variant="plain"
              tone="warning"
              onPress={() => Linking.openSettings()}
            />
          }
        />
      )}
    </Card>
  );
}
