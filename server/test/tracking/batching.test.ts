import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {connectClient} from '../../src/db/connect.ts';
import {createBatcher} from '../../src/db/createBatcher.ts';
import {authorizeCaller} from '../../src/http/access.ts';
import {recordOpen} from '../../src/modules/tracking/recordOpen.ts';
import {recordProgress} from '../../src/modules/tracking/recordProgress.ts';
import {createItem, createLeader, createShare, openLink} from '../support/factories.ts';
import {database, dependencies} from '../support/testServer.ts';

describe('a batcher', () => {
  test('returns each call its own output, across batches', async () => {
    const inputs = Array.from({length: 1_000}, (_, index) => index);
    const negate = createBatcher(async values => values.map(value => -value));
    expect(await Promise.all(inputs.map(negate))).toEqual(inputs.map(value => -value));
  });

  test('continues after a failed batch', async () => {
    const runBatch = vi.fn(async inputs => inputs).mockRejectedValueOnce(new Error('lost'));
    const batcher = createBatcher(runBatch);
    await expect(batcher(1)).rejects.toThrow('lost');
    expect(await batcher(2)).toBe(2);
  });
});

test('callers in one batch are each identified by their own token', async () => {
  const users = [await createLeader(), {token: randomUUID()}, await createLeader()];
  const results = await Promise.allSettled(
    users.map(({token}) => authorizeCaller(database, `Bearer ${token}`, 'signedIn')),
  );
  expect(results.map(({value}) => value?.user.id)).toEqual(users.map(({userId}) => userId));
});

describe('batched writes to shares', () => {
  let leader;
  let item;
  let share;
  let otherShare;
  beforeEach(async () => {
    leader = await createLeader();
    item = await createItem(leader);
    await dependencies.pool.query('update items set duration_sec = 100 where id = $1', [item.id]);
    share = await createShare(leader, item, {recipientName: 'Dana'});
    otherShare = await createShare(leader, item, {recipientName: 'Sam'});
  });

  function submitOpen({slug}, userAgentClass = 'human') {
    return recordOpen(dependencies, {slug, userAgentClass});
  }

  function submitReport({slug}, watchedSec, openId = undefined) {
    return recordProgress(dependencies, {slug, watchedSec, openId});
  }

  async function getDetail({id}) {
    return (await leader.client.get(`/shares/${id}`)).body;
  }

  async function lockShares(lockedShares) {
    const client = await connectClient(dependencies.config.DATABASE_URL);
    onTestFinished(() => client.end());
    await client.query('begin');
    await client.query('select from shares where id = any($1) for no key update', [
      lockedShares.map(({id}) => id),
    ]);
    return () => client.query('commit');
  }

  test('each open receives its own share, and an unknown slug none', async () => {
    const results = await Promise.all([
      submitOpen(otherShare),
      submitOpen({slug: 'AAAAAAAA'}),
      submitOpen(share),
    ]);
    expect(results.map(result => result?.page.recipientName)).toEqual(['Sam', undefined, 'Dana']);
  });

  test("only the human's open of a mixed batch is counted", async () => {
    const [, humanOpen] = await Promise.all([
      submitOpen(share, 'bot'),
      submitOpen(share),
      submitOpen(share, 'bot'),
    ]);
    expect(await getDetail(share)).toMatchObject({openCount: 1, events: [{id: humanOpen.openId}]});
  });

  test('the highest of simultaneous reports wins', async () => {
    const {openId} = await submitOpen(share);
    await Promise.all([20, 70, 40].map(watchedSec => submitReport(share, watchedSec, openId)));
    expect(await getDetail(share)).toMatchObject({maxWatchPct: 70, events: [{watchPct: 70}]});
  });

  test("a report that names another share's open changes nothing", async () => {
    const {openId} = await submitOpen(share);
    await Promise.all([submitReport(share, 10, openId), submitReport(otherShare, 90, openId)]);
    expect((await getDetail(otherShare)).maxWatchPct).toBe(0);
  });

  test('extreme reports do not fail their batch', async () => {
    const reports = [Number.MAX_VALUE, Number.MIN_VALUE].map(value =>
      submitReport(otherShare, value),
    );
    await Promise.all([...reports, submitReport(share, 42)]);
    expect((await getDetail(share)).maxWatchPct).toBe(42);
  });

  test('opens of a locked share do not delay another link', async () => {
    const releaseLock = await lockShares([share]);
    const blockedOpens = Array.from({length: 30}, () => submitOpen(share));
    expect((await openLink(otherShare)).status).toBe(200);
    await releaseLock();
    await Promise.all(blockedOpens);
  });

  test('opens of more locked shares than the pool has connections do not delay another link', async () => {
    const lockedShares = await Promise.all(
      Array.from({length: 20}, () => createShare(leader, item)),
    );
    const releaseLock = await lockShares(lockedShares);
    const blockedOpens = lockedShares.map(lockedShare => submitOpen(lockedShare));
    await submitOpen(otherShare);
    expect((await openLink(otherShare)).status).toBe(200);
    await releaseLock();
    await Promise.all(blockedOpens);
  });

  test('opens of a locked share are counted once it is released', async () => {
    const releaseLock = await lockShares([share]);
    const blockedOpens = [submitOpen(share), submitOpen(share)];
    await submitOpen(otherShare);
    await releaseLock();
    await Promise.all(blockedOpens);
    expect((await getDetail(share)).openCount).toBe(2);
  });
});
