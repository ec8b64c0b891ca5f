import {memoizeByObject} from './memoizeByObject';

interface SearchableItem {
  categoryId: string;
  title: string;
  guideBody?: string | null;
  versions: {body: string}[];
}

interface SearchEntry<Item> {
  item: Item;
  title: string;
  /** The title, version bodies and guide text, on separate lines. */
  text: string;
  categoryName: string;
}

const PLACEHOLDER = /\{[a-z0-9_]+\}/g;

/** Characters that Unicode decomposition leaves unchanged. */
const FOLDED_CHARACTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

function foldCharacters(text: string): string {
  return text
    .replace(/\p{Mn}/gu, '')
    .replace(/[łøđßæœıς’‘]/g, character => FOLDED_CHARACTERS[character] ?? character);
}

/** Removes case and accents. The keyboards do the same, as `test/vectors/search.json` checks. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0080-\uffff]+/g, foldCharacters);
}

/** Memoized, so that one edit in a library of 5,000 items normalizes one item. */
const normalizeItem = memoizeByObject((item: SearchableItem) => {
  const title = normalizeSearchText(item.title);
  const bodies = [...item.versions.map(({body}) => body), item.guideBody ?? '']
    .join('\n')
    .replace(PLACEHOLDER, '');
  return {title, text: [title, normalizeSearchText(bodies)].join('\n')};
});

/** Normalizes the text of `items` once, so that a keystroke only compares strings. */
export function buildSearchIndex<Item extends SearchableItem>(
  categories: {id: string; name: string}[],
  items: Item[],
): SearchEntry<Item>[] {
  const categoryNames = new Map(categories.map(({id, name}) => [id, normalizeSearchText(name)]));
  return items.map(item => {
    const {title, text} = normalizeItem(item);
    return {item, title, text, categoryName: categoryNames.get(item.categoryId) ?? ''};
  });
}

/** The items that hold every word of `query`: title matches first, otherwise in index order. */
export function searchItems<Item>(index: SearchEntry<Item>[], query: string): Item[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  const titleMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const {item, title, text, categoryName} of index) {
    if (words.every(word => text.includes(word) || categoryName.includes(word))) {
      (words.every(word => title.includes(word)) ? titleMatches : otherMatches).push(item);
    }
  }
  return titleMatches.concat(otherMatches);
}
