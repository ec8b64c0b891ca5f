import {unlink} from '@dr.pogodin/react-native-fs';
import {act, render, screen} from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import Video from 'react-native-video';
import {PdfViewer, VideoPlayer} from './viewers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  unlink: jest.fn(),
}));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-video', () => jest.fn(() => null));

const props = {url: 'https://pitchkey.example/file', label: 'Customer story', onError: jest.fn()};

test('the video player shows a spinner only until the video loads', () => {
  render(<VideoPlayer {...props} />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  act(() => Video.mock.lastCall[0].onLoad());
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
});

test('the PDF viewer checks certificates', () => {
  render(<PdfViewer {...props} />);
  expect(Pdf.mock.lastCall[0].trustAllCerts).toBe(false);
});

function renderPdfViewer() {
  render(<PdfViewer {...props} />);
  return Pdf.mock.lastCall[0].source.cacheFileName;
}

test('two PDF viewers download to different files', () => {
  expect(renderPdfViewer()).not.toBe(renderPdfViewer());
});

test('closing the PDF viewer deletes its file', () => {
  const fileName = renderPdfViewer();
  screen.unmount();
  expect(unlink).toHaveBeenLastCalledWith(`/cache/${fileName}`);
});
