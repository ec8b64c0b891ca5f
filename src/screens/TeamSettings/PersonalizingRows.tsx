import {useNavigation} from '@react-navigation/native';
import {useField} from 'formik';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {Chip} from '../../components/Chip';
import {FormSheet} from '../../components/connected/FormSheet';
import {SettingsRow} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../hooks/useStore';
import type {Language, Team} from '../../services/generated/api';
import {selectMemberFields} from '../../services/memberFields/memberFields';
import {useUpdateTeamMutation} from '../../services/teams/teams.api';
import {formatFieldNames} from '../MemberFields/fieldKinds';
import {languageNames, languageOptions} from './languages';

export function MemberFieldsRow(): ReactElement {
  const navigation = useNavigation();
  const fields = useAppSelector(selectMemberFields);
  return (
    <SettingsRow
      icon={Link}
      tone="warning"
      title="Member fields"
      subtitle={formatFieldNames(fields) || "Each member's own shop link or code"}
      onPress={() => navigation.navigate('MemberFields')}
    />
  );
}

function LanguageChips(): ReactElement {
  const [{value: language}, , {setValue}] = useField<Language>('language');
  return (
    <View role="tablist" aria-label="Language" style={styles.chips}>
      {languageOptions.map(({value, label}) => (
        <Chip
          key={value}
          label={label}
          selected={value === language}
          onPress={() => setValue(value)}
        />
      ))}
    </View>
  );
}

export function TeamLanguageRow({team}: {team: Team}): ReactElement {
  const [updateTeam] = useUpdateTeamMutation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <SettingsRow
        icon={Languages}
        tone="info"
        title="Language for recipients"
        subtitle={languageNames[team.language]}
        onPress={() => setIsEditing(true)}
      />
      <FormSheet
        visible={isEditing}
        title="Choose a language"
        savedValues={{language: team.language}}
        validationSchema={object()}
        onSave={values => updateTeam(values).unwrap()}
        onClose={() => setIsEditing(false)}>
        <Text color="textMuted">
          The page that a link opens is in this language, unless its version has another. Your
          messages aren't translated.
        </Text>
        <LanguageChips />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8}});
