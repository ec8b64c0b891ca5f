import 'react-native-get-random-values';
import type {ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import type {AppEnvironment} from './src/services/environment';
import {startPush} from './src/services/push/push';

/** Shared by the release and debug entry points. */
export function registerApp(environment: AppEnvironment): void {
  function Root(): ReactElement {
    return <App {...environment} />;
  }
  startPush(environment);
  AppRegistry.registerComponent(appName, () => Root);
}
