import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {useNow} from '../../hooks/useNow';
import {hasProblemCode} from '../../services/problem';
import {useGetMemberDetailQuery} from '../../services/teams/coaching.api';
import {getTimeZone} from '../../utils/timeZone';
import type {ScreenProps} from '../routes';
import {ChartSkeleton} from '../Stats/StatsSkeleton';
import {getMemberName} from '../TeamSettings/MemberRow';
import {IdentityCard, ResultsCard, SetupCard, WeeksCard} from './MemberCards';
import {MemberMenuButton} from './MemberMenuButton';

export function MemberDetailContainer({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const {userId} = route.params;
  const now = useNow();
  const query = useGetMemberDetailQuery({userId, timeZone: getTimeZone()});
  const hasLeft = hasProblemCode(query.error, 'member_not_found');
  const hasFailed = query.error !== undefined && !query.isFetching;
  const detail = hasLeft ? undefined : query.currentData;

  function renderPlaceholder(): ReactElement {
    if (hasLeft) {
      return (
        <EmptyState
          icon={UserX}
          tone="neutral"
          title="No longer on the team"
          message="Their shares still count in your team's stats.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return hasFailed ? (
      <LoadFailure error={query.error} onRetry={query.refetch} />
    ) : (
      <>
        <ListSkeleton round rowCount={1} />
        <ChartSkeleton />
        <ListSkeleton rowCount={3} />
      </>
    );
  }

  return (
    <StackScreen
      title={detail ? getMemberName(detail.member) : 'Member'}
      actions={detail && <MemberMenuButton member={detail.member} />}>
      <ScrollBody onRefresh={query.refetch}>
        {detail ? (
          <>
            {hasFailed && <RefreshErrorBanner onRetry={query.refetch} />}
            <IdentityCard detail={detail} now={now} />
            <WeeksCard weeks={detail.weeks} />
            <ResultsCard detail={detail} />
            <SetupCard detail={detail} now={now} />
          </>
        ) : (
          renderPlaceholder()
        )}
      </ScrollBody>
    </StackScreen>
  );
}
