import ChartColumn from 'lucide-react-native/icons/chart-column';
import type {ReactElement} from 'react';
import {Rect} from 'react-native-svg';
import {Card} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {RemovedScreen} from '../../components/connected/RemovedScreen';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {Skeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import {hasProblemCode} from '../../services/problem';
import {useGetItemRetentionQuery} from '../../services/stats/stats.api';
import {getTimeZone} from '../../utils/timeZone';
import type {ScreenProps} from '../routes';
import {formatWeekRange} from '../Stats/weeks';
import {retentionTexts} from './describeRetention';
import {RetentionChart} from './RetentionChart';
import {RetentionSummary} from './RetentionSummary';

const SKELETON_BAR_HEIGHTS = [120, 112, 100, 92, 76, 70, 64, 56, 52, 44];

function RetentionSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton height={210}>
        <Rect width={48} height={48} rx={14} />
        <Rect x={60} y={16} width="55%" height={16} rx={8} />
        {SKELETON_BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={`${index * 10 + 1}%`}
            y={210 - height}
            width="8%"
            height={height}
            rx={7}
          />
        ))}
      </Skeleton>
    </Card>
  );
}

/** How far the recipients of one week's links got in a video or PDF. */
export function ItemRetentionContainer({route}: ScreenProps<'ItemRetention'>): ReactElement {
  const {itemId, title, type, weekStart} = route.params;
  const weekRange = formatWeekRange(weekStart, useNow());
  const texts = retentionTexts[type];
  const {
    currentData: retention,
    error,
    isFetching,
    refetch,
  } = useGetItemRetentionQuery({id: itemId, weekStart, timeZone: getTimeZone()});
  const hasFailed = error !== undefined && !isFetching;
  if (hasProblemCode(error, 'item_not_found')) {
    return <RemovedScreen title="Item removed" />;
  }

  function renderContent(): ReactElement {
    if (!retention) {
      return hasFailed ? <LoadFailure error={error} onRetry={refetch} /> : <RetentionSkeleton />;
    }
    return (
      <>
        {hasFailed && <RefreshErrorBanner onRetry={refetch} />}
        <RetentionSummary title={title} weekRange={weekRange} retention={retention} type={type} />
        {retention.viewerCount > 0 ? (
          <RetentionChart retention={retention} type={type} />
        ) : (
          <EmptyState icon={ChartColumn} title={texts.emptyTitle} message={texts.emptyMessage} />
        )}
      </>
    );
  }

  return (
    <StackScreen title={texts.screenTitle}>
      <ScrollBody onRefresh={refetch}>{renderContent()}</ScrollBody>
    </StackScreen>
  );
}
