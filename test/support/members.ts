import {buildLeaderAccount} from './accounts';

export function buildMember(displayName, overrides = {}) {
  return {
    userId: displayName,
    displayName,
    photoPath: null,
    maskedEmail: 'n•••@example.com',
    role: 'member',
    isOwner: false,
    status: 'active',
    joinedAt: '2027-01-04T12:00:00Z',
    isSubscribed: true,
    ...overrides,
  };
}

export function buildMemberPage(members, nextCursor = null) {
  return {members, nextCursor, activeCount: members.length, removedCount: 0};
}

export function buildMemberDetail(member = buildMember('Noor'), overrides = {}) {
  const weekStarts = ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'];
  return {
    member,
    groups: [],
    lastSharedAt: null,
    lastActiveAt: null,
    weeks: weekStarts.map((weekStart, index) => ({weekStart, shareCount: 30 - 8 * index})),
    openRatePct: 46,
    clickRatePct: 9,
    followUpCount: 22,
    conversionCount: 3,
    playbook: {doneCount: 2, stepCount: 5},
    fields: [],
    ...overrides,
  };
}

export function buildCoLeaderAccount() {
  const account = buildLeaderAccount({leaderId: 'user-2'});
  return {...account, permissions: account.permissions.filter(name => name !== 'manageOwnership')};
}
