import {and, eq} from 'drizzle-orm';
import {users} from '../../db/schema/accounts.ts';
import {items, versions} from '../../db/schema/library.ts';
import {posts} from '../../db/schema/posts.ts';
import {isSharedItem, shares} from '../../db/schema/shares.ts';
import {teams} from '../../db/schema/teams.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {getLibraryScope} from '../../permissions.ts';
import {createPostNotFoundError} from '../feed/queries.ts';
import {createItemNotFoundError} from '../library/errors.ts';
import {createPreviewUrl} from '../library/previewUrl.ts';
import {getItem, isItemInScope} from '../library/queries.ts';
import {getMediaPath} from '../media/service.ts';
import {signPath} from '../media/signedUrls.ts';
import {isSharedVersion, shareBody} from '../shares/shareBody.ts';
import {mailReport} from './mailReport.ts';
import type {ReportContent, Report} from './schemas.ts';

export async function reportItem(
  dependencies: Dependencies,
  caller: MemberCaller,
  report: Report,
): Promise<void> {
  const {team, user} = caller;
  const item = await getItem(dependencies.database, team.id, report.id);
  if (!isItemInScope(item, getLibraryScope(caller.permissions))) {
    throw createItemNotFoundError(item.id);
  }
  const preview =
    item.status === 'published' ? await createPreviewUrl(dependencies, caller, item.id, {}) : null;
  const facts = {
    Reporter: user.email,
    Team: team.name,
    Title: item.title,
    Messages: item.versions.map(version => version.body).join(' | '),
    'Page, for a day': preview?.url,
  };
  const commands = [`remove-item ${item.id}`, `suspend ${team.leaderId}`];
  await mailReport(dependencies, user.id, {noun: 'item', id: item.id, facts, commands}, report);
}

export async function reportPost(
  dependencies: Dependencies,
  {team, user}: MemberCaller,
  report: Report,
): Promise<void> {
  const {config, database} = dependencies;
  const [row] = await database
    .select({post: posts, authorEmail: users.email})
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.teamId, team.id), eq(posts.id, report.id)));
  if (!row) {
    throw createPostNotFoundError(report.id);
  }
  const {id, authorId, text, audioKey} = row.post;
  const audioPath = audioKey && signPath(config.SECRET_KEY, getMediaPath(audioKey)).signedPath;
  const facts = {
    Reporter: user.email,
    Team: team.name,
    Author: row.authorEmail,
    Text: text,
    'Voice note, for a day': audioPath && config.PUBLIC_URL + audioPath,
  };
  const commands = [`remove-post ${id}`, `suspend ${authorId}`];
  await mailReport(dependencies, user.id, {noun: 'post', id, facts, commands}, report);
}

/** The email names neither the recipient nor their address. Does nothing if `slug` is unknown. */
export async function reportLink(
  dependencies: Dependencies,
  network: string,
  slug: string,
  reportContent: ReportContent,
): Promise<void> {
  const [link] = await dependencies.database
    .select({
      senderId: users.id,
      senderEmail: users.email,
      teamName: teams.name,
      itemId: items.id,
      title: items.title,
      url: items.url,
      body: shareBody,
    })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .leftJoin(teams, eq(teams.id, shares.teamId))
    .leftJoin(items, isSharedItem)
    .leftJoin(versions, isSharedVersion)
    .where(eq(shares.slug, slug));
  if (!link) {
    return;
  }
  const facts = {
    Sender: link.senderEmail,
    Team: link.teamName,
    Title: link.title,
    Message: link.body,
    'Leads to': link.url,
    'Link, which counts your visit': `${dependencies.config.PUBLIC_URL}/s/${slug}`,
  };
  const commands = [
    ...(link.itemId ? [`remove-item ${link.itemId}`] : []),
    `suspend ${link.senderId}`,
  ];
  await mailReport(dependencies, network, {noun: 'link', id: slug, facts, commands}, reportContent);
}
