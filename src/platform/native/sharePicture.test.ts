import {downloadFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {fileSharing} from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

test('a picture that the server refuses does not reach the share sheet', async () => {
  downloadFile.mockReturnValue({promise: Promise.resolve({statusCode: 404})});

  await expect(fileSharing.sharePicture('https://pitchkey.example/1.jpg')).rejects.toThrow('404');

  expect(Share.open).not.toHaveBeenCalled();
});
