import {getDemoUser} from '../e2e/support/api';
import {
  expect,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  readShareSheet,
  test,
} from '../e2e/support/app';
import {captureScreen} from './support/capture';

test('library', async ({openApp}) => {
  const app = await openApp(await getDemoUser('leader'));
  await openTab(app, 'Library');
  await expect(getVisibleText(app, 'Skeptical')).toBeVisible();
  await captureScreen(app, 'library');

  await pressButton(app, /Asking about price/);
  await captureScreen(app, 'category');

  await pressButton(app, /It costs too much/);
  await getField(app, 'Who is it for?').fill('Dana');
  await captureScreen(app, 'item-detail');
  await pressButton(app, 'Share with Dana');
  await readShareSheet(app);

  await pressButton(app, 'Edit item');
  await captureScreen(app, 'item-editor');
  await pressButton(app, 'Delete');
  await captureScreen(app, 'item-editor-delete');
  await pressButton(app, 'Cancel');
  await pressButton(app, 'Back');
  await pressButton(app, 'Back');
  await openTab(app, 'Shares');
  await expect(getVisibleText(app, 'Dana')).toBeVisible();
  await captureScreen(app, 'shares');
});
