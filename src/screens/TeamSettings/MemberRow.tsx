import Crown from 'lucide-react-native/icons/crown';
import moment from 'moment';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import type {Member} from '../../services/generated/api';
import {useColors, useIsTextLarge} from '../../theme';

export function getMemberName(member: Member): string {
  return member.displayName ?? 'New member';
}

function describeMember({status, isSubscribed, joinedAt}: Member): string {
  if (status === 'removed') {
    return "Can't rejoin";
  }
  return isSubscribed ? `Joined ${moment(joinedAt).format('MMM YYYY')}` : 'Subscription ended';
}

interface Props {
  member: Member;
  /** The control at the end of the row. The leader's row shows a badge instead. */
  action: ReactNode;
  busy: boolean;
}

export function MemberRow({member, action, busy}: Props): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const control = busy ? <ActivityIndicator aria-label="Working" color={colors.link} /> : action;
  return (
    <ListRow
      title={getMemberName(member)}
      subtitle={describeMember(member)}
      leading={!isTextLarge && <Avatar name={member.displayName} />}
      trailing={
        member.role === 'leader' ? <Badge icon={Crown} label="You" tone="warning" /> : control
      }
    />
  );
}
