import fc from 'fast-check';
import {buildOpenedShare, buildShares} from '../../../test/support/shareFixtures';
import {appendPage, mergeFirstPage, upsertShare} from './shareList';

const PAGE_SIZE = 3;

/** Pages `shares` as the server does. The cursor is the last row's `createdAt`. */
function getPage(shares, cursor = '9999') {
  const olderShares = shares.filter(share => share.createdAt < cursor);
  const page = olderShares.slice(0, PAGE_SIZE);
  return {shares: page, nextCursor: olderShares.length > PAGE_SIZE ? page.at(-1).createdAt : null};
}

function loadPages(list, shares, pageCount) {
  const cursor = list.nextCursor;
  return cursor && pageCount > 0
    ? loadPages(appendPage(list, cursor, getPage(shares, cursor)), shares, pageCount - 1)
    : list;
}

test('after new shares and a first-page refetch, paging yields every share once and in order', () => {
  fc.assert(
    fc.property(fc.nat(15), fc.nat(8), fc.nat(4), (oldCount, newCount, pageCount) => {
      const shares = buildShares(newCount + oldCount);
      const oldShares = shares.slice(newCount);
      const list = mergeFirstPage(
        loadPages(getPage(oldShares), oldShares, pageCount),
        getPage(shares),
      );
      expect(loadPages(list, shares, Infinity).shares).toEqual(shares);
    }),
  );
});

test('a first-page refetch keeps the older pages', () => {
  const shares = buildShares(10);
  const list = loadPages(getPage(shares.slice(1)), shares, 1);
  expect(mergeFirstPage(list, getPage(shares)).shares).toEqual(shares.slice(0, 7));
});

test('a stale list drops its older pages', () => {
  const shares = buildShares(10);
  const list = {...loadPages(getPage(shares), shares, 1), isStale: true};
  expect(mergeFirstPage(list, getPage(shares))).toEqual(getPage(shares));
});

test('a page for an outdated cursor is ignored', () => {
  const shares = buildShares(10);
  const list = getPage(shares);
  expect(appendPage(list, shares[5].createdAt, getPage(shares, shares[5].createdAt))).toBe(list);
});

describe('upsertShare', () => {
  const shares = buildShares(5).map(({id, createdAt}) => buildOpenedShare({id, createdAt}));
  const list = {shares: [shares[0], shares[2], shares[3]], nextCursor: 'cursor'};

  test('inserts a share that now matches the filter in order', () => {
    expect(upsertShare(list, {filter: 'opened'}, shares[1]).shares).toEqual(shares.slice(0, 4));
  });

  test('removes a share that no longer matches the filter', () => {
    const result = upsertShare(
      list,
      {filter: 'needs_follow_up'},
      {...shares[2], needsFollowUp: false},
    );
    expect(result.shares).toEqual([shares[0], shares[3]]);
  });

  test('leaves a share beyond the loaded pages to paging', () => {
    expect(upsertShare(list, {filter: 'opened'}, shares[4])).toEqual(list);
  });

  test('inserts nothing into search results', () => {
    expect(upsertShare(list, {filter: 'all', search: 'x'}, shares[1])).toEqual(list);
  });
});
