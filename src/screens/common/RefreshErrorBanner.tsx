import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../services/slices/connectivity.slice';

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
