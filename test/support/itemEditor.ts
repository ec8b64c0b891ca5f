import {buildAccount, buildItem, buildLibrary} from './fixtures';
import {pressLabel, pressText, renderApp} from './renderApp';
import {server} from './server';

export async function openCategory(platform?, account = buildAccount('leader')) {
  server.setReply('GET /me', account);
  const usedPlatform = renderApp(platform);
  await pressLabel('Library');
  await pressText('Just curious');
  return usedPlatform;
}

export async function openEditor(itemOverrides = {}, platform?, account?) {
  server.setReply('GET /library', buildLibrary([buildItem(itemOverrides)]));
  const usedPlatform = await openCategory(platform, account);
  await pressText('First hello');
  await pressLabel('Edit item');
  return usedPlatform;
}
