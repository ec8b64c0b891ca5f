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

/** Includes the handler's microtasks, such as form validation, in `act`, but awaits no request. */
function fireEventInAct(element, eventName: string, ...eventArguments) {
  return act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

export async function pressText(text: string | RegExp) {
  await fireEventInAct(await screen.findByText(text), 'press');
}

/** Presses a button, an icon button or a tab by its accessibility label. */
export async function pressLabel(label: string) {
  await fireEventInAct(await screen.findByLabelText(label), 'press');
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
  await fireEventInAct(await screen.findByLabelText(label), 'changeText', text);
}

export function changeAppState(appState: 'active' | 'background') {
  const calls = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}
