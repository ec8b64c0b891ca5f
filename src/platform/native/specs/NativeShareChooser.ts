import {TurboModuleRegistry, type TurboModule} from 'react-native';

/**
 * On Android only. There, react-native-share reports a cancellation whether or not the user chose
 * an app (https://github.com/react-native-share/react-native-share/issues/1059), and React
 * Native's `Share` reports nothing.
 */
export interface Spec extends TurboModule {
  /** Opens the chooser. Resolves to true when the user chooses a target, and to false if they dismiss it. */
  shareText(text: string): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('ShareChooser');
