import {FormikProvider} from 'formik';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {PageHeading} from '../../components/PageHeading';
import {ScrollBody} from '../../components/ScreenBody';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import {useAppSelector} from '../../hooks/useStore';
import {isSubscribed, selectAccount} from '../../services/session/session.slice';
import {useCreateTeamMutation} from '../../services/teams/teams.api';
import {teamNameFormSchema} from '../Profile/nameSchemas';
import type {ScreenProps} from '../routes';

export function CreateTeamContainer({navigation}: ScreenProps<'CreateTeam'>): ReactElement {
  const account = useAppSelector(selectAccount);
  const [createTeam] = useCreateTeamMutation();
  const form = useForm({
    initialValues: {name: ''},
    validationSchema: teamNameFormSchema,
    async onSubmit({name}) {
      if (account && isSubscribed(account)) {
        await createTeam({name}).unwrap();
      } else {
        navigation.navigate('SubscribeToCreate', {teamName: name.trim()});
      }
    },
  });

  return (
    <StackScreen title="Create a team">
      <ScrollBody>
        <PageHeading title="Name your team" subtitle="Then invite people with a link." />
        <Card>
          <FormikProvider value={form}>
            <FormTextField
              name="name"
              label="Team name"
              icon={Users}
              hint="Members and the people they message see it. You can change it later."
              autoCapitalize="words"
              autoFocus
              enterKeyHint="next"
              submitsForm
            />
          </FormikProvider>
          <SubmitButton form={form} label="Continue" />
        </Card>
      </ScrollBody>
    </StackScreen>
  );
}
