import type {ReactElement} from 'react';
import {object} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {Text} from '../../components/Text';
import {FormTextField} from '../../components/TextField';
import type {MemberField} from '../../services/generated/api';
import {useSetMemberFieldValueMutation} from '../../services/memberFields/memberFields.api';
import {isProblem} from '../../services/problem';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';
import {fieldKinds} from './fieldKinds';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  saveLabel?: string;
  fields: MemberField[];
  /** Refuses to save an empty value. */
  requiresValues?: boolean;
  onSaved?: () => void;
  onClose: () => void;
  onClosed?: () => void;
}

/** The server names the refused property `value`, and the form names each input by its field's ID. */
function attributeToField(error: unknown, field: MemberField): unknown {
  return isProblem(error) && error.fieldErrors
    ? {...error, fieldErrors: [{field: field.id, message: error.title}]}
    : error;
}

/** Edits the user's own values of `fields`. */
export function FieldValuesSheet({
  message,
  fields,
  requiresValues,
  onSaved,
  ...sheetProps
}: Props): ReactElement {
  const [setValue] = useSetMemberFieldValueMutation();
  const createSchema = requiresValues ? createRequiredTextSchema : createTextSchema;
  const schemasById = Object.fromEntries(
    fields.map(({id, name, kind}) => [id, createSchema(name, fieldKinds[kind].maxLength)]),
  );

  async function saveValues(valuesById: Record<string, string>): Promise<void> {
    for (const field of fields) {
      const value = valuesById[field.id] ?? '';
      const {error} = await setValue({id: field.id, memberFieldValue: {value}});
      if (error) {
        throw attributeToField(error, field);
      }
    }
    onSaved?.();
  }

  return (
    <FormSheet
      // Unsaved text is kept for the same fields only.
      key={Object.keys(schemasById).join()}
      {...sheetProps}
      savedValues={Object.fromEntries(fields.map(({id, value}) => [id, value ?? '']))}
      validationSchema={object(schemasById)}
      onSave={saveValues}>
      <Text color="textMuted">{message}</Text>
      {fields.map(({id, name, kind}) => (
        <FormTextField
          key={id}
          name={id}
          label={name}
          icon={fieldKinds[kind].icon}
          placeholder={kind === 'link' ? 'example.com/you' : undefined}
          inputMode={kind === 'link' ? 'url' : 'text'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitsForm={fields.length === 1}
        />
      ))}
    </FormSheet>
  );
}
