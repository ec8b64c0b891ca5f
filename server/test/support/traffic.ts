import {randomUUID} from 'node:crypto';
import {expect, vi} from 'vitest';
import {openLink, postShare, queryRows} from './processUsers.ts';

const CONNECTION_COUNT = 8;
const MAX_REQUEST_COUNT = 1_500;
const REQUEST_COUNT_BEFORE_FAULT = 40;

/**
 * Sends requests on several connections, injects the fault among them, and returns each request's
 * `id` and `status`. A connection stops at its first failure, whose status is 0 without a reply.
 */
async function sendRequestsDuringFault(sendRequest, injectFault) {
  const results = [];
  let isFaultComplete = false;

  async function sendUntilFailure() {
    while (!isFaultComplete && results.length < MAX_REQUEST_COUNT) {
      const id = randomUUID();
      const {status} = await sendRequest(id).catch(() => ({status: 0}));
      results.push({id, status, isAcknowledged: status >= 200 && status < 300});
      if (status === 0 || status >= 300) {
        return;
      }
    }
  }

  const senders = Array.from({length: CONNECTION_COUNT}, sendUntilFailure);
  await vi.waitUntil(() => results.length >= REQUEST_COUNT_BEFORE_FAULT, {
    timeout: 20_000,
    interval: 5,
  });
  await injectFault();
  isFaultComplete = true;
  await Promise.all(senders);
  return results;
}

export function openLinkDuringFault(server, share, injectFault) {
  return sendRequestsDuringFault(() => openLink(server, share), injectFault);
}

export function shareDuringFault(leader, injectFault) {
  return sendRequestsDuringFault(id => postShare(leader, {id}), injectFault);
}

/** An open whose reply was lost may have been committed, but only once. */
export async function expectOpensCountedOnce(installation, results) {
  const [{openCount, eventCount}] = await queryRows(
    installation,
    `select open_count as "openCount", (select count(*)::int from open_events) as "eventCount"
     from shares`,
  );
  expect(openCount).toBeGreaterThanOrEqual(results.filter(result => result.isAcknowledged).length);
  expect(openCount).toBeLessThanOrEqual(results.length);
  expect(eventCount).toBe(openCount);
}

/** Repeats the unacknowledged shares, as the app does, and expects one share and activity for each. */
export async function expectSharesStoredOnce(installation, leader, results) {
  for (const {id} of results.filter(result => !result.isAcknowledged)) {
    await postShare(leader, {id}).expect(201);
  }
  const rows = await queryRows(
    installation,
    'select shares.id from shares join activities on activities.share_id = shares.id',
  );
  expect(rows.map(({id}) => id).sort()).toEqual(results.map(({id}) => id).sort());
}
