import Pencil from 'lucide-react-native/icons/pencil';
import Target from 'lucide-react-native/icons/target';
import {useState, type ReactElement} from 'react';
import {object, string} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {SettingsRow} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import {FormTextField} from '../../components/TextField';
import type {Team} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {useUpdateTeamMutation} from '../../services/teams/teams.api';
import {formatCount} from '../../utils/text';
import {teamNameFormSchema} from '../Profile/nameSchemas';

const goalSchema = string()
  .trim()
  .test(
    'goal',
    `Enter a whole number from 0 to ${limits.dailyGoal}.`,
    (text = '') => /^\d+$/.test(text) && Number(text) <= limits.dailyGoal,
  );

const goalsFormSchema = object({dailyShareGoal: goalSchema, dailyFollowUpGoal: goalSchema});

export function DailyGoalsRow({team}: {team: Team}): ReactElement {
  const [updateTeam] = useUpdateTeamMutation();
  const [isEditing, setIsEditing] = useState(false);
  const {dailyShareGoal, dailyFollowUpGoal} = team;
  return (
    <>
      <SettingsRow
        icon={Target}
        tone="success"
        title="Daily goals"
        subtitle={`${formatCount(dailyShareGoal, 'share')}, ${formatCount(dailyFollowUpGoal, 'follow-up')}`}
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        visible={isEditing}
        title="Set daily goals"
        savedValues={{
          dailyShareGoal: String(dailyShareGoal),
          dailyFollowUpGoal: String(dailyFollowUpGoal),
        }}
        validationSchema={goalsFormSchema}
        onSave={values =>
          updateTeam({
            dailyShareGoal: Number(values.dailyShareGoal),
            dailyFollowUpGoal: Number(values.dailyFollowUpGoal),
          }).unwrap()
        }
        onClose={() => setIsEditing(false)}>
        <Text color="textMuted">
          Everyone on the team sees these as the rings on Home. Enter 0 for no goal.
        </Text>
        <FormTextField
          name="dailyShareGoal"
          label="Shares a day"
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          name="dailyFollowUpGoal"
          label="Follow-ups a day"
          inputMode="numeric"
          selectTextOnFocus
        />
      </FormSheet>
    </>
  );
}

export function TeamNameRow({team}: {team: Team}): ReactElement {
  const [updateTeam] = useUpdateTeamMutation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Pencil}
        tone="accent"
        title="Rename team"
        subtitle={team.name}
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        visible={isEditing}
        title="Rename your team"
        savedValues={{name: team.name}}
        validationSchema={teamNameFormSchema}
        onSave={values => updateTeam(values).unwrap()}
        onClose={() => setIsEditing(false)}>
        <FormTextField
          name="name"
          label="Team name"
          hint="Members see it, and so do the people they send links to."
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          submitsForm
        />
      </FormSheet>
    </>
  );
}
