import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {DialogProvider} from './src/components/DialogProvider';
import {LaunchView} from './src/components/LaunchView';
import {ApiBaseUrlContext} from './src/components/PublicPicture';
import {ToastHost} from './src/components/toast';
import {createStore} from './src/core/createStore';
import {EnvironmentContext} from './src/hooks/useEnvironment';
import {RootNavigator} from './src/navigation/RootNavigator';
import {MissingFieldsProvider} from './src/screens/MemberFields/MissingFieldsProvider';
import type {AppEnvironment} from './src/services/environment';

function ServiceRunner({startServices}: {startServices: () => () => void}): null {
  useEffect(startServices, [startServices]);
  return null;
}

export function App(environment: AppEnvironment): ReactElement {
  const [{store, persistor, startServices}] = useState(() => createStore(environment));

  return (
    <EnvironmentContext value={environment}>
      <ApiBaseUrlContext value={environment.apiBaseUrl}>
        <Provider store={store}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar barStyle="light-content" />
                <PersistGate persistor={persistor} loading={<LaunchView />}>
                  <DialogProvider>
                    <MissingFieldsProvider>
                      <RootNavigator />
                    </MissingFieldsProvider>
                    <ServiceRunner startServices={startServices} />
                  </DialogProvider>
                </PersistGate>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </Provider>
      </ApiBaseUrlContext>
    </EnvironmentContext>
  );
}
