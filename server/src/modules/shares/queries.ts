import {and, desc, eq, inArray, isNotNull, isNull, type SQL} from 'drizzle-orm';
import type {SelectResultFields} from 'drizzle-orm/query-builders/select.types';
import type {Database} from '../../db/client.ts';
import {selectIsoTimestamp} from '../../db/columns.ts';
import {openEvents, shares} from '../../db/schema/shares.ts';
import {teams, type TeamRow} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {listClicks} from './clicks.ts';
import {createShareNotFoundError} from './errors.ts';
import {listContents} from './itemContents.ts';
import {presentShare} from './presentShare.ts';
import {progressColumns} from './progress.ts';
import type {Share, ShareDetail, ShareListQuery} from './schemas.ts';

const MAX_EVENT_COUNT = 50;

export const shareFilters: Record<ShareListQuery['filter'], SQL | undefined> = {
  all: undefined,
  opened: isNotNull(shares.firstOpenedAt),
  needs_follow_up: and(
    isNotNull(shares.firstOpenedAt),
    isNull(shares.followedUpAt),
    isNull(shares.conversionId),
  ),
};

export const shareColumns = {
  ...progressColumns,
  slug: shares.slug,
  contactId: shares.contactId,
  recipientName: shares.recipientName,
  channel: shares.channel,
  isSent: shares.isSent,
  createdAt: selectIsoTimestamp(shares.createdAt),
  convertedAt: selectIsoTimestamp(shares.convertedAt),
};

const storedShareColumns = {
  ...shareColumns,
  itemId: shares.itemId,
  versionId: shares.versionId,
  teamId: shares.teamId,
};

export type StoredShare = SelectResultFields<typeof storedShareColumns>;

/** Starts a query whose rows `presentShares` accepts. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the row type
export function selectShares(database: Database) {
  return database.select(storedShareColumns).from(shares);
}

/** The teams that `rows` were sent from and that still exist. Nearly always, that is the caller's. */
async function listShareTeams(
  database: Database,
  caller: MemberCaller,
  rows: StoredShare[],
): Promise<TeamRow[]> {
  const formerTeamIds = rows.flatMap(({teamId}) =>
    teamId && teamId !== caller.team.id ? teamId : [],
  );
  const formerTeams =
    formerTeamIds.length > 0
      ? await database.select().from(teams).where(inArray(teams.id, formerTeamIds))
      : [];
  return [caller.team, ...formerTeams];
}

/** Adds each share's item, and the current body of its version or else of the item's first. */
export async function presentShares(
  {config, database}: Dependencies,
  caller: MemberCaller,
  rows: StoredShare[],
): Promise<Share[]> {
  const shareTeams = await listShareTeams(database, caller, rows);
  return Promise.all(
    rows.map(async row => {
      const team = shareTeams.find(({id}) => id === row.teamId);
      const contents = team ? await listContents(database, team, row.itemId) : [];
      const ownVersion = contents.find(({versionId}) => versionId === row.versionId);
      const {item = null, body = null} = ownVersion ?? contents[0] ?? {};
      return presentShare(config, caller, row, {
        item,
        body,
        versionId: ownVersion?.versionId ?? null,
      });
    }),
  );
}

export async function findShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
): Promise<Share | undefined> {
  const rows = await selectShares(dependencies.database).where(
    and(eq(shares.userId, caller.user.id), eq(shares.id, shareId)),
  );
  return (await presentShares(dependencies, caller, rows))[0];
}

export function filterHumanOpens(shareId: string): SQL | undefined {
  return and(eq(openEvents.shareId, shareId), eq(openEvents.userAgentClass, 'human'));
}

export async function getShare(
  dependencies: Dependencies,
  caller: MemberCaller,
  shareId: string,
): Promise<ShareDetail> {
  const share = await findShare(dependencies, caller, shareId);
  if (!share) {
    throw createShareNotFoundError(shareId);
  }
  const events = await dependencies.database
    .select()
    .from(openEvents)
    .where(filterHumanOpens(shareId))
    .orderBy(desc(openEvents.openedAt))
    .limit(MAX_EVENT_COUNT);
  return {...share, events, clicks: await listClicks(dependencies.database, shareId)};
}
