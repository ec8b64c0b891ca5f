import moment from 'moment';

function buildShare(overrides = {}) {
  return {
    id: 'share-1',
    status: 'sent',
    needsFollowUp: false,
    openCount: 0,
    maxWatchPct: 0,
    firstOpenedAt: null,
    lastOpenedAt: null,
    itemId: 'item-1',
    versionId: 'version-1',
    item: {title: 'First hello', type: 'script', durationSec: null},
    slug: 'AbCd1234',
    url: 'https://pitchkey.example/s/AbCd1234',
    text: 'Hi Dana, look\n\nhttps://pitchkey.example/s/AbCd1234',
    contactId: null,
    recipientName: 'Dana',
    channel: 'app',
    isSent: true,
    createdAt: '2027-01-04T12:00:00.000Z',
    followedUpAt: null,
    convertedAt: null,
    events: [],
    clicks: [],
    ...overrides,
  };
}

export function buildOpenedShare(overrides = {}) {
  const openedAt = '2027-01-04T13:00:00.000Z';
  return buildShare({
    status: 'opened',
    needsFollowUp: true,
    openCount: 1,
    firstOpenedAt: openedAt,
    lastOpenedAt: openedAt,
    events: [{id: 'event-1', openedAt, watchPct: null}],
    ...overrides,
  });
}

/** Shares to "Person 0", "Person 1" and so on, newest first and one minute apart. */
export function buildShares(shareCount: number) {
  return Array.from({length: shareCount}, (_, index) =>
    buildShare({
      id: `share-${index}`,
      recipientName: `Person ${index}`,
      createdAt: new Date(Date.UTC(2027, 0, 4) - index * 60_000).toISOString(),
    }),
  );
}

export function buildTodayStats(overrides = {}) {
  return {
    date: moment().format('YYYY-MM-DD'),
    shareCount: 0,
    followUpCount: 0,
    conversionCount: 0,
    dailyShareGoal: 5,
    dailyFollowUpGoal: 3,
    streakDays: 0,
    ...overrides,
  };
}

export function buildSuggestions(overrides = {}) {
  return {
    favoriteItemIds: [],
    recentItemIds: [],
    recentRecipientNames: [],
    recentContacts: [],
    followUps: [],
    ...overrides,
  };
}
