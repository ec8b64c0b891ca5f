import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStyles, radius, useColors} from '../theme';

interface Props {
  /** Read by screen readers. */
  label: string;
  percent: number;
  /** Defaults to the link color. */
  color?: string;
}

export function ProgressBar({label, percent, color}: Props): ReactElement {
  const colors = useColors();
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
      <View style={[styles.bar, {width: `${percent}%`, backgroundColor: color ?? colors.link}]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.track},
  bar: {height: 8, borderRadius: radius.full},
}));
