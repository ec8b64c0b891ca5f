import Share from 'react-native-share';
import type {ShareSheet} from '../Platform';
import type {Spec as NativeShareChooser} from './specs/NativeShareChooser';

/** `nativeChooser` is null on iOS, where react-native-share reports how the sheet closed. */
export function createShareSheet(nativeChooser: NativeShareChooser | null | undefined): ShareSheet {
  return {
    async shareText(text) {
      const isCompleted = nativeChooser
        ? await nativeChooser.shareText(text)
        : (await Share.open({message: text, failOnCancel: false})).success;
      return isCompleted ? 'completed' : 'cancelled';
    },
  };
}
