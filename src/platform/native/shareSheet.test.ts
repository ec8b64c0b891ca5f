import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('the text is shared, and a cancel is not a failure', async () => {
  await shareSheet.shareText('Hi Dana');
  expect(Share.open).toHaveBeenCalledWith({message: 'Hi Dana', failOnCancel: false});
});

test('a sheet that cannot open rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  await expect(shareSheet.shareText('Hi Dana')).rejects.toThrow('No activity');
});
