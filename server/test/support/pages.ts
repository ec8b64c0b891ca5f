import {anonymousClient} from './testServer.ts';
import {PHONE_USER_AGENT} from './userAgents.ts';

export function findOpenId(pageResponse) {
  return pageResponse.text.match(/data-open-id="([^"]+)"/)?.[1];
}

export function postClick(share, report, userAgent = PHONE_USER_AGENT) {
  return anonymousClient.post(`/s/${share.slug}/clicks`).set('User-Agent', userAgent).send(report);
}

export async function getShare(user, share) {
  return (await user.client.get(`/shares/${share.id}`).expect(200)).body;
}

export async function addShopField(leader) {
  const field = {name: 'Shop link', kind: 'link'};
  return (await leader.client.post('/team/member-fields').send(field).expect(201)).body;
}

export async function setFieldValue(user, field, value) {
  await user.client.put(`/me/member-fields/${field.id}`).send({value}).expect(200);
}
