import {readFile} from 'node:fs/promises';
import {createItem, createLeader, getDemoUser} from './support/api';
import {expect, openItem, openTab, pressButton, test} from './support/app';
import {getItemByTitle, startNewItem} from './support/library';
import {shareDemoItem} from './support/media';
import {chooseFiles, generatePicture} from './support/pictures';

test('pictures from the editor are published in the chosen order', async ({openApp}) => {
  const leader = await createLeader();
  await createItem(leader);
  const app = await openApp(leader);
  await startNewItem(app, 'Photos', 'Before and after');
  await chooseFiles(app, 'Choose photos', {
    'after.png': await generatePicture('180x320'),
    'before.png': await generatePicture('320x180'),
  });

  await pressButton(app, 'Move photo 2 up');
  await pressButton(app, 'Save');

  await app.getByRole('button', {name: 'Open photo 1 of 2'}).waitFor({timeout: 60_000});
  const {pictures} = await getItemByTitle(leader, 'Before and after');
  expect(pictures).toMatchObject([{width: 320}, {width: 180}]);
});

test('a member hands one picture to the share sheet', async ({openApp}) => {
  const app = await openApp(await getDemoUser('member'));
  await openItem(app, 'Skeptical', 'The starter kit');
  await pressButton(app, 'Open photo 1 of 4');
  await openTab(app, 'Show photo 3 of 4');
  const picture = app.getByRole('img', {name: 'Photo 3 of 4'});
  await expect(app.getByLabel('Photo 3 of 4', {exact: true})).toBeInViewport({ratio: 0.9});
  const download = app.waitForEvent('download');

  await pressButton(app, 'Share this photo');

  const shownBytes = await (await app.request.get(await picture.getAttribute('src'))).body();
  expect((await readFile(await (await download).path())).equals(shownBytes)).toBe(true);
});

test("a recipient's swipe marks the next thumbnail", async ({page}) => {
  await page.goto((await shareDemoItem('image')).url);

  await page
    .locator('.gallery')
    .evaluate(gallery => gallery.scrollBy(gallery.clientWidth * 0.7, 0));

  await expect(page.getByRole('img', {name: /^Photo 2 of/})).toBeInViewport({ratio: 0.99});
  await expect(page.getByRole('link', {name: /^Show photo 2/})).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test.describe('without scripts', () => {
  test.use({javaScriptEnabled: false});

  test('a thumbnail shows its picture', async ({page}) => {
    await page.goto((await shareDemoItem('image')).url);
    await page.getByRole('link', {name: /^Show photo 2/}).click();
    await expect(page.getByRole('img', {name: /^Photo 2 of/})).toBeInViewport({ratio: 0.9});
  });
});
