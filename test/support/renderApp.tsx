import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {App} from '../../App';
import {createFakePlatform} from './createFakePlatform';
import {preloadComponents} from './preloadComponents';
import {server} from './server';

preloadComponents();

beforeEach(() => AppState.addEventListener.mockClear());

export function renderApp(platform = createFakePlatform()) {
  render(<App platform={platform} apiBaseUrl={server.url} />);
  return platform;
}

/**
 * Looks the element up again after the wait, because a reply can replace it meanwhile, and an
 * unmounted element ignores events. Includes the handler's microtasks, such as form validation, in
 * `act`, but awaits no request.
 */
async function fireEventWhenShown(queryElement, eventName: string, ...eventArguments) {
  let element;
  while (!element) {
    await waitFor(() => expect(queryElement()).toBeOnTheScreen());
    element = queryElement();
  }
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

export async function pressText(text: string | RegExp) {
  await fireEventWhenShown(() => screen.queryByText(text), 'press');
}

/** Presses a button, an icon button or a tab by its accessibility label. */
export async function pressLabel(label: string) {
  await fireEventWhenShown(() => screen.queryByLabelText(label), 'press');
}

/**
 * Calls `restoreReply` and presses "Try again" in one turn of the event loop. Otherwise the refetch
 * on the socket's connection can remove the button in between.
 */
export async function pressRetry(restoreReply: () => void) {
  await waitFor(() => {
    const retryButton = screen.getByLabelText('Try again');
    restoreReply();
    fireEvent.press(retryButton);
  });
}

export async function fillField(label: string, text: string) {
  await fireEventWhenShown(() => screen.queryByLabelText(label), 'changeText', text);
}

export function changeAppState(appState: 'active' | 'background') {
  const calls = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}
