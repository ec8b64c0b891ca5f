import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Handles Android's back button while mounted, for a step that is not a route of its own. */
export function useAndroidBack(onBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
