import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Rect} from 'react-native-svg';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {CoachingGroup} from '../../services/generated/api';
import {useGetCoachingSummaryQuery} from '../../services/teams/coaching.api';
import {radius, useColors, useIsTextLarge} from '../../theme';
import {formatNumber} from '../../utils/text';
import {getTimeZone} from '../../utils/timeZone';
import {coachingGroups} from './coachingGroups';

const TILE_HEIGHT = 80;
const TILE_GAP = 8;

function GroupTile({group, count}: {group: CoachingGroup; count: number}): ReactElement {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const {title, tone: groupTone, icon: Icon} = coachingGroups[group];
  const tone = count > 0 ? groupTone : 'neutral';
  const {text, fill} = useColors().tones[tone];
  return (
    <Touchable
      aria-label={`${title}: ${count}`}
      style={[styles.tile, isTextLarge && styles.wideTile, {backgroundColor: fill}]}
      onPress={() => navigation.navigate('CoachingGroup', {group})}>
      <View style={styles.countLine}>
        <Text variant="headline" tone={tone}>
          {formatNumber(count)}
        </Text>
        <Icon size={20} color={text} />
      </View>
      <Text variant="control" tone={tone}>
        {title}
      </Text>
    </Touchable>
  );
}

function TileSkeleton(): ReactElement {
  return (
    <Skeleton height={2 * TILE_HEIGHT + TILE_GAP}>
      {[0, TILE_HEIGHT + TILE_GAP].flatMap(y =>
        ['0%', '51%'].map(x => (
          <Rect key={x + y} x={x} y={y} width="49%" height={TILE_HEIGHT} rx={radius.panel} />
        )),
      )}
    </Skeleton>
  );
}

/** For a leader's Home. It renders nothing while they are the team's only member. */
export function TeamCard(): ReactElement | null {
  const navigation = useNavigation();
  const {data: summary, error, isFetching, refetch} = useGetCoachingSummaryQuery(getTimeZone());

  // No event announces other members' activity, so returning to Home refreshes it.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  if (!summary) {
    return (
      <Card title="Your team">
        {error && !isFetching ? (
          <>
            <Text color="textMuted">We couldn't load how your team is doing.</Text>
            <Button
              label="Load your team again"
              variant="tinted"
              compact
              onPress={() => refetch()}
            />
          </>
        ) : (
          <TileSkeleton />
        )}
      </Card>
    );
  }
  const {memberCount, sharedThisWeekCount, countsByGroup} = summary;
  if (memberCount === 1) {
    return null;
  }
  return (
    <Card
      title="Your team"
      accessory={
        <Text variant="caption" color="textMuted">
          {`${formatNumber(sharedThisWeekCount)} of ${formatNumber(memberCount)} shared this week`}
        </Text>
      }>
      <View style={styles.tiles}>
        {(Object.keys(coachingGroups) as CoachingGroup[]).map(group => (
          <GroupTile key={group} group={group} count={countsByGroup[group]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP},
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: TILE_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radius.panel,
  },
  wideTile: {flexBasis: '100%'},
  countLine: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
