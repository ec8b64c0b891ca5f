import {moveFile, readDir, unlink} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {filePicker} from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  moveFile: jest.fn(),
  readDir: jest.fn(),
  unlink: jest.fn(),
  stat: async () => ({size: 42}),
}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

beforeEach(() => {
  unlink.mockClear();
  readDir.mockResolvedValue([]);
  pick.mockResolvedValue([{uri: 'content://files/1', name: 'Łódź #1.mp4'}]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///cache/copy'}]);
});

test("a document is the app's own copy under its original name", async () => {
  expect(await filePicker.pickFile('video')).toEqual({
    uri: 'file:///cache/copy',
    name: 'Łódź #1.mp4',
    size: 42,
  });
});

test('cancelling the file browser gives null', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await filePicker.pickFile('pdf')).toBeNull();
});

test('a failed copy rejects', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No space'}]);
  await expect(filePicker.pickFile('pdf')).rejects.toThrow('No space');
});

test('among several files, a failed copy is named and the others are kept', async () => {
  pick.mockResolvedValue([
    {uri: 'content://files/1', name: 'In the cloud.mov'},
    {uri: 'content://files/2', name: 'Prices.pdf', type: 'application/pdf'},
  ]);
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'Not downloaded'}]);

  expect(await filePicker.pickFiles('documents', 50)).toEqual({
    files: [
      {uri: 'file:///cache/copy', name: 'Prices.pdf', size: 42, contentType: 'application/pdf'},
    ],
    unreadableNames: ['In the cloud.mov'],
  });
});

test('cancelling the photo library gives null', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await filePicker.pickFile('image')).toBeNull();
});

test('a photo is requested at a quality that converts HEIC', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/photo.jpg'}]});
  await filePicker.pickFile('image');
  expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
});

test('a gallery video with a percent-encoded name is moved from its decoded path', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/My%20story.mov'}]});
  const {uri} = await filePicker.pickFile('galleryVideo');
  expect(moveFile).toHaveBeenLastCalledWith('file:///tmp/My story.mov', uri);
});

test('picking a gallery video twice gives two URIs', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/IMG_0001.mov'}]});
  const firstFile = await filePicker.pickFile('galleryVideo');
  const secondFile = await filePicker.pickFile('galleryVideo');
  expect(secondFile.uri).not.toBe(firstFile.uri);
});

test('a photo library error rejects', async () => {
  launchImageLibrary.mockResolvedValue({errorCode: 'permission'});
  await expect(filePicker.pickFile('image')).rejects.toThrow('permission');
});

test.each([
  ['a pick', {assets: [{uri: 'file:///cache/rn_image_picker_lib_temp_2.mp4'}]}],
  ['a failed pick', {errorCode: 'others'}],
])("after %s, only the photo picker's extra copies are deleted", async (_description, response) => {
  const names = ['rn_image_picker_lib_temp_1.mp4', 'pending-upload.mp4'];
  readDir.mockResolvedValue(names.map(name => ({name, path: `/cache/${name}`})));
  launchImageLibrary.mockResolvedValue(response);
  await Promise.allSettled([filePicker.pickFile('galleryVideo')]);
  expect(unlink.mock.calls).toEqual([['/cache/rn_image_picker_lib_temp_1.mp4']]);
});
