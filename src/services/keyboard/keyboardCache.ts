import type {KeyboardCache} from '../../platform/keyboard';
import {memoizeByObject} from '../../utils/memoizeByObject';
import type {Item, Library} from '../generated/api';

function convertToCacheItem(item: Item): KeyboardCache['items'][number] {
  return {
    id: item.id,
    categoryId: item.categoryId,
    type: item.type,
    title: item.title,
    durationSec: item.durationSec,
    sortIndex: item.sortIndex,
    versions: item.versions.map(({id, label, body}) => ({id, label, body})),
    guideBody: item.guideBody,
    pageCount: item.pageCount ?? null,
    pictures: item.pictures.map(({id}) => ({id})),
  };
}

/** Memoized, so that one edit in a library of 5,000 items serializes one item. */
const serializeItem = memoizeByObject((item: Item) => JSON.stringify(convertToCacheItem(item)));

/** The JSON of a `KeyboardCache` with the items that can be shared. */
export function serializeKeyboardCache(userId: string, {etag, categories, items}: Library): string {
  const fields: Omit<KeyboardCache, 'items'> = {
    formatVersion: 2,
    userId,
    etag,
    categories: categories.map(({id, name, icon}) => ({id, name, icon})),
  };
  const itemsJson = items
    .filter(item => item.status === 'published' && !item.isTeamOnly)
    .map(serializeItem)
    .join();
  return `${JSON.stringify(fields).slice(0, -1)},"items":[${itemsJson}]}`;
}
