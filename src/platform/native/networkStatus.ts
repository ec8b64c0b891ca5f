import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkStatus} from '../Platform';

// NetInfo's reachability probe would contact a third party.
NetInfo.configure({reachabilityShouldRun: () => false});

export const networkStatus: NetworkStatus = {
  subscribe(listener) {
    // `isConnected` is null while unknown, which must not block requests.
    const unsubscribe = NetInfo.addEventListener(state => listener(state.isConnected !== false));
    // iOS sends no event for a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        NetInfo.refresh();
      }
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};
