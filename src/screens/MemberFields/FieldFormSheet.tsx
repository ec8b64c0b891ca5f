import {useField} from 'formik';
import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import {ChipTabs} from '../../components/Chip';
import {FormSheet} from '../../components/connected/FormSheet';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/TextField';
import type {MemberField, MemberFieldKind} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {
  useCreateMemberFieldMutation,
  useRenameMemberFieldMutation,
} from '../../services/memberFields/memberFields.api';
import {createRequiredTextSchema} from '../../utils/validation';
import {fieldKinds} from './fieldKinds';

const validationSchema = object({
  name: createRequiredTextSchema('The name', limits.memberFieldNameLength),
});

const kindOptions = Object.entries(fieldKinds).map(([kind, {label}]) => ({
  value: kind as MemberFieldKind,
  label,
}));

const KIND_HINTS: Record<MemberFieldKind, string> = {
  link: 'A web address, such as their own shop or booking page.',
  text: 'A few words, such as a referral code.',
};

function KindField(): ReactElement {
  const [{value}, , {setValue}] = useField<MemberFieldKind>('kind');
  return (
    <Field label="Members enter" hint={KIND_HINTS[value]}>
      <ChipTabs options={kindOptions} value={value} onChange={kind => setValue(kind)} />
    </Field>
  );
}

interface SheetProps {
  visible: boolean;
  onClose: () => void;
}

export function NewFieldSheet({visible, onClose}: SheetProps): ReactElement {
  const [createField] = useCreateMemberFieldMutation();
  // A retry keeps the ID, because an attempt without a response may have succeeded.
  const [id, setId] = useState(() => generateUuid());
  return (
    <FormSheet
      visible={visible}
      title="New member field"
      saveLabel="Add field"
      savedValues={{name: '', kind: 'link' as MemberFieldKind}}
      validationSchema={validationSchema}
      onSave={values => createField({...values, id}).unwrap()}
      onClose={() => {
        setId(generateUuid());
        onClose();
      }}>
      <FormTextField name="name" label="Name" placeholder="e.g. Shop link" enterKeyHint="done" />
      <KindField />
    </FormSheet>
  );
}

export function RenameFieldSheet({
  field,
  ...props
}: SheetProps & {field: MemberField}): ReactElement {
  const [renameField] = useRenameMemberFieldMutation();
  return (
    <FormSheet
      {...props}
      title="Rename field"
      savedValues={{name: field.name}}
      validationSchema={validationSchema}
      onSave={memberFieldUpdate => renameField({id: field.id, memberFieldUpdate}).unwrap()}>
      <FormTextField
        name="name"
        label="Name"
        hint={`Its placeholder stays ${field.placeholder}, so everything that uses it keeps working.`}
        enterKeyHint="done"
        submitsForm
      />
    </FormSheet>
  );
}
