import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme';
import {Logo} from './Logo';

/** Continues the native launch screen until the saved session is read. */
export function LaunchView(): ReactElement {
  return (
    <View style={useStyles().screen}>
      <Logo size={96} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.header},
}));
