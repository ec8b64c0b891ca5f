import {randomUUID} from 'node:crypto';
import {activities, shares} from '../../src/db/schema/shares.ts';
import {authorizeCaller} from '../../src/http/access.ts';
import {database} from './testServer.ts';

/** Stores each `{at, kind}` as an activity of `user`, with a share of its own. */
export async function insertActivities(user, entries) {
  if (entries.length === 0) {
    return;
  }
  const owner = {userId: user.userId, teamId: user.team.id};
  const rows = entries.map(({at, kind = 'share'}) => ({
    ...owner,
    shareId: randomUUID(),
    at: new Date(at),
    kind,
  }));
  await database.insert(shares).values(
    rows.map(({shareId, at}) => ({
      ...owner,
      id: shareId,
      itemId: randomUUID(),
      slug: shareId,
      channel: 'app',
      createdAt: at,
    })),
  );
  await database.insert(activities).values(rows);
}

/** The caller that a route would pass to a service, for tests that choose the current time. */
export function getCaller(user) {
  return authorizeCaller(database, `Bearer ${user.token}`, 'member');
}
