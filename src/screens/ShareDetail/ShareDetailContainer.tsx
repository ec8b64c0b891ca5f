import Unlink from 'lucide-react-native/icons/unlink';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ListSkeleton} from '../../components/Skeleton';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useNow} from '../../hooks/useNow';
import {useAppDispatch} from '../../hooks/useStore';
import {hasProblemCode} from '../../services/problem';
import {useDeleteOpenEventMutation, useGetShareQuery} from '../../services/shares/shares.api';
import {verifyShareEdit} from '../../services/shares/verifyShareEdit';
import {NotificationPrompt} from '../Home/NotificationPrompt';
import type {ScreenProps} from '../routes';
import {getRecipientLabel} from '../Shares/ShareRow';
import {ContactLinkCard} from './ContactLinkCard';
import {FollowUpButton} from './FollowUpButton';
import {MarkButtons} from './MarkButtons';
import {ShareMenuButton} from './ShareMenuButton';
import {SummaryCard, SummarySkeleton} from './SummaryCard';
import {TimelineCard} from './TimelineCard';
import {listTimelineEntries} from './timelineEntries';

export function ShareDetailContainer({
  navigation,
  route,
}: ScreenProps<'ShareDetail'>): ReactElement {
  const {shareId} = route.params;
  const dispatch = useAppDispatch();
  const [runAction] = useConfirmedAction();
  const now = useNow();
  const {currentData, error, isFetching, refetch} = useGetShareQuery(shareId);
  const [deleteOpenEvent] = useDeleteOpenEventMutation();
  const isRemoved = hasProblemCode(error, 'share_not_found');
  const hasFailed = error !== undefined && !isFetching;
  const share = isRemoved ? undefined : currentData;

  async function confirmOwnOpen(eventId: string): Promise<void> {
    await runAction({
      title: 'Did you open it yourself?',
      message: "This open and anything watched during it won't count anymore.",
      confirmLabel: 'That was me',
      perform: () =>
        dispatch(
          verifyShareEdit(
            shareId,
            deleteOpenEvent({id: shareId, eventId}),
            edited => !edited?.events.some(({id}) => id === eventId),
          ),
        ),
    });
  }

  function renderContent(): ReactElement {
    if (share) {
      return (
        <>
          {hasFailed && <RefreshErrorBanner onRetry={refetch} />}
          <SummaryCard share={share} />
          <MarkButtons share={share} now={now} />
          <TimelineCard
            entries={listTimelineEntries(share)}
            now={now}
            onPressOpen={confirmOwnOpen}
          />
          <ContactLinkCard share={share} />
          {share.status === 'sent' && <NotificationPrompt />}
        </>
      );
    }
    if (isRemoved) {
      return (
        <EmptyState
          icon={Unlink}
          tone="neutral"
          title="Share removed"
          message="This share is no longer in your list.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return hasFailed ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <>
        <SummarySkeleton />
        <ListSkeleton round rowCount={3} />
      </>
    );
  }

  return (
    <StackScreen
      title={share ? getRecipientLabel(share) : 'Share'}
      actions={share && <ShareMenuButton share={share} />}>
      <ScrollBody onRefresh={refetch}>{renderContent()}</ScrollBody>
      {share && (
        <ScreenFooter>
          <FollowUpButton share={share} />
        </ScreenFooter>
      )}
    </StackScreen>
  );
}
