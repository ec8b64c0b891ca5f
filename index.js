import {serverUrl} from './app.json';
import {registerApp} from './registerApp';
import {createNativePlatform} from './src/platform/native/createNativePlatform';

registerApp({platform: createNativePlatform(), apiBaseUrl: serverUrl});
