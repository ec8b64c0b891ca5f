import type {ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import type {Contact} from '../../services/generated/api';
import {useShowsAvatars} from '../../theme';
import {lowerCaseRelativeTime} from '../../utils/time';
import {describeContact, formatReminderDate} from './describeContact';

interface Props {
  contact: Contact;
  now: number;
  onPress: () => void;
}

export function ContactRow({contact, now, onPress}: Props): ReactElement {
  const showsAvatar = useShowsAvatars();
  const {name, reminderDate} = contact;
  return (
    <ListRow
      title={name}
      subtitle={describeContact(contact, now)}
      leading={showsAvatar && <Avatar name={name} />}
      trailing={
        reminderDate ? (
          <Badge
            label={`Due ${lowerCaseRelativeTime(formatReminderDate(reminderDate, now))}`}
            tone="warning"
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
