import {writeFile} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {fileSharing} from './fileSharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares the file that it wrote to the cache directory', async () => {
  await fileSharing.shareCsvFile('library.csv', 'Zoë');
  expect(writeFile).toHaveBeenCalledWith('/cache/library.csv', 'Zoë', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/library.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
