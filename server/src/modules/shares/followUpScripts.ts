import {and, eq, inArray, not} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import type {Database} from '../../db/client.ts';
import {items} from '../../db/schema/library.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import type {TeamRow} from '../../db/schema/teams.ts';
import {findDefaultFollowUpScriptId} from '../library/defaultFollowUp.ts';

const scripts = alias(items, 'scripts');

interface FollowUpScript {
  shareId: string;
  itemId: string;
  itemTitle: string | null;
  lastOpenedAt: Date | null;
  followUpItemId: string | null;
}

/**
 * The script that follows up each share: its item's own, or else the team's default. The default
 * never follows up itself, because the person would get one message twice.
 */
export async function listFollowUpScripts(
  database: Database,
  team: TeamRow,
  shareIds: string[],
): Promise<FollowUpScript[]> {
  const [defaultScriptId, rows] = await Promise.all([
    findDefaultFollowUpScriptId(database, team),
    database
      .select({
        shareId: shares.id,
        itemId: shares.itemId,
        itemTitle: items.title,
        lastOpenedAt: shares.lastOpenedAt,
        ownScriptId: scripts.id,
      })
      .from(shares)
      .leftJoin(items, and(isSharedItem, eq(items.teamId, team.id)))
      .leftJoin(scripts, and(eq(scripts.id, items.followUpItemId), not(scripts.isTeamOnly)))
      .where(inArray(shares.id, shareIds)),
  ]);
  return rows.map(({ownScriptId, ...share}) => ({
    ...share,
    followUpItemId: ownScriptId ?? (share.itemId === defaultScriptId ? null : defaultScriptId),
  }));
}
