import {Linking} from 'react-native';
import {showErrorToast} from './toast';

/** Hands `url` to the browser, the mail app or the store, and says so if the phone has none. */
export function openUrl(url: string): Promise<void> {
  return Linking.openURL(url).catch(() => showErrorToast('No app on this phone can open that.'));
}
