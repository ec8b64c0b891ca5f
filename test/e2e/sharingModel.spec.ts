// Random sessions of the app's share queue against the real server, through a faulty network.
import {expect, test} from '@playwright/test';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {appForegrounded} from '../../src/services/actions';
import {sendOrQueueShare, sendShare} from '../../src/services/shares/sendShare';
import {
  queuedShareStatusChanged,
  selectNextPendingShare,
  selectUnsentShares,
} from '../../src/services/shares/shareQueue.slice';
import {sharesApi} from '../../src/services/shares/shares.api';
import {callApi, createItem, createLeader, createShare} from './support/api';
import {networkFaults, startFaultyProxy} from './support/faultyProxy';
import {launchHeadlessApp} from './support/headlessApp';
import {MIDDAY_TIME_ZONE} from './support/timeZone';

const PROSPECT_NAMES = ['Alice', 'Bob'];

function defineStep(name, fields = {}) {
  return fc.record({name: fc.constant(name), ...fields}, {noNullPrototype: true});
}

const sheetEnding = fc.constantFrom('completed', 'cancelled', 'sentThenKilled', 'killed');
const stepArbitrary = fc.oneof(
  defineStep('shareItem', {sheetEnding, recipientName: fc.constantFrom(null, 'Dana')}),
  defineStep('sendFollowUp', {sheetEnding, index: fc.nat(1)}),
  defineStep('sendNow', {sheetEnding, index: fc.nat()}),
  defineStep('removeUnsent', {index: fc.nat()}),
  defineStep('removeSent', {index: fc.nat()}),
  defineStep('setOnline', {isOnline: fc.boolean()}),
  defineStep('setFault', {fault: fc.constantFrom('none', ...networkFaults)}),
  defineStep('deliverDelayedRequests'),
  defineStep('restartApp'),
);

function pickElement(elements, index) {
  return elements[index % elements.length];
}

/** One user's phone. `sentRequestsById` is the model: what the user really sent and kept. */
class SharingSession {
  sentRequestsById = new Map();
  rows = new Map();

  async setUp() {
    this.user = await createLeader();
    this.item = await createItem(this.user);
    this.openedShares = [];
    for (const recipientName of PROSPECT_NAMES) {
      const share = await createShare(this.user, this.item, {recipientName});
      await fetch(share.url, {headers: {'User-Agent': test.info().project.use.userAgent}});
      this.openedShares.push(share);
    }
    this.proxy = await startFaultyProxy();
    await this.restartApp();
  }

  async restartApp() {
    const {proxy, rows, user} = this;
    const {fault} = proxy;
    this.app?.kill();
    proxy.fault = 'none';
    const shareSheet = {shareText: () => this.onShareSheet()};
    this.app = await launchHeadlessApp({
      apiBaseUrl: proxy.url,
      token: user.token,
      rows,
      shareSheet,
    });
    proxy.fault = fault;
    await setImmediate();
  }

  /** Runs `sendAction` until it ends, or until the app is killed with its share sheet open. */
  async runAttempt(sendAction, id, request, ending) {
    const isKilled = await new Promise(resolve => {
      this.onShareSheet = async () => {
        if (ending === 'completed' || ending === 'sentThenKilled') {
          this.sentRequestsById.set(id, request);
        }
        return /killed/i.test(ending) ? new Promise(() => resolve(true)) : ending;
      };
      const finishAttempt = () => resolve(false);
      this.app.dispatch(sendAction(id, request)).then(finishAttempt, finishAttempt);
    });
    if (isKilled) {
      await setImmediate();
      await this.restartApp();
    }
    if (isKilled && ending === 'sentThenKilled') {
      this.app.dispatch(queuedShareStatusChanged({id, status: 'sent'}));
    }
  }

  shareItem({sheetEnding: ending, recipientName}) {
    const request = {itemId: this.item.id, recipientName};
    return this.runAttempt(sendOrQueueShare, randomUUID(), request, ending);
  }

  sendFollowUp({sheetEnding: ending, index}) {
    const {id, contactId, recipientName} = this.openedShares[index];
    const request = {itemId: this.item.id, followUpShareId: id, contactId, recipientName};
    return this.runAttempt(sendOrQueueShare, randomUUID(), request, ending);
  }

  async sendNow({sheetEnding: ending, index}) {
    const share = pickElement(selectUnsentShares(this.app.getState()), index);
    if (share && share.status !== 'waiting') {
      await this.runAttempt(sendShare, share.id, share.request, ending);
    }
  }

  removeUnsent({index}) {
    const share = pickElement(selectUnsentShares(this.app.getState()), index);
    if (share) {
      this.app.dispatch(queuedShareStatusChanged({id: share.id, status: 'removed'}));
    }
  }

  /** "I didn't send this", which the user repeats on a working network if it reports a failure. */
  async removeSent({index}) {
    const id = pickElement([...this.sentRequestsById.keys()], index);
    if (id) {
      const deleteShare = () => this.app.dispatch(sharesApi.endpoints.deleteShare.initiate(id));
      if ((await deleteShare()).error) {
        this.proxy.fault = 'none';
        await deleteShare().unwrap();
      }
      this.sentRequestsById.delete(id);
    }
  }

  setOnline({isOnline}) {
    this.app.setOnline(isOnline);
  }

  setFault({fault}) {
    this.proxy.fault = fault;
  }

  deliverDelayedRequests() {
    return this.proxy.deliverDelayedRequests();
  }

  async drainQueue() {
    this.proxy.fault = 'none';
    this.app.setOnline(true);
    await expect
      .poll(() => {
        this.app.dispatch(appForegrounded());
        return selectNextPendingShare(this.app.getState());
      })
      .toBeUndefined();
    await this.deliverDelayedRequests();
  }

  getExpectedState() {
    const requests = [...this.sentRequestsById.values()];
    const followedIds = new Set(requests.flatMap(request => request.followUpShareId ?? []));
    const openedIds = this.openedShares.map(share => share.id);
    return {
      shareIds: [...openedIds, ...this.sentRequestsById.keys()].sort(),
      flaggedIds: openedIds.filter(id => !followedIds.has(id)).sort(),
      shareCount: openedIds.length + requests.length,
      followUpCount: followedIds.size,
    };
  }

  async getServerState() {
    const query = new URLSearchParams({timeZone: MIDDAY_TIME_ZONE});
    const {shareCount, followUpCount} = await callApi(this.user, 'GET', `/stats/today?${query}`);
    const {shares} = await callApi(this.user, 'GET', '/shares');
    const flaggedShares = shares.filter(share => share.needsFollowUp);
    return {
      shareIds: shares.map(share => share.id).sort(),
      flaggedIds: flaggedShares.map(share => share.id).sort(),
      shareCount,
      followUpCount,
    };
  }

  tearDown() {
    this.app?.kill();
    this.proxy?.close();
  }
}

test("the server's counts end equal to what the user sent", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {minLength: 15, maxLength: 28});
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const session = new SharingSession();
    try {
      await session.setUp();
      for (const step of steps) {
        await session[step.name](step);
        await setImmediate();
      }
      await session.drainQueue();
      expect(await session.getServerState()).toEqual(session.getExpectedState());
    } finally {
      session.tearDown();
    }
  });
  await fc.assert(property, {seed: 20270110, numRuns: 25, endOnFailure: true});
});
