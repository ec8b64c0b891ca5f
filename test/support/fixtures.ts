const OWNER_PERMISSIONS = [
  'editLibrary',
  'publishPosts',
  'viewTeamStats',
  'manageMembers',
  'manageOwnership',
];

export function buildAccount(role = 'member', overrides = {}) {
  return {
    user: {
      id: 'user-1',
      email: 'maya@example.com',
      displayName: 'Maya Rivera',
      photoPath: null,
      contactMethod: null,
    },
    team: {
      id: 'team-1',
      name: 'Team Summit',
      leaderId: role === 'leader' ? 'user-1' : 'user-2',
      dailyShareGoal: 5,
      dailyFollowUpGoal: 3,
      language: 'en',
      joinCode: null,
      inviteUrl: null,
    },
    membership: {id: 'membership-1', teamId: 'team-1', userId: 'user-1', role, status: 'active'},
    permissions: role === 'leader' ? OWNER_PERMISSIONS : [],
    memberFields: [],
    subscription: {
      status: 'active',
      source: 'store',
      productId: 'pitchkey.monthly',
      expiresAt: '2099-01-01T00:00:00Z',
    },
    operator: {name: 'Pitchkey', email: 'hello@pitchkey.example'},
    ...overrides,
  };
}

export function buildItem(overrides = {}) {
  return {
    id: 'item-1',
    categoryId: 'category-1',
    type: 'script',
    status: 'published',
    title: 'First hello',
    recipientTitle: null,
    url: null,
    guideBody: null,
    durationSec: null,
    mediaPath: null,
    thumbnailPath: null,
    hasCustomThumbnail: false,
    pictures: [],
    upload: null,
    followUpItemId: null,
    revision: 1,
    sortIndex: 0,
    updatedAt: '2027-01-04T12:00:00Z',
    versions: [{id: 'version-1', label: 'Friendly', body: 'Hi {first_name}, look'}],
    ...overrides,
  };
}

export function buildLibrary(items = [buildItem()]) {
  return {
    etag: '"1"',
    categories: [{id: 'category-1', name: 'Just curious', icon: 'sparkles', sortIndex: 0}],
    items,
  };
}
