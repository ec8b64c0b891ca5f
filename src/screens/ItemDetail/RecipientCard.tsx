import {skipToken} from '@reduxjs/toolkit/query/react';
import {useField} from 'formik';
import Clock from 'lucide-react-native/icons/clock';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Chip, ChipRow} from '../../components/Chip';
import {FormTextField} from '../../components/TextField';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useNow} from '../../hooks/useNow';
import {
  useGetLastShareQuery,
  useGetSuggestionsQuery,
} from '../../services/suggestions/suggestions.api';
import {normalizeSearchText} from '../../utils/search';
import {formatDay} from '../../utils/time';

const MAX_SUGGESTION_COUNT = 8;

function LastShareNote({itemId, name}: {itemId: string; name: string}): ReactElement | null {
  const now = useNow();
  const settledName = useDebouncedValue(name);
  const {currentData: lastShare} = useGetLastShareQuery(
    name && name === settledName ? {id: itemId, recipientName: name} : skipToken,
  );
  if (!lastShare) {
    return null;
  }
  const day = formatDay(lastShare.createdAt, now);
  const dayPhrase = /Today|Yesterday/.test(day) ? day.toLowerCase() : `on ${day}`;
  return (
    <Banner
      tone="info"
      icon={Clock}
      message={`You sent ${lastShare.recipientName} this ${dayPhrase}`}
    />
  );
}

/** The `recipientName` field of the enclosing form, with the user's recent recipients. */
export function RecipientCard({itemId}: {itemId: string}): ReactElement {
  const [{value}, , {setValue}] = useField<string>('recipientName');
  const name = value.trim();
  const typedText = normalizeSearchText(name);
  const suggestedNames = (useGetSuggestionsQuery().data?.recentRecipientNames ?? [])
    .filter(
      recentName => recentName !== name && normalizeSearchText(recentName).includes(typedText),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <Card>
      <FormTextField
        name="recipientName"
        label="Who is it for?"
        optional
        icon={User}
        placeholder="First name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {suggestedNames.length > 0 && (
        <ChipRow>
          {suggestedNames.map(recentName => (
            <Chip key={recentName} label={recentName} onPress={() => setValue(recentName)} />
          ))}
        </ChipRow>
      )}
      <LastShareNote itemId={itemId} name={name} />
    </Card>
  );
}
