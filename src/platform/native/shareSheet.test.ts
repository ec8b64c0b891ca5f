import Share from 'react-native-share';
import {shareSheet} from './shareSheet';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('the text is shared unchanged', async () => {
  await shareSheet.shareText('Hi Dana');
  expect(Share.open.mock.lastCall[0].message).toBe('Hi Dana');
});

test('a cancel is not a failure', async () => {
  await shareSheet.shareText('Hi Dana');
  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test('a sheet that cannot open rejects', async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity'));
  await expect(shareSheet.shareText('Hi Dana')).rejects.toThrow('No activity');
});
