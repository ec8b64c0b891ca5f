import {randomBytes, randomUUID} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../../src/db/client.ts';
import {users} from '../../src/db/schema/accounts.ts';
import {contacts} from '../../src/db/schema/contacts.ts';
import {items, versions, type ItemType} from '../../src/db/schema/library.ts';
import {activities, openEvents, shares} from '../../src/db/schema/shares.ts';
import {memberships} from '../../src/db/schema/teams.ts';
import {buildDemoContacts} from './contacts.ts';
import {demoLeader, demoMember} from './people.ts';
import {describeShareHistory, type DemoHabits, type DemoShare} from './shareHistory.ts';

interface Content {
  itemId: string;
  itemType: ItemType;
  pageCount: number | null;
  versionId: string | null;
}

interface ShareRows {
  share: typeof shares.$inferInsert;
  events: (typeof openEvents.$inferInsert)[];
  activities: (typeof activities.$inferInsert)[];
}

/** Five shares a day meet the default goals, so the streaks are 6 and 3 days. */
const habitsByEmail: Record<string, DemoHabits> = {
  [demoMember.email]: {
    dailyShareCounts: [5, 6, 5, 8, 6, 5, 2, 4, 6, 3, 5, 4, 5],
    latestNames: ['Sam', 'Dana', 'Priya', 'Luis', 'Aiko'],
  },
  [demoLeader.email]: {
    dailyShareCounts: [5, 7, 5, 2, 6, 5, 1, 3, 5, 4],
    latestNames: ['Ruth', 'Omar', 'Mei', 'Carlos', 'Hana'],
  },
};

function getHabits(email: string | null, memberIndex: number): DemoHabits {
  return (
    habitsByEmail[email ?? ''] ?? {
      dailyShareCounts: [2, 0, 4, 1, 3].map(count => count + (memberIndex % 4)),
      latestNames: ['Nina', 'Owen', 'Lena', 'Raj', 'Sofia'],
    }
  );
}

function listContents(database: Database, teamId: string): Promise<Content[]> {
  return database
    .select({
      itemId: items.id,
      itemType: items.type,
      pageCount: items.pageCount,
      versionId: versions.id,
    })
    .from(items)
    .leftJoin(versions, eq(versions.itemId, items.id))
    .where(and(eq(items.teamId, teamId), eq(items.status, 'published')))
    .orderBy(items.title, versions.sortIndex);
}

function selectContent(contents: Content[], itemType: ItemType, index: number): Content {
  const matches = contents.filter(content => content.itemType === itemType);
  const content = matches[index % matches.length] ?? contents[index % contents.length];
  if (!content) {
    throw new Error('Expected at least 1 published item in the demo library');
  }
  return content;
}

/** A reader gets as far into a PDF as a viewer would into a video. */
function describeReading(pageCount: number | null, watchPct = 0): object {
  const viewedPageCount = Math.ceil(((pageCount ?? 0) * watchPct) / 100);
  const viewedPageNumbers = Array.from({length: viewedPageCount}, (_, index) => index + 1);
  return viewedPageCount > 0 ? {viewedPageNumbers, viewedPageCount, pageCount} : {};
}

function buildRows(
  owner: {userId: string; teamId: string},
  {recipientName, createdAt, opens, followedUpAt, convertedAt}: DemoShare,
  contactId: string | null | undefined,
  {itemId, itemType, pageCount, versionId}: Content,
  index: number,
): ShareRows {
  const shareId = randomUUID();
  const events = opens.map(({openedAt, watchPct}) => ({
    shareId,
    openedAt,
    userAgentClass: 'human' as const,
    watchPct: itemType === 'video' ? watchPct : undefined,
    ...describeReading(pageCount, watchPct),
  }));
  const activityTimes = [
    ['share', createdAt],
    ['follow_up', followedUpAt],
    ['conversion', convertedAt],
  ] as const;
  return {
    share: {
      ...owner,
      id: shareId,
      itemId,
      versionId,
      slug: randomBytes(4).toString('hex'),
      contactId,
      recipientName,
      channel: index % 3 === 2 ? 'app' : 'keyboard',
      createdAt,
      firstOpenedAt: opens[0]?.openedAt,
      lastOpenedAt: opens.at(-1)?.openedAt,
      openCount: opens.length,
      maxWatchPct: Math.max(0, ...events.map(event => event.watchPct ?? 0)),
      ...describeReading(pageCount, opens[0]?.watchPct),
      followedUpAt,
      convertedAt,
    },
    events,
    activities: activityTimes.flatMap(([kind, at]) => (at ? [{...owner, shareId, kind, at}] : [])),
  };
}

/** Gives every member of the team three weeks of shares, opens, follow-ups and conversions. */
export async function createDemoShares(database: Database, teamId: string): Promise<void> {
  const now = new Date();
  const contents = await listContents(database, teamId);
  const members = await database
    .select({userId: users.id, email: users.email})
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, teamId))
    .orderBy(users.email);
  const rows: ShareRows[] = [];
  for (const [memberIndex, {userId, email}] of members.entries()) {
    const history = describeShareHistory(now, getHabits(email, memberIndex), memberIndex);
    const {rows: contactRows, contactIds} = buildDemoContacts(userId, history);
    await database.insert(contacts).values(contactRows);
    history.forEach((share, index) => {
      const content = selectContent(contents, share.itemType, index);
      rows.push(buildRows({userId, teamId}, share, contactIds[index], content, index));
    });
  }
  await database.insert(shares).values(rows.map(row => row.share));
  await database.insert(openEvents).values(rows.flatMap(row => row.events));
  await database.insert(activities).values(rows.flatMap(row => row.activities));
}
