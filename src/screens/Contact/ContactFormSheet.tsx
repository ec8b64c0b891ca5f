import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {FormTextField} from '../../components/TextField';
import type {Contact, NewContact} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';
import {ChatFields} from './ChatFields';

const validationSchema = object({
  name: createRequiredTextSchema('The name', limits.nameLength),
  label: createTextSchema('The label', limits.nameLength),
  note: createTextSchema('The note', limits.contactNoteLength),
});

interface Props {
  visible: boolean;
  /** Undefined for a new person. */
  contact?: Contact;
  onSave: (details: NewContact) => Promise<unknown>;
  onClose: () => void;
}

export function ContactFormSheet({visible, contact, onSave, onClose}: Props): ReactElement {
  return (
    <FormSheet
      visible={visible}
      title={contact ? 'Edit details' : 'Add a person'}
      savedValues={{
        name: contact?.name ?? '',
        label: contact?.label ?? '',
        note: contact?.note ?? '',
        chat: {app: contact?.chat?.app ?? 'whatsapp', handle: contact?.chat?.handle ?? ''},
      }}
      validationSchema={validationSchema}
      onSave={({chat, ...texts}) => onSave({...texts, chat: chat.handle.trim() ? chat : null})}
      onClose={onClose}>
      <FormTextField
        name="name"
        label="Name"
        hint="Your messages and pages greet them with it."
        autoFocus={!contact}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        name="label"
        label="Label"
        optional
        placeholder="from yoga"
        hint="Tells people with one name apart. It's never sent."
        autoCapitalize="none"
      />
      <FormTextField
        name="note"
        label="Note"
        optional
        hint="Only you see this note."
        multiline
        style={styles.note}
      />
      <ChatFields label="Where you chat" hint="Opens your chat with them in one tap." />
    </FormSheet>
  );
}

const styles = StyleSheet.create({note: {minHeight: 88}});
