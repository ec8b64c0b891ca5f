import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {metrics, useIsTextLarge} from '../../theme';

interface Props {
  label: string;
  /** Undefined disables the arrow. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

export function WeekNavigator({label, onPrevious, onNext}: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.row, isTextLarge ? styles.fullWidth : styles.fixedWidth]}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
        repeatable
        color="onBrand"
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Text
        variant="control"
        color="onBrand"
        centered
        aria-live="polite"
        maxFontSizeMultiplier={metrics.barFontScale}
        style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={ChevronRight}
        label="Next week"
        repeatable
        color="onBrand"
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  // The width does not follow `label`, so that the arrows stay under the thumb from week to week.
  fixedWidth: {flex: 1, maxWidth: 208, marginHorizontal: -8},
  fullWidth: {width: '100%'},
  label: {flex: 1, marginHorizontal: -8, pointerEvents: 'none'},
});
