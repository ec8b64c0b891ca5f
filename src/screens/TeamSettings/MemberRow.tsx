import Crown from 'lucide-react-native/icons/crown';
import moment from 'moment';
import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import type {Member} from '../../services/generated/api';
import {useColors, useIsTextLarge, useShowsAvatars} from '../../theme';

export function getMemberName(member: Member): string {
  return member.displayName ?? 'New member';
}

export function describeJoinDate({joinedAt}: Member): string {
  return `Joined ${moment(joinedAt).format('MMM D, YYYY')}`;
}

function describeStatus(member: Member): string {
  if (member.status === 'removed') {
    return "Can't rejoin";
  }
  return member.isSubscribed ? describeJoinDate(member) : 'Subscription ended';
}

export function RoleBadge({member}: {member: Member}): ReactElement | null {
  if (member.isOwner) {
    return <Badge icon={Crown} label="Owner" tone="warning" />;
  }
  return member.role === 'leader' ? <Badge label="Co-leader" tone="accent" /> : null;
}

interface Props {
  member: Member;
  /** Replaces the join date. */
  detail?: string;
  /** The control at the end of the row. */
  action?: ReactNode;
  busy?: boolean;
  onPress?: () => void;
}

/** The photo, join date and masked email tell apart members who have the same name. */
export function MemberRow({member, detail, action, busy, onPress}: Props): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const showsAvatar = useShowsAvatars();
  return (
    <View style={[styles.row, isTextLarge && styles.wrappingRow]}>
      <View style={[styles.main, isTextLarge && styles.wideMain]}>
        <ListRow
          title={getMemberName(member)}
          subtitle={detail ?? describeStatus(member)}
          status={
            <View style={styles.status}>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {member.maskedEmail}
              </Text>
              <RoleBadge member={member} />
            </View>
          }
          leading={showsAvatar && <Avatar name={member.displayName} photoPath={member.photoPath} />}
          trailing={action ? null : undefined}
          onPress={onPress}
        />
      </View>
      {busy ? <ActivityIndicator aria-label="Working" color={colors.link} /> : action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', columnGap: 12},
  wrappingRow: {flexWrap: 'wrap', justifyContent: 'flex-end', paddingBottom: 8},
  main: {flex: 1},
  wideMain: {minWidth: '75%'},
  status: {maxWidth: '100%', alignItems: 'flex-start', gap: 4, marginTop: -4},
});
