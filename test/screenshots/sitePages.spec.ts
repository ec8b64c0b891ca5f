import {createLeader, serverUrl} from '../e2e/support/api';
import {test} from '../e2e/support/app';
import {captureScreen} from './support/capture';

const LONG_NAMES = [
  'Maximiliana Wolkenstein-Featherstonehaugh',
  'The Greater Northwestern Wellness and Nutrition Collective',
];

const urlGetters = {
  home: () => serverUrl,
  invite: async () => (await createLeader()).team.inviteUrl,
  'invite-long-names': async () => (await createLeader(...LONG_NAMES)).team.inviteUrl,
  'invite-outdated': () => `${serverUrl}/join/outdated`,
  privacy: () => `${serverUrl}/privacy`,
  terms: () => `${serverUrl}/terms`,
  'delete-account': () => `${serverUrl}/delete-account`,
};

for (const [name, getUrl] of Object.entries(urlGetters)) {
  test(`site page: ${name}`, async ({page}) => {
    await page.goto(await getUrl());
    await captureScreen(page, `page-${name}`);
  });
}
