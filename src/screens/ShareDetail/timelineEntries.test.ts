import {buildOpenedShare} from '../../../test/support/shareFixtures';
import {listTimelineEntries} from './timelineEntries';

const listTitles = overrides =>
  listTimelineEntries(buildOpenedShare(overrides)).map(entry => entry.title);

test('marks and opens are interleaved, newest first', () => {
  const events = [
    {id: 'event-2', openedAt: '2027-01-04T15:00:00.000Z', watchPct: 84},
    {id: 'event-1', openedAt: '2027-01-04T13:00:00.000Z', watchPct: null},
  ];
  expect(listTitles({events, openCount: 2, followedUpAt: '2027-01-04T14:00:00.000Z'})).toEqual([
    'Watched 84%',
    'Opened again',
    'You followed up',
    'Opened',
    'You sent it',
  ]);
});

test('opens that the server omitted become one entry', () => {
  expect(listTitles({openCount: 5_001})).toEqual([
    'Opened again',
    '5,000 earlier opens',
    'You sent it',
  ]);
});
