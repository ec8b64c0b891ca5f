import Share from 'react-native-share';
import type {ShareSheet} from '../Platform';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
};
