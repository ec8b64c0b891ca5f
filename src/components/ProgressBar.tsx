import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius} from '../theme';

/** `label` is read by screen readers. */
export function ProgressBar({label, percent}: {label: string; percent: number}): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.border},
  bar: {height: 8, borderRadius: radius.full, backgroundColor: colors.link},
}));
