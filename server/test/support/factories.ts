import {randomUUID} from 'node:crypto';
import {createAccount, createSubscribedAccount} from '../../dev/accounts.ts';
import {insertMembership} from '../../src/modules/teams/members.ts';
import {anonymousClient, createClient, database, dependencies} from './testServer.ts';
import {PHONE_USER_AGENT} from './userAgents.ts';

export {PHONE_USER_AGENT};

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** A signed-in user without a subscription or a team. */
export async function createUser(displayName = 'Maya Rivera') {
  const account = await createAccount(dependencies, {email: generateEmail(), displayName});
  return {...account, client: createClient(account.token)};
}

export async function createSubscriber(displayName = 'Maya Rivera') {
  const account = await createSubscribedAccount(dependencies, {
    email: generateEmail(),
    displayName,
  });
  return {...account, client: createClient(account.token)};
}

export async function createLeader(displayName = 'Jordan Okafor') {
  const user = await createSubscriber(displayName);
  const {body: team} = await user.client.post('/teams').send({name: 'Team Summit'}).expect(201);
  return {...user, team};
}

export async function createMember(leader, displayName = 'Maya Rivera', role = 'member') {
  const user = await createSubscriber(displayName);
  await insertMembership(database, {teamId: leader.team.id, userId: user.userId, role});
  return {...user, team: leader.team, role};
}

export function createCoLeader(leader, displayName = 'Noor Haddad') {
  return createMember(leader, displayName, 'leader');
}

export async function createTeam() {
  const leader = await createLeader();
  return {leader, member: await createMember(leader)};
}

export async function createCategory(leader, name = randomUUID()) {
  return (await leader.client.post('/categories').send({name}).expect(201)).body;
}

export async function createItem(leader, overrides = {}) {
  const response = await leader.client
    .post('/items')
    .send({
      categoryId: overrides.categoryId ?? (await createCategory(leader)).id,
      type: 'script',
      title: 'First hello',
      versions: [{label: 'Friendly', body: 'Hi {first_name}, look'}],
      ...overrides,
    })
    .expect(201);
  return response.body;
}

export function postShare(user, item, overrides = {}) {
  return user.client
    .post('/shares')
    .send({id: randomUUID(), itemId: item.id, channel: 'app', ...overrides});
}

export async function createShare(user, item, overrides = {}) {
  return (await postShare(user, item, overrides).expect(201)).body;
}

export function openLink(share, userAgent = PHONE_USER_AGENT) {
  return anonymousClient.get(`/s/${share.slug}`).set('User-Agent', userAgent);
}
