import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserRound from 'lucide-react-native/icons/user-round';
import moment from 'moment';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {BarChart, type Bar} from '../../components/BarChart';
import {Card} from '../../components/Card';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {Text} from '../../components/Text';
import type {MemberDetail} from '../../services/generated/api';
import {getMaxFontScale, useShowsAvatars} from '../../theme';
import {formatNumber} from '../../utils/text';
import {formatTimeAgo} from '../../utils/time';
import {formatFieldNames} from '../MemberFields/fieldKinds';
import {describeJoinDate, getMemberName, RoleBadge} from '../TeamSettings/MemberRow';
import {coachingGroups, describeLastShare} from './coachingGroups';

const MIN_WIDTH_FOR_ONE_LINE = 370;

interface Props {
  detail: MemberDetail;
  now: number;
}

export function IdentityCard({detail, now}: Props): ReactElement {
  const {member, groups, lastSharedAt} = detail;
  const name = getMemberName(member);
  const showsAvatar = useShowsAvatars();
  return (
    <Card style={styles.identity}>
      {showsAvatar && <Avatar name={member.displayName} photoPath={member.photoPath} size={56} />}
      <View style={styles.name}>
        <Text variant="header" maxFontSizeMultiplier={getMaxFontScale(name)}>
          {name}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeLastShare(lastSharedAt, now)}
        </Text>
      </View>
      <View style={styles.badges}>
        <RoleBadge member={member} />
        {groups.map(group => (
          <Badge
            key={group}
            label={coachingGroups[group].badge}
            tone={coachingGroups[group].tone}
          />
        ))}
      </View>
    </Card>
  );
}

export function WeeksCard({weeks}: Pick<MemberDetail, 'weeks'>): ReactElement {
  const bars = weeks.map(({weekStart, shareCount}, index): Bar => {
    const label = moment(weekStart).format('MMM D');
    const isCurrent = index === weeks.length - 1;
    const description = `${isCurrent ? 'This week' : `Week of ${label}`}: ${shareCount}`;
    return {key: weekStart, label, description, count: shareCount, isFaded: isCurrent, isCurrent};
  });
  return (
    <Card title="Shares by week">
      {weeks.some(week => week.shareCount > 0) ? (
        <BarChart bars={bars} />
      ) : (
        <Text color="textMuted">Nothing shared in these four weeks.</Text>
      )}
    </Card>
  );
}

function formatRate(ratePct: number | null): string {
  return ratePct === null ? '–' : `${ratePct}%`;
}

export function ResultsCard({detail}: Pick<Props, 'detail'>): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const fitsOneLine = width / fontScale >= MIN_WIDTH_FOR_ONE_LINE;
  const figures = {
    Opened: formatRate(detail.openRatePct),
    Tapped: formatRate(detail.clickRatePct),
    'Follow-ups': formatNumber(detail.followUpCount),
    Conversions: formatNumber(detail.conversionCount),
  };
  return (
    <Card style={styles.figures}>
      {Object.entries(figures).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} in these four weeks: ${value}`}
          style={[styles.figure, !fitsOneLine && styles.wideFigure]}>
          <Text variant="title" centered>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" centered>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function SetupCard({detail, now}: Props): ReactElement {
  const {member, playbook, fields, lastActiveAt} = detail;
  const missingFields = fields.filter(field => !field.hasValue);
  const verb = missingFields.length === 1 ? 'is' : 'are';
  return (
    <SettingsGroup>
      <SettingsRow
        icon={ListChecks}
        tone="success"
        title="Start here"
        subtitle={`${playbook.doneCount} of ${playbook.stepCount} done`}
      />
      {fields.length > 0 && (
        <SettingsRow
          icon={Link}
          tone="warning"
          title="Links"
          subtitle={
            missingFields.length > 0
              ? `${formatFieldNames(missingFields)} ${verb} missing`
              : 'All filled in'
          }
        />
      )}
      <SettingsRow
        icon={Clock}
        tone="accent"
        title="Last activity"
        subtitle={lastActiveAt ? formatTimeAgo(lastActiveAt, now) : 'None yet'}
      />
      <SettingsRow
        icon={UserRound}
        tone="info"
        title={describeJoinDate(member)}
        subtitle={[member.maskedEmail, !member.isSubscribed && 'Subscription ended']
          .filter(Boolean)
          .join(' · ')}
      />
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  identity: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 16},
  name: {flexGrow: 1, flexBasis: 140},
  badges: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6},
  figures: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', columnGap: 8},
  figure: {flexGrow: 1},
  wideFigure: {minWidth: '45%'},
});
