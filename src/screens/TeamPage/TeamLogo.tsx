import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PublicPicture} from '../../components/PublicPicture';
import {createStyles, radius} from '../../theme';

/** On white in both themes, as on the recipient's page. */
export function TeamLogo({path}: {path: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <PublicPicture path={path} resizeMode="contain" style={styles.logo} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {padding: 4, borderRadius: radius.tile, backgroundColor: colors.onBrand},
  logo: {width: 32, height: 32},
}));
