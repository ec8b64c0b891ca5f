import {AppState, Platform} from 'react-native';
import Share from 'react-native-share';
import type {ShareSheet} from '../Platform';

/**
 * Android reports the same cancellation whether or not the user sent the text, and only when they
 * return to the app. So the share counts as soon as the chooser covers the app.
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
