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
import {getErrorMessage, hasProblemCode} from '../../services/problem';
import {SignInLayout} from './SignInLayout';

const CODE_LENGTH = 6;
const CODE_MESSAGE = 'Enter the six digits from the email.';
const validationSchema = object({
  code: string().required(CODE_MESSAGE).length(CODE_LENGTH, CODE_MESSAGE),
});

/** The digits of `text`. Typing or pasting after a complete `previousCode` starts a new code. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppended =
    previousCode.length === CODE_LENGTH &&
    digits.length > CODE_LENGTH &&
    digits.startsWith(previousCode);
  return digits.slice(isAppended ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
}

interface Props {
  subtitle: string;
  isResending: boolean;
  onSubmit: (code: string) => Promise<void>;
  /** Resolves to whether a new code was sent. */
  onResend: () => Promise<boolean>;
  onChangeEmail: () => void;
}

export function CodeStep({
  subtitle,
  isResending,
  onSubmit,
  onResend,
  onChangeEmail,
}: Props): ReactElement {
  const form = useForm({
    initialValues: {code: ''},
    validationSchema,
    async onSubmit({code}) {
      try {
        await onSubmit(code);
      } catch (error) {
        if (!hasProblemCode(error, 'invalid_code')) {
          throw error;
        }
        form.setFieldError('code', getErrorMessage(error));
      }
    },
  });
  const {submitForm} = form;
  const {code} = form.values;

  useEffect(() => {
    if (code.length === CODE_LENGTH) {
      submitForm();
    }
  }, [code, submitForm]);

  useAndroidBack(onChangeEmail);

  async function resendCode(): Promise<void> {
    if (await onResend()) {
      form.resetForm();
    }
  }

  return (
    <SignInLayout title="Check your email" subtitle={subtitle}>
      <FormikProvider value={form}>
        <FormTextField
          name="code"
          label="Code"
          icon={KeyRound}
          placeholder="000000"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={text => form.setFieldValue('code', extractCode(text, code))}
          style={styles.code}
        />
      </FormikProvider>
      <SubmitButton form={form} label="Sign in" />
      <View style={styles.links}>
        <Button label="Resend code" variant="plain" busy={isResending} onPress={resendCode} />
        <Button label="Change email" variant="plain" onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 20, letterSpacing: 6},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', margin: -8},
});
