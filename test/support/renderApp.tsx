import {cleanup, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {createFakePlatform} from './createFakePlatform';
import {FakeServer} from './FakeServer';
import {buildAccount, buildLibrary} from './fixtures';
import {buildSuggestions, buildTodayStats} from './shareFixtures';

/** A new server for each test, with a subscribed member and a library of one script. */
export let server: FakeServer;

beforeEach(async () => {
  server = new FakeServer();
  await server.start();
  server.setReply('GET /me', buildAccount());
  server.setReply('GET /library', buildLibrary());
  server.setReply('GET /stats/today', buildTodayStats());
  server.setReply('GET /share-summary', {recentOpens: [], needsFollowUpCount: 0});
  server.setReply('GET /suggestions', buildSuggestions());
});

afterEach(async () => {
  cleanup();
  await server.close();
});

export function renderApp(platform = createFakePlatform()) {
  render(<App platform={platform} apiBaseUrl={server.url} />);
  return platform;
}

export async function pressText(text: string | RegExp) {
  fireEvent.press(await screen.findByText(text));
}

/** Presses a button, an icon button or a tab by its accessibility label. */
export async function pressLabel(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
