import AxeBuilder from '@axe-core/playwright';
import {createLeader, serverUrl} from './support/api';
import {expect, test} from './support/app';

const urlGetters = {
  invite: async () => (await createLeader()).team.inviteUrl,
  'outdated invite': () => `${serverUrl}/join/outdated`,
  privacy: () => `${serverUrl}/privacy`,
  terms: () => `${serverUrl}/terms`,
  'account deletion': () => `${serverUrl}/delete-account`,
};

for (const [name, getUrl] of Object.entries(urlGetters)) {
  test(`axe finds nothing on the ${name} page in either theme`, async ({page}) => {
    await page.goto(await getUrl());

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
    }
  });
}
