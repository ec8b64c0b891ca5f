import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Rect} from 'react-native-svg';
import {Banner} from '../../components/Banner';
import {ProgressRing, RingCard, RingPlaceholder} from '../../components/ProgressRing';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {ShareDetail} from '../../services/generated/api';
import {radius, useColors} from '../../theme';
import {describeItemType} from '../Library/itemTypes';
import {formatPagesRead} from '../Shares/formatPagesRead';
import {getItemTitle} from '../Shares/ShareRow';
import {describeEngagement} from './describeEngagement';

function EngagementRing({share}: {share: ShareDetail}): ReactElement {
  const colors = useColors();
  const {item, maxWatchPct, openCount, viewedPageCount, pageCount} = share;
  if (viewedPageCount > 0 && pageCount !== null) {
    return (
      <ProgressRing
        percent={(100 * viewedPageCount) / pageCount}
        color={colors.chartWatched}
        value={viewedPageCount}
        suffix={`/${pageCount}`}
        caption="pages"
        label="Read"
        valueText={formatPagesRead(viewedPageCount, pageCount)}
      />
    );
  }
  if (item?.type === 'video' || maxWatchPct > 0) {
    return (
      <ProgressRing
        percent={maxWatchPct}
        color={colors.chartWatched}
        value={maxWatchPct}
        suffix="%"
        caption="watched"
        label="Watched"
        valueText={`${maxWatchPct}%`}
      />
    );
  }
  return (
    <ProgressRing
      percent={openCount > 0 ? 100 : 0}
      color={colors.chartShares}
      value={openCount}
      caption={openCount === 1 ? 'open' : 'opens'}
      label="Opens"
      valueText={String(openCount)}
    />
  );
}

function NextStep({share}: {share: ShareDetail}): ReactElement {
  if (share.convertedAt) {
    return <Banner tone="success" icon={Trophy} message="Converted. Nice work!" />;
  }
  if (share.needsFollowUp) {
    return (
      <Banner
        tone="warning"
        icon={Flag}
        message={`Good time to follow up. ${describeEngagement(share)}`}
      />
    );
  }
  if (share.followedUpAt) {
    return (
      <Banner
        tone="info"
        icon={Check}
        message="You've followed up. If they say yes, mark it converted."
      />
    );
  }
  return (
    <Banner tone="neutral" icon={Clock} message="Not opened yet. You'll see it here when it is." />
  );
}

export function SummaryCard({share}: {share: ShareDetail}): ReactElement {
  const origin = `Sent from the ${share.channel}`;
  return (
    <RingCard rings={<EngagementRing share={share} />}>
      <View>
        <Text variant="heading" centered>
          {getItemTitle(share)}
        </Text>
        <Text variant="caption" color="textMuted" centered>
          {share.item ? `${describeItemType(share.item)} · ${origin}` : origin}
        </Text>
      </View>
      <NextStep share={share} />
    </RingCard>
  );
}

export function SummarySkeleton(): ReactElement {
  return (
    <RingCard rings={<RingPlaceholder />}>
      <Skeleton height={114}>
        <Rect x="28%" y={4} width="44%" height={16} rx={8} />
        <Rect x="18%" y={29} width="64%" height={10} rx={5} />
        <Rect y={54} width="100%" height={60} rx={radius.panel} />
      </Skeleton>
    </RingCard>
  );
}
