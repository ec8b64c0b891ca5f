import {randomUUID} from 'node:crypto';
import {Metadata} from '@tus/utils';
import {getMediaPath} from '../../src/modules/media/service.ts';
import {createCategory, createMember, generateEmail} from '../support/factories.ts';
import {createGallery} from '../support/pictures.ts';
import {createImage} from '../support/mediaFiles.ts';
import {createField} from '../support/memberFields.ts';
import {removeMember} from '../support/teams.ts';
import {anonymousClient, server} from '../support/testServer.ts';
import {getUploadId, PATCH_HEADERS, startUpload, TUS_HEADERS} from '../support/tusClient.ts';

const timeZone = 'Europe/Lisbon';
const button = {label: 'Order now', url: 'example.com/shop'};
const csvFile = Buffer.from('category,title,message\nPrice,Hello,Hi there');

/** Only its uploader may continue an upload, so a co-leader starts their own. */
async function createUpload({leader, caller, item}) {
  const uploader = caller.role === 'leader' ? caller : leader;
  return {
    id: getUploadId(await startUpload(uploader, {uploadType: 'thumbnail', itemId: item.id}, 10)),
  };
}

async function createPost({leader}) {
  const post = {id: randomUUID(), text: 'Good morning'};
  await leader.client.post('/posts').send(post).expect(201);
  return post;
}

/** For each route that needs them: a valid `body`, `query`, `headers` and path `params`. */
const requestBuilders = {
  'POST /auth/code': () => ({body: {email: generateEmail()}}),
  'POST /auth/verify': async () => {
    const email = generateEmail();
    await anonymousClient.post('/auth/code').send({email}).expect(204);
    return {body: {email, code: server.inbox.listEmails(email)[0].text.match(/\d{6}/)[0]}};
  },
  'PATCH /me': () => ({body: {displayName: 'Maya'}}),
  'PUT /device-token': () => ({body: {token: randomUUID(), platform: 'ios'}}),
  'POST /subscription/verify': () => ({
    body: {
      productId: 'pitchkey.monthly',
      purchaseToken: `fake.pitchkey.monthly.active.${randomUUID()}`,
    },
  }),
  'POST /subscription/notifications': () => ({body: {signedPayload: 'unsigned'}}),

  'POST /teams': () => ({body: {name: 'North Star'}}),
  'POST /invites/lookup': ({leader}) => ({body: {joinCode: leader.team.joinCode}}),
  'POST /memberships': ({leader}) => ({body: {joinCode: leader.team.joinCode}}),
  'PATCH /team': () => ({body: {name: 'North Star'}}),
  'DELETE /team/members/{userId}': async ({leader}) => ({params: await createMember(leader)}),
  'DELETE /team/removals/{userId}': async ({leader}) => {
    const member = await createMember(leader);
    await removeMember(leader, member).expect(204);
    return {params: member};
  },
  'PUT /team/members/{userId}/role': async ({leader}) => ({
    params: await createMember(leader),
    body: {role: 'leader'},
  }),
  'PUT /team/leader': async ({leader}) => ({body: {userId: (await createMember(leader)).userId}}),

  'POST /team/member-fields': () => ({body: {name: 'Shop link', kind: 'link'}}),
  'PATCH /team/member-fields/{id}': async ({leader}) => ({
    params: await createField(leader),
    body: {name: 'Store'},
  }),
  'DELETE /team/member-fields/{id}': async ({leader}) => ({params: await createField(leader)}),
  'PUT /me/member-fields/{id}': async ({leader}) => ({
    params: await createField(leader),
    body: {value: 'example.com/maya'},
  }),

  'PUT /library/category-order': ({item}) => ({body: {ids: [item.categoryId]}}),
  'POST /library/imports/preview': () => ({body: csvFile}),
  'POST /library/imports': () => ({body: csvFile}),
  'POST /categories': () => ({body: {name: 'Skeptical'}}),
  'PATCH /categories/{id}': () => ({body: {name: 'Skeptical'}}),
  'DELETE /categories/{id}': async ({leader}) => ({params: await createCategory(leader)}),
  'PUT /categories/{id}/item-order': ({item}) => ({body: {ids: [item.id]}}),
  'POST /items': ({item}) => ({
    body: {categoryId: item.categoryId, type: 'link', title: 'Shop', url: 'example.com'},
  }),
  'PUT /items/{id}': ({item: {categoryId, type, revision, versions}}) => ({
    body: {categoryId, type, revision, versions, title: 'Renamed'},
  }),
  'PUT /items/{id}/title': () => ({body: {title: 'Renamed'}}),
  'PUT /items/{id}/pictures': async ({leader}) => {
    const gallery = await createGallery(leader);
    return {params: gallery, body: {pictureIds: [gallery.pictures[0].id]}};
  },
  'POST /categories/{id}/items': ({item}) => ({body: {itemIds: [item.id]}}),
  'POST /library/item-deletions': ({item}) => ({body: {itemIds: [item.id]}}),
  'PUT /items/{id}/team-only': () => ({body: {isTeamOnly: true}}),
  'GET /items/{id}/last-share': ({share}) => ({query: {recipientName: share.recipientName}}),
  'POST /media': ({item}) => ({
    headers: {
      ...TUS_HEADERS,
      'Upload-Length': 10,
      'Upload-Metadata': Metadata.stringify({uploadType: 'thumbnail', itemId: item.id}),
    },
  }),
  'HEAD /media/{id}': async scenario => ({
    params: await createUpload(scenario),
    headers: TUS_HEADERS,
  }),
  'PATCH /media/{id}': async scenario => ({
    params: await createUpload(scenario),
    headers: {...PATCH_HEADERS, 'Upload-Offset': 0},
    body: Buffer.alloc(5),
  }),
  'DELETE /media/{id}': async scenario => ({params: await createUpload(scenario)}),
  'POST /media-urls': ({leader}) => ({
    body: {path: getMediaPath(`${leader.team.id}/${randomUUID()}/video.mp4`)},
  }),

  'POST /shares': ({item}) => ({body: {id: randomUUID(), itemId: item.id, channel: 'app'}}),
  'POST /contacts': () => ({body: {id: randomUUID(), name: 'Maria', label: 'from yoga'}}),
  'PATCH /contacts/{id}': () => ({
    body: {
      name: 'Maria',
      note: 'Call after payday',
      reminderDate: '2099-01-01',
      chat: {app: 'instagram', handle: 'maria'},
    },
  }),
  'PUT /contacts/{id}/reminder': () => ({body: {reminderDate: '2099-01-01'}}),
  'POST /contacts/{id}/merge': () => ({body: {sourceContactId: randomUUID()}}),
  'PUT /team/follow-up-script': ({item}) => ({body: {itemId: item.id}}),
  'PATCH /shares/{id}': () => ({body: {recipientName: 'Sam'}}),
  'DELETE /shares/{id}/events/{eventId}': () => ({params: {eventId: randomUUID()}}),
  'DELETE /shares/{id}/conversion': () => ({query: {timeZone}}),
  'PUT /me/photo': async () => ({body: await createImage().png().toBuffer()}),
  'PUT /me/contact-method': () => ({body: {app: 'instagram', handle: 'maya'}}),
  'PATCH /team/page': () => ({body: {color: 'green'}}),
  'PUT /team/logo': async () => ({body: await createImage().png().toBuffer()}),
  'POST /team/buttons': () => ({body: button}),
  'PUT /team/buttons/{id}': async ({leader}) => ({
    params: (await leader.client.post('/team/buttons').send(button).expect(201)).body,
    body: button,
  }),
  'DELETE /team/buttons/{id}': () => ({params: {id: randomUUID()}}),
  'POST /s/{slug}/clicks': () => ({body: {kind: 'interest'}}),
  'POST /s/{slug}/opens': () => ({body: {openId: randomUUID()}}),
  'POST /s/{slug}/pages': () => ({body: {pageNumbers: [1], pageCount: 1, openId: randomUUID()}}),
  'POST /s/{slug}/progress': () => ({body: {watchedSec: 1}}),

  'POST /reports': ({item}) => ({body: {kind: 'item', id: item.id, reason: 'spam'}}),
  'POST /posts': () => ({body: {id: randomUUID(), text: 'Good morning'}}),
  'PATCH /posts/{id}': async scenario => ({
    params: await createPost(scenario),
    body: {isPinned: true},
  }),
  'PUT /posts/{id}/view': async scenario => ({params: await createPost(scenario)}),
  'DELETE /posts/{id}': async scenario => ({params: await createPost(scenario)}),
  'PATCH /membership': () => ({body: {arePostsMuted: true}}),
  'GET /team/coaching': () => ({query: {timeZone}}),
  'GET /team/coaching/members': () => ({query: {group: 'new'}}),
  'GET /team/members/{userId}': ({leader}) => ({params: leader, query: {timeZone}}),
  'PUT /playbook': ({item}) => ({body: {itemIds: [item.id]}}),
  'PATCH /playbook/progress': () => ({body: {hasKeyboard: true}}),
  'GET /stats/today': () => ({query: {timeZone}}),
  'GET /stats/week': () => ({query: {timeZone}}),
  'GET /stats/team': () => ({query: {timeZone}}),
  'GET /stats/team/items/{id}': ({item}) => ({params: {id: item.id}, query: {timeZone}}),
  'GET /stats/team/members': () => ({query: {timeZone}}),
  'GET /stats/team/export': () => ({query: {timeZone, table: 'members'}}),
};

function getDefaultParams(pathTemplate, {item, share}) {
  const idsByCollection = {
    categories: item.categoryId,
    items: item.id,
    shares: share.id,
    contacts: share.contactId,
  };
  return {id: idsByCollection[pathTemplate.split('/')[1]], itemId: item.id, slug: share.slug};
}

/** Returns the parts of a valid request for `route`. */
export async function buildRequest(route, scenario) {
  const [method, pathTemplate] = route.split(' ');
  const {params, query = {}, headers = {}, body} = (await requestBuilders[route]?.(scenario)) ?? {};
  const pathValues = {...getDefaultParams(pathTemplate, scenario), ...params};
  return {method: method.toLowerCase(), pathTemplate, pathValues, query, headers, body};
}

export function formatPath({pathTemplate, pathValues}) {
  return pathTemplate.replace(/{(\w+)}/g, (_match, name) => pathValues[name]);
}

/** Returns a function that sends `route` as the scenario's caller. */
export async function prepareRequest(route, scenario) {
  const request = await buildRequest(route, scenario);
  const {method, query, headers, body} = request;
  return () =>
    scenario.caller.client[method](formatPath(request)).query(query).set(headers).send(body);
}
