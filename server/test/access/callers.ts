import {
  createCoLeader,
  createItem,
  createLeader,
  createMember,
  createShare,
  createSubscriber,
} from '../support/factories.ts';
import {expireSubscription, removeMember} from '../support/teams.ts';
import {anonymousClient} from '../support/testServer.ts';

export const PRIVATE_TEXT = 'Confidential';

const callerFactories = {
  signedOut: async () => ({client: anonymousClient}),
  noTeam: () => createSubscriber(),
  removed: createMember,
  expired: createMember,
  expiredOwner: async leader => leader,
  member: createMember,
  coLeader: createCoLeader,
  owner: async leader => leader,
  otherOwner: () => createLeader(),
};

/**
 * A new team, owned by `leader`, with an item and a share. The share is the caller's if they are
 * or were a member.
 */
export async function createScenario(callerName) {
  const leader = await createLeader(`${PRIVATE_TEXT} leader`);
  const caller = await callerFactories[callerName](leader);
  const item = await createItem(leader, {title: `${PRIVATE_TEXT} title`});
  const sharer = caller.team?.id === leader.team.id ? caller : leader;
  const share = await createShare(sharer, item, {recipientName: `${PRIVATE_TEXT} recipient`});
  return {leader, caller, item, share};
}

/** Runs last, because preparing a request can need the access that this takes away. */
export async function applyCallerState(callerName, {leader, caller}) {
  if (callerName === 'removed') {
    await removeMember(leader, caller).expect(204);
  } else if (callerName === 'expired' || callerName === 'expiredOwner') {
    await expireSubscription(caller);
  }
}
