import Link from 'lucide-react-native/icons/link';
import {useState, type ReactElement} from 'react';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {useAppSelector} from '../../hooks/useStore';
import type {MemberField} from '../../services/generated/api';
import {selectMemberFields} from '../../services/memberFields/memberFields';
import {formatFieldNames} from './fieldKinds';
import {FieldValuesSheet} from './FieldValuesSheet';

interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

/** Edits the user's values of all of the team's member fields. */
export function OwnFieldsSheet(props: SheetProps): ReactElement {
  return (
    <FieldValuesSheet
      {...props}
      title="Your links"
      message="Your team's messages and buttons use these, so the people you share with order from you."
      fields={useAppSelector(selectMemberFields)}
    />
  );
}

function listEmptyFields(fields: MemberField[]): MemberField[] {
  return fields.filter(field => !field.value);
}

/** For Profile, in a team that has member fields. */
export function OwnFieldsRow(): ReactElement {
  const fields = useAppSelector(selectMemberFields);
  const emptyFields = listEmptyFields(fields);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Link}
        tone="warning"
        title="Your links"
        subtitle={
          emptyFields.length > 0
            ? `Add your ${formatFieldNames(emptyFields)}`
            : formatFieldNames(fields)
        }
        onPress={() => setIsEditing(true)}
      />
      <OwnFieldsSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

/** For Home. It shows nothing once every value is filled in. */
export function MissingFieldsCard(): ReactElement {
  const emptyFields = listEmptyFields(useAppSelector(selectMemberFields));
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      {emptyFields.length > 0 && (
        <SettingsGroup>
          <SettingsRow
            icon={Link}
            tone="warning"
            title={`Add your ${formatFieldNames(emptyFields)}`}
            subtitle="So that what you share leads back to you."
            onPress={() => setIsEditing(true)}
          />
        </SettingsGroup>
      )}
      <OwnFieldsSheet visible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}
