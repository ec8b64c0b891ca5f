import {and, asc, eq, inArray} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {playbookItems} from '../../db/schema/playbook.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {runWithPermission} from '../teams/lockTeam.ts';

export async function listPlaybookItemIds(database: Database, teamId: string): Promise<string[]> {
  const rows = await database
    .select({itemId: playbookItems.itemId})
    .from(playbookItems)
    .where(eq(playbookItems.teamId, teamId))
    .orderBy(asc(playbookItems.sortIndex));
  return rows.map(row => row.itemId);
}

/** Replaces "Start here" with `itemIds`, in that order. Members must be able to open each one. */
export async function setPlaybookItems(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  itemIds: string[],
): Promise<void> {
  const teamId = caller.team.id;
  await runWithPermission(database, caller, 'editLibrary', async transaction => {
    const publishedItems = await transaction
      .select({id: items.id})
      .from(items)
      .where(
        and(eq(items.teamId, teamId), eq(items.status, 'published'), inArray(items.id, itemIds)),
      );
    const missingId = itemIds.find(itemId => !publishedItems.some(({id}) => id === itemId));
    if (missingId) {
      throw createItemNotFoundError(missingId);
    }
    await transaction.delete(playbookItems).where(eq(playbookItems.teamId, teamId));
    for (const [sortIndex, itemId] of itemIds.entries()) {
      await transaction.insert(playbookItems).values({teamId, itemId, sortIndex});
    }
  });
  publisher.publishEvent(getTeamRoom(teamId), 'team:updated', {teamId});
}
