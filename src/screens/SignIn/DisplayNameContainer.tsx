import {FormikProvider} from 'formik';
import User from 'lucide-react-native/icons/user';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useUpdateAccountMutation} from '../../services/session/account.api';
import {inviteReceived, selectPendingInvite} from '../../services/session/onboarding.slice';
import {signOut} from '../../services/session/session';
import {displayNameFormSchema} from '../Profile/nameSchemas';
import {SignInLayout} from './SignInLayout';

export function DisplayNameContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const pendingInvite = useAppSelector(selectPendingInvite);
  const [updateAccount] = useUpdateAccountMutation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const form = useForm({
    initialValues: {displayName: ''},
    validationSchema: displayNameFormSchema,
    onSubmit: values => updateAccount(values).unwrap(),
  });

  async function returnToEmail(): Promise<void> {
    setIsSigningOut(true);
    await dispatch(signOut());
    // Sign-out clears the invite, but here the same person signs in again.
    if (pendingInvite) {
      dispatch(inviteReceived(pendingInvite));
    }
  }

  return (
    <SignInLayout title="What's your name?" subtitle="Your team and the people you message see it.">
      <FormikProvider value={form}>
        <FormTextField
          name="displayName"
          label="Your name"
          icon={User}
          placeholder="Full name"
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          submitsForm
        />
      </FormikProvider>
      <SubmitButton form={form} label="Continue" />
      <Button
        label="Use a different email"
        variant="plain"
        busy={isSigningOut}
        disabled={form.isSubmitting}
        style={styles.link}
        onPress={returnToEmail}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({link: {margin: -8}});
