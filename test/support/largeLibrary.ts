import {buildItem} from './fixtures';

const WORDS = (
  'the you and price week coffee friend try start plan month question answer taste order free ' +
  'stop time today share story people good fair think small first next café it’s Zoë 🎉'
).split(' ');

/** By default at the team limits: 200 categories, 5,000 items and about 3 MB of version text. */
export function buildLargeLibrary(itemCount = 5000) {
  let seed = 1;
  function generateText(wordCount: number) {
    return Array.from({length: wordCount}, () => {
      seed = (seed * 48271) % 2147483647;
      return WORDS[seed % WORDS.length];
    }).join(' ');
  }
  const categories = Array.from({length: Math.max(itemCount / 25, 5)}, (_, index) => ({
    id: `category-${index}`,
    name: `Category ${index}`,
    icon: 'tag',
    sortIndex: index,
  }));
  const items = Array.from({length: itemCount}, (_, index) =>
    buildItem({
      id: `item-${index}`,
      // The first category is large, and the others share the rest.
      categoryId: `category-${index < 0.6 * itemCount ? 0 : index % categories.length}`,
      title: `Script ${index} ${generateText(3)}`,
      sortIndex: index,
      versions: ['Friendly', 'Direct'].map(label => ({
        id: `${label}-${index}`,
        label,
        body: `Hi {first_name}, ${generateText(50)}`,
      })),
    }),
  );
  return {etag: '"1"', categories, items};
}
