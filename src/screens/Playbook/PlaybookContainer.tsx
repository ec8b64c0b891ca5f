import type {ReactElement} from 'react';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {ScrollBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {ChecklistCard} from './ChecklistCard';
import {usePlaybook} from './usePlaybook';

export function PlaybookContainer(): ReactElement {
  const {playbook, error, refetch} = usePlaybook();
  return (
    <StackScreen title="First steps">
      <ScrollBody onRefresh={refetch}>
        {playbook && error !== undefined && <RefreshErrorBanner onRetry={refetch} />}
        {playbook && <ChecklistCard playbook={playbook} />}
        {!playbook &&
          (error ? <LoadFailure error={error} onRetry={refetch} /> : <ListSkeleton round />)}
      </ScrollBody>
    </StackScreen>
  );
}
