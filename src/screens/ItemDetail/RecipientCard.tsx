import {skipToken} from '@reduxjs/toolkit/query/react';
import {useField} from 'formik';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/TextField';
import {useNow} from '../../hooks/useNow';
import {useGetLastShareQuery} from '../../services/suggestions/suggestions.api';
import {formatDay, lowerCaseRelativeTime} from '../../utils/time';
import {ContactChips} from '../Contact/ContactChips';
import type {ContactChoice} from '../Contact/useContactChoice';

interface Props {
  itemId: string;
  choice: ContactChoice;
}

function LastShareNote({itemId, choice: {contact}}: Props): ReactElement | null {
  const now = useNow();
  const {currentData: lastShare} = useGetLastShareQuery(
    contact ? {id: itemId, contactId: contact.id} : skipToken,
  );
  if (!contact || !lastShare) {
    return null;
  }
  const day = formatDay(lastShare.createdAt, now);
  const relativeDay = lowerCaseRelativeTime(day);
  const dayPhrase = relativeDay === day ? `on ${day}` : relativeDay;
  return <Banner tone="info" icon={Clock} message={`You sent ${contact.name} this ${dayPhrase}`} />;
}

/** The `recipientName` field of the enclosing form, with the contacts that it may mean. */
export function RecipientCard({itemId, choice}: Props): ReactElement {
  const [, {error}, {setValue}] = useField<string>('recipientName');
  return (
    <Card>
      <FormTextField
        name="recipientName"
        label="Who is it for?"
        optional
        error={error}
        icon={User}
        placeholder="First name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ContactChips choice={choice} onSelectName={setValue} />
      <LastShareNote itemId={itemId} choice={choice} />
    </Card>
  );
}
