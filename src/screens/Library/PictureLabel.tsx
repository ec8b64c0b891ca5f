import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createStyles, metrics, radius} from '../../theme';

/** A duration or a count, in the lower corner of the picture that encloses it. */
export function PictureLabel({text, inset = 10}: {text: string; inset?: number}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.label, {right: inset, bottom: inset}]}>
      <Text variant="captionStrong" color="onBrand" maxFontSizeMultiplier={metrics.barFontScale}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  label: {
    position: 'absolute',
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.header,
    pointerEvents: 'none',
  },
}));
