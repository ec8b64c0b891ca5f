import NetInfo from '@react-native-community/netinfo';
import type {NetworkStatus} from '../Platform';

// NetInfo's reachability probe would contact a third party.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkStatus: NetworkStatus = {
  // `isConnected` is null while unknown, which must not block requests.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
