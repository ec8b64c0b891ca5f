import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import {Banner} from '../Banner';
import {Button} from '../Button';

/** Marks content as outdated after a failed refetch. Offline, the screen's own banner does that. */
export function RefreshErrorBanner({onRetry}: {onRetry: () => void}): ReactElement | null {
  return useAppSelector(selectIsOnline) ? (
    <Banner
      tone="warning"
      message="This may be out of date."
      action={<Button label="Refresh" variant="plain" tone="warning" onPress={() => onRetry()} />}
    />
  ) : null;
}
