import type {Dependencies} from '../../src/dependencies.ts';
import {createCategory} from '../../src/modules/library/categories.ts';
import {createItem} from '../../src/modules/library/items.ts';
import {listItems} from '../../src/modules/library/queries.ts';
import type {CategoryInput, Item, ItemInput} from '../../src/modules/library/schemas.ts';
import {attachDemoPdf, attachDemoVideo} from './files.ts';

type DemoItem = Omit<ItemInput, 'categoryId'>;

function describeScript(title: string, bodiesByLabel: Record<string, string>): DemoItem {
  const versions = Object.entries(bodiesByLabel).map(([label, body]) => ({label, body}));
  return {type: 'script', title, recipientTitle: 'A message for you', versions};
}

const demoCategories: (CategoryInput & {items: DemoItem[]})[] = [
  {
    name: 'Just curious',
    icon: 'sparkles',
    items: [
      describeScript('First hello', {
        Friendly:
          'Hi {first_name}, good to meet you today! Here is the two-minute version of what we do.',
        Short: 'Hi {first_name}, here is the short version, as promised.',
      }),
      {
        type: 'guide',
        title: 'How it works',
        guideBody:
          '## Three steps\n\n1. **Pick a roast.** Light, medium or dark.\n2. **Choose a rhythm.** Every two or four weeks.\n3. **Brew.** Beans ship the day after roasting.\n\nYou can skip or stop a delivery at any time.',
        versions: [
          {label: 'Standard', body: 'Hi {first_name}, this explains it better than I can.'},
        ],
      },
    ],
  },
  {
    name: 'Skeptical',
    icon: 'question',
    items: [
      describeScript('“I already have a favorite”', {
        Friendly:
          'Keep it, {first_name}! Most of our customers did at first. Would you try one bag next to it?',
        Direct: '{first_name}, taste them side by side. If yours wins, I will drop it.',
      }),
      describeScript('“Is it worth it?”', {
        Honest:
          'Fair question, {first_name}. If you brew most days, I think so. If not, I would skip it.',
      }),
      {
        type: 'video',
        title: 'Customer story',
        versions: [
          {
            label: 'Standard',
            body: "Hi {first_name}, this is the story I mentioned. It's short, and it answers the question you had about getting started.",
          },
        ],
      },
    ],
  },
  {
    name: 'Asking about price',
    icon: 'tag',
    items: [
      describeScript('“It costs too much”', {
        Friendly:
          "Hi {first_name}, I wondered about the price too. It comes to less than a café coffee a week, and you can stop any time. Want to see what's included?",
        Short: 'Hi {first_name}, it works out to about 60 cents a cup.',
        Direct: '{first_name}, what would feel like a fair price to you?',
      }),
      {
        type: 'link',
        title: 'Starter plan',
        url: '{shop_link}/starter',
        versions: [
          {
            label: 'Standard',
            body: 'Hi {first_name}, this is the plan most people start with. My code is {referral_code}.',
          },
        ],
      },
      {
        type: 'pdf',
        title: 'Price guide',
        versions: [
          {label: 'Standard', body: 'Hi {first_name}, here are all the plans in one place.'},
        ],
      },
    ],
  },
  {
    name: 'Needs more time',
    icon: 'clock',
    items: [
      describeScript('Checking in', {
        Gentle: 'Hi {first_name}, no rush at all. Did any questions come up after you had a look?',
        Short: 'Any questions, {first_name}?',
      }),
    ],
  },
  {
    name: 'Ready to start',
    icon: 'rocket',
    items: [
      describeScript('Next steps', {
        Standard:
          'Wonderful, {first_name}! Setting up takes five minutes. Shall we do it together tonight?',
      }),
    ],
  },
];

export async function createDemoLibrary(
  dependencies: Dependencies,
  teamId: string,
): Promise<Item[]> {
  for (const {items, ...categoryInput} of demoCategories) {
    const category = await createCategory(dependencies, {teamId}, categoryInput);
    for (const item of items) {
      const {id} = await createItem(dependencies, {teamId}, {...item, categoryId: category.id});
      if (item.type === 'video') {
        await attachDemoVideo(dependencies, teamId, id);
      } else if (item.type === 'pdf') {
        await attachDemoPdf(dependencies, teamId, id);
      }
    }
  }
  return listItems(dependencies.database, teamId);
}
