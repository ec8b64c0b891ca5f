import {useNavigation} from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {getErrorMessage} from '../../services/problem';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import {Button} from '../Button';
import {EmptyState, ErrorState} from '../EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load. Offline it offers no retry, because reconnecting refetches. */
export function LoadFailure({error, onRetry}: Props): ReactElement {
  const navigation = useNavigation();
  if (useAppSelector(selectIsOnline)) {
    return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title="This needs a connection"
      message="It loads when you're back online. Your library works offline.">
      <Button
        label="Open the library"
        onPress={() => navigation.navigate('Tabs', {screen: 'LibraryTab'}, {pop: true})}
      />
    </EmptyState>
  );
}
