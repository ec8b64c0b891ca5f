import {screen, waitFor} from '@testing-library/react-native';
import {buildItem, buildLibrary} from '../../../test/support/fixtures';
import {pressLabel, pressText, renderApp} from '../../../test/support/renderApp';
import {server} from '../../../test/support/server';
import {buildPicture} from '../../../test/support/serveUploads';

async function openViewer(overrides = {}) {
  const pictures = ['first', 'second'].map(buildPicture);
  const item = buildItem({type: 'image', title: 'The kit', pictures, ...overrides});
  server.setReply('GET /library', buildLibrary([item]));
  server.setReply('POST /media-urls', ({body}) => ({
    url: server.url + body.path,
    expiresAt: '2099-01-01T00:00:00Z',
  }));
  const platform = renderApp();
  await pressLabel('Library');
  await pressText('Just curious');
  await pressText('The kit');
  await pressLabel('Open photo 1 of 2');
  await screen.findByLabelText('Photo 2 of 2');
  return platform;
}

test('the share sheet gets the picture that is shown', async () => {
  const {fileSharing} = await openViewer();
  await pressLabel('Show photo 2 of 2');

  await pressLabel('Share this photo');

  await waitFor(() =>
    expect(fileSharing.sharePicture).toHaveBeenCalledWith(`${server.url}/files/second`),
  );
});

test("a team-only item's pictures cannot be shared", async () => {
  await openViewer({isTeamOnly: true});
  expect(screen.queryByLabelText('Share this photo')).not.toBeOnTheScreen();
});
