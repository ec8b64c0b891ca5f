import type {ReactElement} from 'react';
import {ErrorState} from '../../components/EmptyState';
import {LaunchView} from '../../components/LaunchView';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScreenBody';
import {getErrorMessage} from '../../services/problem';

/** Shown while a session exists but its account has never been loaded on this device. */
export function AccountLoader({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  if (!error) {
    return <LaunchView />;
  }
  return (
    <Screen title="Pitchkey">
      <ScrollBody>
        <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
      </ScrollBody>
    </Screen>
  );
}
