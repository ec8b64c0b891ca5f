import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../Platform';

export const clipboard: Clipboard = {setText: text => NativeClipboard.setString(text)};
