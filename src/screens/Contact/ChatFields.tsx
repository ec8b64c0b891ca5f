import {useField} from 'formik';
import type {ReactElement} from 'react';
import type {TextInputProps} from 'react-native';
import {ChipTabs} from '../../components/Chip';
import {Field} from '../../components/Field';
import {FormTextField} from '../../components/TextField';
import type {ChatApp} from '../../services/generated/api';
import {chatAppNames} from './describeContact';

const phoneField = {label: 'Phone number', inputMode: 'tel'} as const;
const usernameField = {label: 'Username', inputMode: 'text'} as const;

const handleFields: Record<ChatApp, {label: string; inputMode: TextInputProps['inputMode']}> = {
  whatsapp: phoneField,
  sms: phoneField,
  instagram: usernameField,
  messenger: usernameField,
  email: {label: 'Email address', inputMode: 'email'},
};

const chatAppOptions = (Object.keys(chatAppNames) as ChatApp[]).map(value => ({
  value,
  label: chatAppNames[value],
}));

interface Props {
  label: string;
  hint: string;
}

/** The fields `chat.app` and `chat.handle` of the enclosing Formik form. */
export function ChatFields({label, hint}: Props): ReactElement {
  const [{value: app}, , {setValue: setApp}] = useField<ChatApp>('chat.app');
  return (
    <>
      <Field label={label}>
        <ChipTabs options={chatAppOptions} value={app} onChange={setApp} />
      </Field>
      <FormTextField
        name="chat.handle"
        {...handleFields[app]}
        optional
        hint={hint}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
