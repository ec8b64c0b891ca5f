import {FormikProvider} from 'formik';
import KeyRound from 'lucide-react-native/icons/key-round';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {object, string} from 'yup';
import {Button} from '../../components/Button';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useForm} from '../../hooks/useForm';
import {SignInLayout} from './SignInLayout';

const CODE_LENGTH = 6;
const CODE_MESSAGE = 'Enter the six digits from the email.';
const validationSchema = object({
  code: string().required(CODE_MESSAGE).length(CODE_LENGTH, CODE_MESSAGE),
});

interface Props {
  email: string;
  isResending: boolean;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function CodeStep({
  email,
  isResending,
  onSubmit,
  onResend,
  onChangeEmail,
}: Props): ReactElement {
  const form = useForm({
    initialValues: {code: ''},
    validationSchema,
    onSubmit: ({code}) => onSubmit(code),
  });
  const {submitForm} = form;
  const {code} = form.values;

  useEffect(() => {
    if (code.length === CODE_LENGTH) {
      submitForm();
    }
  }, [code, submitForm]);

  useAndroidBack(onChangeEmail);

  return (
    <SignInLayout title="Check your email" subtitle={`We sent a six-digit code to ${email}.`}>
      <FormikProvider value={form}>
        <FormTextField
          name="code"
          label="Code"
          icon={KeyRound}
          placeholder="000000"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={text =>
            form.setFieldValue('code', text.replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          style={styles.code}
        />
      </FormikProvider>
      <SubmitButton form={form} label="Sign in" />
      <View style={styles.links}>
        <Button label="Resend code" variant="plain" busy={isResending} onPress={onResend} />
        <Button label="Change email" variant="plain" onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 20, letterSpacing: 6},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -8},
});
