// The entry point of debug builds on a simulator, an emulator or a phone.
import {NativeModules} from 'react-native';
import {registerApp} from '../registerApp';
import {createNativePlatform} from '../src/platform/native/createNativePlatform';
import {FakeBilling} from './FakeBilling';
import {FakePush} from './FakePush';

const SERVER_PORT = 3000;

/** The development server runs on the machine that Metro served this bundle from. */
function getMetroHost(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1] ?? 'localhost';
}

const nativePlatform = createNativePlatform();

registerApp({
  platform: {
    ...nativePlatform,
    billing: new FakeBilling(),
    push: new FakePush(nativePlatform.push),
  },
  apiBaseUrl: `http://${getMetroHost()}:${SERVER_PORT}`,
});
