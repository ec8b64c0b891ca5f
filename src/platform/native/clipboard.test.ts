import NativeClipboard from '@react-native-clipboard/clipboard';
import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

test('the text is copied unchanged', () => {
  clipboard.setText(' Zoë\n');
  expect(NativeClipboard.setString).toHaveBeenCalledWith(' Zoë\n');
});
