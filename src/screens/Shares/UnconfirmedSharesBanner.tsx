import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useAppSelector} from '../../hooks/useStore';
import {selectUnconfirmedShareCount} from '../../services/shares/shareQueue.slice';
import {formatCount} from '../../utils/text';

/** Accounts for the sent shares that the server has not heard of. A prompt reply shows nothing. */
export function UnconfirmedSharesBanner(): ReactElement | null {
  const shareCount = useDebouncedValue(useAppSelector(selectUnconfirmedShareCount));
  return shareCount > 0 ? (
    <Banner
      tone="warning"
      icon={Clock}
      message={`${formatCount(shareCount, 'sent share')} will show here once you're connected.`}
    />
  ) : null;
}
