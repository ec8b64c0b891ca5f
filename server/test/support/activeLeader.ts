import {randomUUID} from 'node:crypto';
import {vi} from 'vitest';
import {runSubscriptionCommand} from '../../src/modules/operator/subscriptionCommand.ts';
import {createItem, createLeader, createShare, openLink} from './factories.ts';
import {anonymousClient, database} from './testServer.ts';
import {MIDDAY_TIME_ZONE} from './timeZone.ts';

export function generateName() {
  return `Name${randomUUID().slice(0, 8)}`;
}

/** A leader who has used every feature that stores something about them. */
export async function createActiveLeader() {
  const leader = await createLeader(generateName());
  const {client} = leader;
  const [recipientName, postText, deviceToken] = [generateName(), generateName(), randomUUID()];
  const item = await createItem(leader, {title: generateName()});
  await client.put('/device-token').send({token: deviceToken, platform: 'ios'}).expect(204);
  await client.put(`/favorites/${item.id}`).expect(204);
  await client.post('/posts').send({id: randomUUID(), text: postText}).expect(201);
  const share = await createShare(leader, item, {recipientName});
  await openLink(share).expect(200);
  await vi.waitUntil(
    async () => (await client.get('/push-messages')).body.messages.length > 0,
    20_000,
  );
  await client.put(`/shares/${share.id}/follow-up`).expect(200);
  await client.get('/stats/today').query({timeZone: MIDDAY_TIME_ZONE}).expect(200);
  await anonymousClient.post('/auth/code').send({email: leader.email}).expect(204);
  await runSubscriptionCommand(database, [
    'grant',
    '--email',
    leader.email,
    '--until',
    '2098-01-01',
  ]);
  return {...leader, item, share, recipientName, postText, deviceToken};
}
