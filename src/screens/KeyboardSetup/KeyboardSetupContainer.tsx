import type {ReactElement} from 'react';
import {ErrorState} from '../../components/EmptyState';
import {PageHeading} from '../../components/PageHeading';
import {ScrollBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {showErrorToast} from '../../components/toast';
import {usePlatform} from '../../hooks/useEnvironment';
import {isKeyboardReady, useGetKeyboardStatusQuery} from '../../services/keyboard.api';
import {StackScreen} from '../common/AppScreen';
import {guides} from './guides';
import {PrivacyCard} from './PrivacyCard';
import {StepsCard} from './StepsCard';
import {TryItCard} from './TryItCard';

/** On iOS the status changes when the keyboard first appears, and no event reports that. */
const STATUS_POLLING_INTERVAL_MS = 1000;

export function KeyboardSetupContainer(): ReactElement {
  const {keyboardBridge} = usePlatform();
  const guide = guides[keyboardBridge.operatingSystem];
  const {
    data: status,
    error,
    refetch,
  } = useGetKeyboardStatusQuery(undefined, {
    pollingInterval: STATUS_POLLING_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });

  function openSettings(): void {
    keyboardBridge
      .openSettings()
      .catch(() => showErrorToast("Settings didn't open. Open it from your home screen."));
  }

  function renderSteps(): ReactElement {
    if (error) {
      return <ErrorState message="We couldn't check your keyboard." onRetry={refetch} />;
    }
    return status ? (
      <StepsCard guide={guide} status={status} onOpenSettings={openSettings} />
    ) : (
      <ListSkeleton rowCount={guide.steps.length + 1} />
    );
  }

  return (
    <StackScreen title="Keyboard">
      <ScrollBody onRefresh={refetch}>
        <PageHeading
          title={status && isKeyboardReady(status) ? "You're all set" : 'Send from any chat'}
          subtitle="Your library, one tap away."
        />
        {renderSteps()}
        <TryItCard instruction={guide.switchInstruction} />
        <PrivacyCard />
      </ScrollBody>
    </StackScreen>
  );
}
