import {FormikProvider} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {LegalLinks} from '../../components/connected/LegalLinks';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {SignInLayout} from './SignInLayout';

const EMAIL_MESSAGE = 'Enter an email address like you@example.com.';
const validationSchema = object({
  email: string().trim().required(EMAIL_MESSAGE).email(EMAIL_MESSAGE),
});

interface Props {
  initialEmail: string;
  /** The user arrived through an invite link. */
  isInvited: boolean;
  onSubmit: (email: string) => Promise<void>;
  /** Set after a failed request whose code may still arrive. */
  onEnterCode?: () => void;
}

export function EmailStep({initialEmail, isInvited, onSubmit, onEnterCode}: Props): ReactElement {
  const form = useForm({
    initialValues: {email: initialEmail},
    validationSchema,
    onSubmit: ({email}) => onSubmit(email.trim()),
  });
  return (
    <SignInLayout
      title={isInvited ? 'Sign in to join your team' : 'Welcome to Pitchkey'}
      subtitle="We'll email you a six-digit code.">
      <FormikProvider value={form}>
        <FormTextField
          name="email"
          label="Email"
          icon={Mail}
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          submitsForm
        />
      </FormikProvider>
      <SubmitButton form={form} label="Send my code" />
      {onEnterCode && <Button label="I have a code" variant="tinted" onPress={onEnterCode} />}
      <LegalLinks introduction="By continuing you accept the" />
    </SignInLayout>
  );
}
