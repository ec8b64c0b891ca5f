import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {connectClient} from '../../src/db/connect.ts';
import {createScenario} from '../access/callers.ts';
import {coveredRoutes, getPermittedCallerName} from '../access/expectedStatuses.ts';
import {prepareRequest} from '../access/requests.ts';
import {createShare, openLink, postShare} from '../support/factories.ts';
import {countBlockedQueries} from '../support/locks.ts';
import {dependencies} from '../support/testServer.ts';
import {postUpload} from '../support/tusClient.ts';

async function beginTransaction() {
  const client = await connectClient(dependencies.config.DATABASE_URL);
  onTestFinished(() => client.end());
  await client.query('begin');
  return client;
}

/** Commits `statement` once the request has passed its checks and waits for the deleted rows. */
async function sendDuringDeletion(sendRequest, [statement, id]) {
  const client = await beginTransaction();
  await client.query(statement, [id]);
  let isAnswered = false;
  const response = sendRequest().then(result => {
    isAnswered = true;
    return result;
  });
  await vi.waitUntil(async () => isAnswered || (await countBlockedQueries()) > 0, {
    timeout: 20_000,
    interval: 5,
  });
  await client.query('commit');
  return response;
}

const deletions = {
  team: ({leader}) => ['delete from teams where id = $1', leader.team.id],
  item: ({item}) => ['delete from items where id = $1', item.id],
  share: ({share}) => ['delete from shares where id = $1', share.id],
  membership: ({caller}) => ['delete from memberships where user_id = $1', caller.userId],
  session: ({caller}) => ['delete from sessions where user_id = $1', caller.userId],
};

/** Library edits and team changes hold the team's lock, so only its deletion can overlap them. */
const memberWrites = coveredRoutes.filter(route =>
  /^(?!GET).* \/(shares|favorites|s)\b/.test(route),
);

const raceCases = [
  ...coveredRoutes.map(route => [route, 'team']),
  ...memberWrites.flatMap(route => ['item', 'share', 'membership'].map(name => [route, name])),
  ['GET /stats/today', 'membership'],
  ['PUT /device-token', 'session'],
];

test.each(raceCases)("%s during the %s's deletion gives no server error", async (route, name) => {
  const scenario = await createScenario(getPermittedCallerName(route));
  const sendRequest = await prepareRequest(route, scenario);
  const {status, text} = await sendDuringDeletion(sendRequest, deletions[name](scenario));
  expect(status, text).toBeLessThan(500);
});

test.each(['team', 'item', 'share'])(
  "an open during the %s's deletion gives a page",
  async name => {
    const scenario = await createScenario('owner');
    const {status} = await sendDuringDeletion(
      () => openLink(scenario.share),
      deletions[name](scenario),
    );
    expect([200, 404]).toContain(status);
  },
);

test("an upload that starts during the team's deletion is refused", async () => {
  const scenario = await createScenario('owner');
  const sendRequest = () => postUpload(scenario.leader, {uploadType: 'voice_note'}, 10);
  const {body} = await sendDuringDeletion(sendRequest, deletions.team(scenario));
  expect(body).toMatchObject({status: 409, code: 'reference_deleted'});
});

// More requests than pooled connections, so a handler that needs a second connection would stall.
test.each(coveredRoutes)('12 simultaneous copies of %s give no server error', async route => {
  const scenario = await createScenario(getPermittedCallerName(route));
  const sendRequest = await prepareRequest(route, scenario);
  const responses = await Promise.all(Array.from({length: 12}, sendRequest));
  expect(responses.filter(({status}) => status >= 500).map(({text}) => text)).toEqual([]);
});

describe('simultaneous requests', () => {
  const deletionRequests = {
    item: ({leader, item}) => leader.client.delete(`/items/${item.id}`),
    team: ({leader}) => leader.client.delete('/team'),
    account: ({caller}) => caller.client.delete('/me'),
    member: ({leader, caller}) => leader.client.delete(`/team/members/${caller.userId}`),
  };

  test.each(Object.keys(deletionRequests))("and the %s's deletion give no 500", async name => {
    const scenario = await createScenario('member');
    const {caller, item} = scenario;
    const shares = await Promise.all([1, 2, 3].map(() => createShare(caller, item)));
    const [deletion, ...responses] = await Promise.all([
      deletionRequests[name](scenario),
      ...shares.flatMap(share => [
        openLink(share),
        postShare(caller, item, {followUpShareId: share.id}),
        caller.client.put(`/shares/${share.id}/conversion`),
        caller.client.put(`/favorites/${item.id}`),
      ]),
    ]);
    expect(deletion.status).toBe(204);
    expect(responses.map(({status}) => status)).not.toContain(500);
  });
});
