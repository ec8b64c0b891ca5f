import {randomBytes, randomUUID} from 'node:crypto';
import {and, eq, inArray} from 'drizzle-orm';
import type {Database} from '../../src/db/client.ts';
import {getOnlyRow} from '../../src/db/rows.ts';
import {items} from '../../src/db/schema/library.ts';
import {playbookItems, playbookProgress} from '../../src/db/schema/playbook.ts';
import {feedViews, posts} from '../../src/db/schema/posts.ts';
import {activities, shares} from '../../src/db/schema/shares.ts';
import {memberships, type MembershipRow} from '../../src/db/schema/teams.ts';
import type {Dependencies} from '../../src/dependencies.ts';
import {createCategory} from '../../src/modules/library/categories.ts';
import {createItem} from '../../src/modules/library/items.ts';
import {setTeamOnly} from '../../src/modules/library/teamOnly.ts';
import {insertMembership} from '../../src/modules/teams/members.ts';
import {selectUserId} from '../../src/modules/users/service.ts';
import {createSubscribedAccount, type Person} from '../accounts.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const CO_LEADER_EMAIL = 'noor@example.com';

interface CoachedMember extends Person {
  joinedDaysAgo: number;
  /** One for each of the last four weeks, oldest first. */
  weeklyShareCounts: number[];
  hasConverted?: boolean;
}

/** At least one member for each coaching group, and two with the same name. */
const coachedMembers: CoachedMember[] = [
  {
    email: 'amy.cook@example.com',
    displayName: 'Amy Cook',
    joinedDaysAgo: 120,
    weeklyShareCounts: [28, 31, 17, 4],
  },
  {
    email: 'cookamy88@example.com',
    displayName: 'Amy Cook',
    joinedDaysAgo: 19,
    weeklyShareCounts: [],
  },
  {
    email: 'ravi@example.com',
    displayName: 'Ravi Menon',
    joinedDaysAgo: 16,
    weeklyShareCounts: [0, 0, 6, 11],
    hasConverted: true,
  },
  {
    email: 'newcomer@example.com',
    displayName: 'Tessa Lindqvist',
    joinedDaysAgo: 1,
    weeklyShareCounts: [],
  },
];

const teamGuides = {
  'Welcome from Jordan':
    "I'm glad you're here. Your first week has one job: **start five conversations**.\n\nEverything you need is in the library, and I'm one message away.",
  'How we talk to people':
    '## Three rules\n\n1. **Ask first.** Send something only after they say yes.\n2. **Send one thing.** The one that answers their question.\n3. **Follow up once they open it.** Home tells you when.',
};

function getPastTime(dayCount: number): Date {
  return new Date(Date.now() - dayCount * DAY_MS);
}

async function insertShares(
  database: Database,
  {teamId, userId}: MembershipRow,
  itemId: string,
  {weeklyShareCounts, hasConverted}: CoachedMember,
): Promise<void> {
  const times = weeklyShareCounts.flatMap((count, weekIndex) =>
    Array.from({length: count}, (_, index) =>
      getPastTime(7 * (weeklyShareCounts.length - weekIndex - (index + 1) / (count + 1))),
    ),
  );
  for (const [index, at] of times.entries()) {
    const activity = {teamId, userId, shareId: randomUUID(), at};
    const isConverted = hasConverted && index === times.length - 1;
    const openedAt = index % 2 === 0 ? at : null;
    await database.insert(shares).values({
      id: activity.shareId,
      teamId,
      userId,
      itemId,
      slug: randomBytes(4).toString('hex'),
      channel: 'keyboard',
      createdAt: at,
      firstOpenedAt: openedAt,
      lastOpenedAt: openedAt,
      openCount: openedAt ? 1 : 0,
      convertedAt: isConverted ? at : null,
    });
    const kinds = isConverted ? (['share', 'conversion'] as const) : (['share'] as const);
    await database.insert(activities).values(kinds.map(kind => ({...activity, kind})));
  }
}

/** Returns the IDs of the team-only guides that make up "Start here". */
async function createPlaybook(dependencies: Dependencies, teamId: string): Promise<string[]> {
  const category = await createCategory(
    dependencies,
    {teamId},
    {name: 'For the team', icon: 'people'},
  );
  const itemIds = [];
  for (const [title, guideBody] of Object.entries(teamGuides)) {
    const guide = {categoryId: category.id, type: 'guide' as const, title, guideBody, versions: []};
    const {id} = await createItem(dependencies, {teamId}, guide);
    await setTeamOnly(dependencies, {teamId}, id, true);
    itemIds.push(id);
  }
  await dependencies.database
    .insert(playbookItems)
    .values(itemIds.map((itemId, sortIndex) => ({teamId, itemId, sortIndex})));
  return itemIds;
}

/** Makes the members who exist so far long-standing ones, who have read all but the newest posts. */
async function backdateMembers(
  database: Database,
  teamId: string,
  playbookIds: string[],
): Promise<void> {
  const rows = await database
    .update(memberships)
    .set({joinedAt: getPastTime(200)})
    .where(eq(memberships.teamId, teamId))
    .returning({membershipId: memberships.id});
  const progress = {openedItemIds: playbookIds, hasKeyboard: true, isOnboarded: true};
  await database.insert(playbookProgress).values(rows.map(row => ({...row, ...progress})));
  await database.insert(feedViews).values(rows.map(row => ({...row, seenUntil: getPastTime(0.5)})));
}

/** Adds a co-leader, the playbook, members to coach and a pinned post. Call it after the history. */
export async function createDemoLeadership(
  dependencies: Dependencies,
  teamId: string,
  ownerId: string,
): Promise<void> {
  const {database} = dependencies;
  const {id: itemId} = getOnlyRow(
    await database
      .select({id: items.id})
      .from(items)
      .where(and(eq(items.teamId, teamId), eq(items.title, 'Price guide'))),
  );
  const playbookIds = await createPlaybook(dependencies, teamId);
  await backdateMembers(database, teamId, playbookIds);

  for (const member of coachedMembers) {
    const {email, displayName, joinedDaysAgo} = member;
    const {userId} = await createSubscribedAccount(dependencies, {email, displayName});
    const membership = await insertMembership(database, {teamId, userId, role: 'member'});
    await database
      .update(memberships)
      .set({joinedAt: getPastTime(joinedDaysAgo)})
      .where(eq(memberships.id, membership.id));
    await database
      .insert(playbookProgress)
      .values({membershipId: membership.id, openedItemIds: playbookIds.slice(0, 1)});
    await insertShares(database, membership, itemId, member);
  }

  const coLeader = getOnlyRow(
    await database
      .update(memberships)
      .set({role: 'leader'})
      .where(inArray(memberships.userId, selectUserId(database, CO_LEADER_EMAIL)))
      .returning(),
  );
  await database.insert(posts).values([
    {
      id: randomUUID(),
      teamId,
      authorId: ownerId,
      text: "This month's offer ends Friday. Send this to everyone who asked about price.",
      itemId,
      isPinned: true,
      createdAt: getPastTime(2),
    },
    {
      id: randomUUID(),
      teamId,
      authorId: coLeader.userId,
      text: 'Team call tonight at 8. Bring one question that stumped you this week.',
      createdAt: getPastTime(0.2),
    },
  ]);
}
