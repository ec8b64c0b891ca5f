import {and, desc, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {isSentShare, shares} from '../../db/schema/shares.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getContactRow, listNamesakes, presentContact} from '../contacts/queries.ts';
import {listFollowUpScripts} from '../shares/followUpScripts.ts';
import {shareFilters} from '../shares/queries.ts';
import type {ContactDetail} from './schemas.ts';
import {getTimeline} from './timeline.ts';

/** A follow-up answers the newest share that needs one, or else the newest share. */
async function summarizeContactShares(
  database: Database,
  caller: MemberCaller,
  contactId: string,
): Promise<Pick<ContactDetail, 'shareCount' | 'followUpShareId' | 'itemId' | 'followUpItemId'>> {
  const [share] = await database
    .select({id: shares.id, shareCount: sql`count(*) over ()`.mapWith(Number)})
    .from(shares)
    .where(and(eq(shares.contactId, contactId), isSentShare))
    .orderBy(sql`${shareFilters.needs_follow_up} desc`, desc(shares.createdAt))
    .limit(1);
  if (!share) {
    return {shareCount: 0, followUpShareId: null, itemId: null, followUpItemId: null};
  }
  const [script] = await listFollowUpScripts(database, caller.team, [share.id]);
  return {
    shareCount: share.shareCount,
    followUpShareId: share.id,
    itemId: script?.itemId ?? null,
    followUpItemId: script?.followUpItemId ?? null,
  };
}

export async function getContactDetail(
  database: Database,
  caller: MemberCaller,
  contactId: string,
): Promise<ContactDetail> {
  const contact = await getContactRow(database, caller.user.id, contactId);
  const [timeline, shareSummary, namesakes] = await Promise.all([
    getTimeline(database, {contactId, teamId: caller.team.id}),
    summarizeContactShares(database, caller, contactId),
    listNamesakes(database, contact),
  ]);
  return {...presentContact(contact), ...timeline, ...shareSummary, namesakes};
}
