import {writeFile} from 'node:fs/promises';
import {
  callApi,
  createItem,
  createLeader,
  createShare,
  getDemoUser,
  serverUrl,
} from '../e2e/support/api';
import {expect, getField, openTab, pressButton, test} from '../e2e/support/app';
import {createFileItem, generateMedia, shareDemoItem, uploadFile} from '../e2e/support/media';
import {captureScreen, captureWithText, failRequests, stallRequests} from './support/capture';

const GUIDE = `## Planes\n\n| Plan | Bolsas | Al mes | Al año | Ahorro |\n|---|---|---|---|---|\n| Inicial | 1 | $18.00 | $199.99 | $16.01 |\n| Familiar | 4 | $62.00 | $699.99 | $44.01 |\n\nMás en www.example.com.`;

async function createSpanishTeam() {
  const leader = await createLeader('Lucía Herrera', 'Equipo Cumbre');
  await callApi(leader, 'PATCH', '/team', {language: 'es'});
  await callApi(leader, 'PATCH', '/team/page', {color: 'purple'});
  await callApi(leader, 'PUT', '/me/contact-method', {app: 'instagram', handle: 'lucia'});
  for (const label of ['Hacer un pedido', 'Reservar una llamada']) {
    await callApi(leader, 'POST', '/team/buttons', {label, url: 'example.com'});
  }
  return leader;
}

/** The file of the demo team's item of `type`. */
async function downloadDemoFile(type: string) {
  const member = await getDemoUser('member');
  const item = (await callApi(member, 'GET', '/library')).items.find(entry => entry.type === type);
  const path = item.mediaPath ?? item.pictures[0].path;
  const {url} = await callApi(member, 'POST', '/media-urls', {path});
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

const versions = [{label: 'Hola', body: 'Hola {first_name}, esto es lo que te comenté.'}];

const spanishItemCreators = {
  script: leader => createItem(leader, {recipientTitle: 'A message for you', versions}),
  guide: leader =>
    createItem(leader, {type: 'guide', title: 'Precios', guideBody: GUIDE, versions}),
  video: async leader =>
    createFileItem(leader, 'video', await generateMedia('gradients=s=640x360:r=1:d=2:seed=1'), {
      title: 'La historia de Rosa',
      versions,
    }),
  pdf: async leader =>
    createFileItem(leader, 'pdf', await downloadDemoFile('pdf'), {
      title: 'Guía de precios',
      versions,
    }),
  image: async leader => {
    const item = await createItem(leader, {type: 'image', title: 'El kit de inicio', versions});
    const uploadId = await uploadFile(
      leader,
      {uploadType: 'picture'},
      await downloadDemoFile('image'),
    );
    await callApi(leader, 'PUT', `/items/${item.id}/pictures`, {pictureIds: [uploadId]});
    return item;
  },
};

for (const [type, createSpanishItem] of Object.entries(spanishItemCreators)) {
  test(`recipient page in Spanish: ${type}`, async ({page}) => {
    const leader = await createSpanishTeam();
    const share = await createShare(leader, await createSpanishItem(leader), {
      recipientName: 'Lupe',
    });
    await page.goto(share.url, {waitUntil: 'networkidle'});
    await expect(page.getByRole('button', {name: 'Me interesa'})).toBeVisible();
    await captureScreen(page, `recipient-${type}-es`);
    const cardUrl = await page.locator('meta[property="og:image"]').getAttribute('content');
    await writeFile(
      `screenshots/card-${type}-es.jpg`,
      await (await page.request.get(cardUrl)).body(),
    );
  });
}

test('recipient page: thanks, and the report form', async ({page}) => {
  const share = await shareDemoItem('script');
  await page.goto(share.url, {waitUntil: 'networkidle'});
  await pressButton(page, "I'm interested");
  await captureWithText(page, 'Thanks, Sam', 'recipient-thanks');
  await page.goto(`${serverUrl}/report/${share.slug}`);
  await captureWithText(page, 'Report this page', 'recipient-report');
});

async function openTeamPage(app) {
  await pressButton(app, 'Profile');
  await pressButton(app, /^Team settings/);
  await pressButton(app, /^Your pages/);
}

test("the team's pages: settings", async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await openTeamPage(app);
  await captureWithText(app, 'Buttons', 'team-page');
  await captureScreen(app, 'team-page-color', app.getByRole('radiogroup'));
  await pressButton(app, 'Edit Order now');
  await captureWithText(app, 'Edit button', 'team-page-button');
});

test("the team's pages: loading, then failure", async ({openApp}) => {
  const app = await openApp(await createLeader());
  await stallRequests(app, /team\/page$/);
  await openTeamPage(app);
  await captureScreen(app, 'team-page-loading');
  await failRequests(app, /team\/page$/);
  await captureWithText(app, /can't reach Pitchkey/, 'team-page-error');
});

test("a member's Message button and report", async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openTab(app, /^Feed/);
  await app.getByRole('button', {name: 'Post options'}).first().click();
  await pressButton(app, 'Report post');
  await captureWithText(app, 'Report this post', 'report-post');
  await pressButton(app, 'Cancel');
  await pressButton(app, 'Profile');
  await captureWithText(app, 'Your photo', 'profile-photo');
  await pressButton(app, /^Message button/);
  await expect(getField(app, 'Email address')).toBeVisible();
  await captureScreen(app, 'profile-message-button');
});
