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

afterEach(() => server.close());
