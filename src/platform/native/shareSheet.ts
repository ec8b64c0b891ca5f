import {AppState, Platform} from 'react-native';
import Share from 'react-native-share';
import type {ShareSheet} from '../Platform';

/**
 * On Android, react-native-share reports a cancellation whether or not the user chose an app, and
 * only when they return: its chooser callback addresses a receiver that no manifest declares
 * (https://github.com/react-native-share/react-native-share/issues/1059). React Native's `Share`
 * has no callback. So the share counts as soon as the chooser covers the app.
 */
function openAndroidChooser(text: string): Promise<'completed'> {
  return new Promise((resolve, reject) => {
    const subscription = AppState.addEventListener('change', () => resolve('completed'));
    Share.open({message: text, failOnCancel: false})
      .then(() => resolve('completed'), reject)
      .finally(() => subscription.remove());
  });
}

export const shareSheet: ShareSheet = {
  async shareText(text) {
    if (Platform.OS === 'android') {
      return openAndroidChooser(text);
    }
    const {success} = await Share.open({message: text, failOnCancel: false});
    return success ? 'completed' : 'cancelled';
  },
};
