import {act, fireEvent, render, screen} from '@testing-library/react-native';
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

export async function fillField(label: string, text: string) {
  await fireEventInAct(await screen.findByLabelText(label), 'changeText', text);
}

export function changeAppState(appState: 'active' | 'background') {
  const calls = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  return act(async () => calls.forEach(([, listener]) => listener(appState)));
}
