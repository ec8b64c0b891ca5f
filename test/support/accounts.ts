import {buildAccount} from './fixtures';

const NO_SUBSCRIPTION = {status: 'none', source: 'none', productId: null, expiresAt: null};

export function buildTeamlessAccount(overrides = {}) {
  return buildAccount('member', {
    team: null,
    membership: null,
    subscription: NO_SUBSCRIPTION,
    ...overrides,
  });
}

export function buildExpiredAccount(role = 'member') {
  const account = buildAccount(role);
  const subscription = {
    ...account.subscription,
    status: 'expired',
    expiresAt: '2026-03-01T12:00:00Z',
  };
  return {...account, subscription};
}

export function buildLeaderAccount(teamOverrides = {}) {
  const account = buildAccount('leader');
  const invite = {joinCode: 'K7M2QX', inviteUrl: 'https://pitchkey.example/join/token'};
  return {...account, team: {...account.team, ...invite, ...teamOverrides}};
}
