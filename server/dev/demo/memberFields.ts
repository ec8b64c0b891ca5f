import {eq} from 'drizzle-orm';
import type {Database} from '../../src/db/client.ts';
import {users} from '../../src/db/schema/accounts.ts';
import {memberFields, memberFieldValues} from '../../src/db/schema/memberFields.ts';
import {memberships} from '../../src/db/schema/teams.ts';

/** Her missing values show in the leader's coaching. */
const EMAIL_WITHOUT_VALUES = 'ines@example.com';

export async function createDemoMemberFields(database: Database, teamId: string): Promise<void> {
  await database
    .insert(memberFields)
    .values({teamId, name: 'Shop link', kind: 'link', key: 'shop_link'});
  await database
    .insert(memberFields)
    .values({teamId, name: 'Referral code', kind: 'text', key: 'referral_code'});
  const people = await database
    .select({userId: users.id, email: users.email, displayName: users.displayName})
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.teamId, teamId));
  const rows = people
    .filter(person => person.email !== EMAIL_WITHOUT_VALUES)
    .map(({userId, displayName}) => {
      const firstName = displayName?.split(' ')[0] ?? '';
      const valuesByKey = {
        shop_link: `https://example.com/shop/${firstName.toLowerCase()}`,
        referral_code: `${firstName.toUpperCase()}10`,
      };
      return {userId, teamId, valuesByKey};
    });
  await database.insert(memberFieldValues).values(rows);
}
