import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {metrics} from '../../theme';

interface Props {
  label: string;
  /** Undefined disables the arrow. */
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

export function WeekNavigator({label, onPrevious, onNext}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous week"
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
        color="onBrand"
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -8},
  label: {marginHorizontal: -8, pointerEvents: 'none'},
});
