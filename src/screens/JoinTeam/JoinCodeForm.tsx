import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {object, string} from 'yup';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {PageHeading} from '../../components/PageHeading';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {fonts} from '../../theme';

const validationSchema = object({joinCode: string().trim().required("Enter your team's code.")});

interface Props {
  /** Why the previous invite was turned down. */
  notice?: string;
  onSubmit: (joinCode: string) => Promise<void>;
}

export function JoinCodeForm({notice, onSubmit}: Props): ReactElement {
  const form = useForm({
    initialValues: {joinCode: ''},
    validationSchema,
    onSubmit: ({joinCode}) => onSubmit(joinCode),
  });
  return (
    <>
      <PageHeading title="Enter your code" subtitle="See the team before you join." />
      <Card>
        {notice !== undefined && <Banner tone="warning" message={notice} />}
        <FormikProvider value={form}>
          <FormTextField
            name="joinCode"
            label="Team code"
            hint="Six letters and numbers, from your leader."
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            enterKeyHint="go"
            submitsForm
            style={styles.code}
          />
        </FormikProvider>
        <SubmitButton form={form} label="Find my team" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 64,
    fontFamily: fonts.semiBold,
    fontSize: 26,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
