import {beforeEach, describe, expect, test} from 'vitest';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {findOpenId, getShare, postClick} from '../support/pages.ts';
import {anonymousClient} from '../support/testServer.ts';

const ENGINE = 'AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0';
const DESKTOP = `Mozilla/5.0 (Windows NT 10.0; Win64; x64) ${ENGINE} Safari/537.36`;
const FLAGGED_PHONE = `Mozilla/5.0 (Linux; Android 9; iHunt S60 Discovery Pro) ${ENGINE} Mobile Safari/537.36`;
const MOBILE_CRAWLER = `${FLAGGED_PHONE} (compatible; Googlebot/2.1; +http://www.google.com/bot.html)`;

let leader;
let share;
beforeEach(async () => {
  leader = await createLeader();
  await leader.client.put('/device-token').send({token: 'token', platform: 'ios'}).expect(204);
  share = await createShare(leader, await createItem(leader), {recipientName: 'Dana'});
});

function confirmOpen(openId, userAgent, slug = share.slug) {
  return anonymousClient.post(`/s/${slug}/opens`).set('User-Agent', userAgent).send({openId});
}

async function getOpenCount() {
  return (await getShare(leader, share)).openCount;
}

test('a desktop browser that navigates counts at once', async () => {
  await openLink(share, DESKTOP).set('Sec-Fetch-Mode', 'navigate');
  expect(await getOpenCount()).toBe(1);
});

describe.each([
  ['a desktop request without navigation headers', DESKTOP],
  ['a phone whose name looks like a crawler', FLAGGED_PHONE],
])('%s', (_client, userAgent) => {
  test('is no open, and receives no name', async () => {
    expect((await openLink(share, userAgent).expect(200)).text).not.toContain('Dana');
    expect(await getOpenCount()).toBe(0);
  });

  test('becomes one open, however often the script confirms it', async () => {
    const openId = findOpenId(await openLink(share, userAgent));
    await Promise.all([1, 2, 3].map(() => confirmOpen(openId, userAgent).expect(204)));
    expect(await getShare(leader, share)).toMatchObject({openCount: 1, events: [{id: openId}]});
  });

  test('pushes once it is confirmed', async () => {
    await confirmOpen(findOpenId(await openLink(share, userAgent)), userAgent);
    const {body} = await leader.client.get('/push-messages');
    expect(body.messages).toMatchObject([{title: 'Dana opened your message'}]);
  });

  test('is confirmed by a tap', async () => {
    const openId = findOpenId(await openLink(share, userAgent));
    await postClick(share, {kind: 'interest', openId}, userAgent);
    expect(await getOpenCount()).toBe(1);
  });
});

test.each(['WhatsApp/2', MOBILE_CRAWLER])('%s receives no event to confirm', async userAgent => {
  expect(findOpenId(await openLink(share, userAgent).expect(200))).toBeUndefined();
});

test('a known preview fetcher confirms nothing', async () => {
  await confirmOpen(findOpenId(await openLink(share, DESKTOP)), MOBILE_CRAWLER);
  expect(await getOpenCount()).toBe(0);
});

test("one share's event does not confirm another", async () => {
  const otherShare = await createShare(leader, await createItem(leader));
  await confirmOpen(findOpenId(await openLink(otherShare, DESKTOP)), DESKTOP);
  expect(await getOpenCount()).toBe(0);
});

test('confirming a counted open adds nothing', async () => {
  await confirmOpen(findOpenId(await openLink(share)), DESKTOP);
  expect(await getOpenCount()).toBe(1);
});
