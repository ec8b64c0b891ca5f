import {useNavigation} from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldMinus from 'lucide-react-native/icons/shield-minus';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import type {Member} from '../../services/generated/api';
import {useColors} from '../../theme';
import {getMemberName} from '../TeamSettings/MemberRow';
import {useMemberActions} from '../TeamSettings/useMemberActions';

/** Renders nothing if the user may do nothing to `member`. */
export function MemberMenuButton({member}: {member: Member}): ReactElement | null {
  const navigation = useNavigation();
  const colors = useColors();
  const dialogs = useDialogs();
  const actions = useMemberActions(member);
  const isCoLeader = member.role === 'leader';
  const rows: MenuAction[] = [];
  if (actions.canChangeRole) {
    rows.push({
      label: isCoLeader ? 'Remove as co-leader' : 'Make co-leader',
      description: isCoLeader ? 'They stay on the team' : 'They help with the library and the team',
      icon: isCoLeader ? ShieldMinus : ShieldPlus,
      tone: 'info',
      onPress: isCoLeader ? actions.confirmDemotion : actions.confirmPromotion,
    });
  }
  if (actions.canChangeRole && member.isSubscribed) {
    rows.push({
      label: 'Hand over the team',
      description: 'They become the owner',
      icon: Crown,
      tone: 'warning',
      onPress: actions.confirmTransfer,
    });
  }
  if (actions.canRemove) {
    rows.push({
      label: 'Remove from team',
      icon: UserMinus,
      tone: 'danger',
      destructive: true,
      onPress: () => actions.confirmRemoval(() => navigation.isFocused() && navigation.goBack()),
    });
  }

  if (actions.isRunning) {
    return <ActivityIndicator aria-label="Working" color={colors.onBrand} />;
  }
  return rows.length === 0 ? null : (
    <IconButton
      icon={Ellipsis}
      label="Member options"
      color="onBrand"
      onPress={() => dialogs.showMenu(getMemberName(member), rows)}
    />
  );
}
