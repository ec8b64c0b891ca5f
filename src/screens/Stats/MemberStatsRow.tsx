import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {MemberStats} from '../../services/generated/api';
import {metrics, useIsTextLarge, useShowsAvatars} from '../../theme';
import {formatNumber} from '../../utils/text';
import {activityMetrics} from './activityMetrics';

export const COUNT_COLUMN_WIDTH = metrics.touchTarget;

function describeMember({isActive, openRatePct, clickRatePct}: MemberStats): string {
  if (!isActive) {
    return 'Left the team';
  }
  if (openRatePct === null) {
    return 'No shares';
  }
  return `${openRatePct}% opened${clickRatePct ? `, ${clickRatePct}%\u00a0tapped` : ''}`;
}

export const MemberStatsRow = memo(function MemberStatsRowView({
  member,
}: {
  member: MemberStats;
}): ReactElement {
  const navigation = useNavigation();
  const showsAvatar = useShowsAvatars();
  const isTextLarge = useIsTextLarge();
  const subtitle = describeMember(member);
  const counts = activityMetrics.map(({key, label}) => `${label}: ${member[key]}`);
  const Container = member.isActive ? Touchable : View;
  const openMember = (): void => navigation.navigate('MemberDetail', {userId: member.userId});
  return (
    <Container
      accessible
      aria-label={[member.displayName, ...counts, subtitle].join('. ')}
      {...(member.isActive ? {onPress: openMember} : {role: 'group'})}>
      <ListRow
        title={member.displayName}
        subtitle={subtitle}
        leading={
          showsAvatar && (
            <Avatar
              name={member.isActive ? member.displayName : null}
              photoPath={member.photoPath}
              size={36}
            />
          )
        }
        trailing={
          <View style={isTextLarge ? styles.countsLine : styles.counts}>
            {activityMetrics.map(({key}) => (
              <Text
                key={key}
                variant="label"
                color={member[key] > 0 ? 'text' : 'textMuted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={metrics.barFontScale}
                style={styles.count}>
                {formatNumber(member[key])}
              </Text>
            ))}
          </View>
        }
      />
    </Container>
  );
});

const styles = StyleSheet.create({
  counts: {flexDirection: 'row', marginLeft: -12},
  countsLine: {width: '100%', flexDirection: 'row', justifyContent: 'flex-end'},
  count: {width: COUNT_COLUMN_WIDTH, textAlign: 'right'},
});
