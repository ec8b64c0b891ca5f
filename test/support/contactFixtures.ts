import moment from 'moment';

export function getDateAfter(dayCount: number) {
  return moment().add(dayCount, 'days').format('YYYY-MM-DD');
}

export function buildContact(overrides = {}) {
  return {
    id: 'contact-1',
    name: 'Maria',
    label: null,
    note: null,
    chat: null,
    reminderDate: null,
    lastSharedAt: '2027-01-04T12:00:00.000Z',
    createdAt: '2027-01-04T12:00:00.000Z',
    shareCount: 1,
    namesakes: [],
    followUpShareId: 'share-1',
    itemId: 'item-1',
    timeline: [],
    nextCursor: null,
    ...overrides,
  };
}

export function buildFollowUp(overrides = {}) {
  return {
    kind: 'opened',
    contactId: 'contact-1',
    shareId: 'share-1',
    recipientName: 'Dana',
    label: null,
    itemId: 'item-1',
    itemTitle: 'Offer',
    reason: 'Opened twice',
    clickedAt: null,
    dueDate: null,
    ...overrides,
  };
}
