import {waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createIncomingLinks} from './incomingLinks';

const url = 'pitchkey://join/token-1';

function emitUrlEvent() {
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({url});
}

beforeEach(() => {
  Linking.addEventListener.mockClear();
});

test('iOS reports a link that arrived while JavaScript was loading', async () => {
  const listener = jest.fn();
  createIncomingLinks({takePendingUrl: async () => url}).subscribe(listener);
  await waitFor(() => expect(listener.mock.calls).toEqual([[url]]));
});

test('iOS reports a link that arrives as soon as the module stops storing links', () => {
  const listener = jest.fn();
  async function takePendingUrl() {
    emitUrlEvent();
    return null;
  }
  createIncomingLinks({takePendingUrl}).subscribe(listener);
  expect(listener.mock.calls).toEqual([[url]]);
});

test('a launch without a link reports nothing', async () => {
  const listener = jest.fn();
  const pendingUrl = Promise.resolve(null);
  createIncomingLinks({takePendingUrl: () => pendingUrl}).subscribe(listener);
  await pendingUrl;
  expect(listener).not.toHaveBeenCalled();
});

test("Android reports the link of the activity's intent", async () => {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValueOnce(url);
  createIncomingLinks(null).subscribe(listener);
  await waitFor(() => expect(listener.mock.calls).toEqual([[url]]));
});
