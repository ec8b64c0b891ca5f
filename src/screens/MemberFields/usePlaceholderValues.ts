import {useAppSelector} from '../../hooks/useStore';
import {
  buildPlaceholderValues,
  type PlaceholderValues,
} from '../../services/generated/placeholders';
import {getFieldKey, selectMemberFields} from '../../services/memberFields/memberFields';
import {selectAccount} from '../../services/session/session.slice';

/** The values with which the server fills what this user sends to `recipientName`. */
export function usePlaceholderValues(recipientName: string | null): PlaceholderValues {
  const senderName = useAppSelector(state => selectAccount(state)?.user.displayName);
  const fields = useAppSelector(selectMemberFields);
  const fieldValues = Object.fromEntries(fields.map(field => [getFieldKey(field), field.value]));
  return buildPlaceholderValues(recipientName, senderName, fieldValues);
}
