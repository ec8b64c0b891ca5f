import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {FormSheet} from '../../components/connected/FormSheet';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {FormTextField} from '../../components/TextField';
import type {Account} from '../../services/generated/api';
import {useUpdateAccountMutation} from '../../services/session/account.api';
import {getMaxFontScale, useShowsAvatars} from '../../theme';
import {displayNameFormSchema} from './nameSchemas';

export function IdentityCard({user}: {user: Account['user']}): ReactElement {
  const showsAvatar = useShowsAvatars();
  const [updateAccount] = useUpdateAccountMutation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Card style={styles.card}>
        {showsAvatar && (
          <Avatar name={user.displayName} photoPath={user.photoPath} size={56} tone="info" />
        )}
        <View style={styles.texts}>
          <Text
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={getMaxFontScale(user.displayName ?? '')}>
            {user.displayName}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={getMaxFontScale(user.email)}>
            {user.email}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          label="Edit your name"
          color="link"
          style={styles.editButton}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <FormSheet
        visible={isEditing}
        title="Edit your name"
        savedValues={{displayName: user.displayName ?? ''}}
        validationSchema={displayNameFormSchema}
        onSave={values => updateAccount(values).unwrap()}
        onClose={() => setIsEditing(false)}>
        <FormTextField
          name="displayName"
          label="Your name"
          hint="Your team and the people you message see it."
          icon={User}
          autoComplete="name"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="done"
          submitsForm
        />
      </FormSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', paddingRight: 8},
  texts: {flex: 1},
  editButton: {marginLeft: -12},
});
