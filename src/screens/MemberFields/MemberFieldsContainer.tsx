import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {SettingsGroup} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {selectMemberFields} from '../../services/memberFields/memberFields';
import {useLazyGetAccountQuery} from '../../services/session/account.api';
import {NewFieldSheet} from './FieldFormSheet';
import {MemberFieldRow} from './MemberFieldRow';
import {OwnFieldsRow} from './OwnFields';

export function MemberFieldsContainer(): ReactElement {
  const fields = useAppSelector(selectMemberFields);
  const [fetchAccount] = useLazyGetAccountQuery();
  const [isAdding, setIsAdding] = useState(false);
  const addButtonProps = {label: 'Add a field', icon: Plus, onPress: () => setIsAdding(true)};

  return (
    <StackScreen title="Member fields">
      <ScrollBody onRefresh={() => fetchAccount()}>
        {fields.length === 0 ? (
          <EmptyState
            icon={Link}
            tone="warning"
            title="Send everyone's own link"
            message="Add a field like “Shop link” or “Referral code”. Each member fills it in once, and your messages and buttons use theirs.">
            <Button {...addButtonProps} />
          </EmptyState>
        ) : (
          <>
            <Card title="One message, everyone's own link">
              <Text color="textMuted">
                Put a placeholder in a message, a guide, a link or a button. Each member sends it
                with what they entered in Profile. You can have {limits.memberFieldsPerTeam} fields.
              </Text>
            </Card>
            <SettingsGroup>
              {fields.map(field => (
                <MemberFieldRow key={field.id} field={field} />
              ))}
            </SettingsGroup>
            {fields.length < limits.memberFieldsPerTeam && (
              <Button {...addButtonProps} variant="surface" />
            )}
            <SettingsGroup>
              <OwnFieldsRow />
            </SettingsGroup>
          </>
        )}
      </ScrollBody>
      <NewFieldSheet visible={isAdding} onClose={() => setIsAdding(false)} />
    </StackScreen>
  );
}
