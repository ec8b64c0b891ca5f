import {useNavigation, useNavigationState, useRoute} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import {IconButton} from '../IconButton';
import {Screen, type ScreenProps} from '../Screen';
import {AccountButton} from './AccountButton';

type Props = Omit<ScreenProps, 'isOffline'>;

/** A tab's first screen, with the user's avatar after `actions`. */
export function TabScreen({actions, ...props}: Props): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Screen
      {...props}
      isOffline={!isOnline}
      actions={
        <>
          {actions}
          <AccountButton />
        </>
      }
    />
  );
}

/** A screen in a stack, with a back button unless it is the first. */
export function StackScreen(props: Props): ReactElement {
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirst = useNavigationState(state => state.routes[0]?.key === key);
  const isOnline = useAppSelector(selectIsOnline);
  const backButton = (
    <IconButton
      icon={ChevronLeft}
      label="Back"
      color="onBrand"
      onPress={() => navigation.goBack()}
    />
  );
  return <Screen leading={isFirst ? undefined : backButton} isOffline={!isOnline} {...props} />;
}
