import {beforeAll, describe, expect, test} from 'vitest';
import {apiRoutes} from '../../src/routes.ts';
import {
  createItem,
  createLeader,
  createMember,
  createShare,
  openLink,
} from '../support/factories.ts';

const RECIPIENT_NAME = 'Quenby';
const readRoutePaths = apiRoutes.filter(route => route.method === 'get').map(route => route.path);

const users = {};
let item;
let share;
beforeAll(async () => {
  const leader = await createLeader();
  const sender = await createMember(leader);
  const teammate = await createMember(leader);
  Object.assign(users, {leader, sender, teammate, outsider: await createLeader()});
  item = await createItem(leader);
  share = await createShare(sender, item, {recipientName: RECIPIENT_NAME});
  await openLink(share);
});

/** Requests `path` with each ID that could lead to the share, and joins the responses. */
async function readResponses(user, path) {
  const responses = await Promise.all(
    [share.id, share.contactId, item.id, users.sender.userId].map(id =>
      user.client
        .get(path.replace(/:\w+/g, id))
        .query({timeZone: 'UTC', table: 'members', recipientName: RECIPIENT_NAME}),
    ),
  );
  return responses.map(response => response.text).join('\n');
}

test.each([
  '/suggestions',
  '/items/:id/last-share',
  '/shares',
  '/contacts',
  '/contacts/:id',
  '/contacts/export',
])('GET %s shows the sender their own recipient', async path => {
  expect(await readResponses(users.sender, path)).toContain(RECIPIENT_NAME);
});

describe.each(['leader', 'teammate', 'outsider'])('the %s', role => {
  test.each(readRoutePaths)("gets no member's recipient or link from GET %s", async path => {
    expect(await readResponses(users[role], path)).not.toMatch(
      new RegExp(`${RECIPIENT_NAME}|${share.slug}`),
    );
  });

  test("cannot dismiss a member's follow-up", async () => {
    const response = await users[role].client.put(`/shares/${share.id}/dismissal`);
    expect(response.status).toBe(404);
  });
});
