import {FormikProvider} from 'formik';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useUpdateAccountMutation} from '../../services/account.api';
import {displayNameFormSchema} from '../common/nameSchemas';
import {SignInLayout} from './SignInLayout';

export function DisplayNameContainer(): ReactElement {
  const [updateAccount] = useUpdateAccountMutation();
  const form = useForm({
    initialValues: {displayName: ''},
    validationSchema: displayNameFormSchema,
    onSubmit: values => updateAccount(values).unwrap(),
  });
  return (
    <SignInLayout title="What's your name?" subtitle="Your team and the people you message see it.">
      <FormikProvider value={form}>
        <FormTextField
          name="displayName"
          label="Your name"
          icon={User}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <SubmitButton form={form} label="Continue" />
    </SignInLayout>
  );
}
