import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {metrics, radius, useColors} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  /** If defined, the chip is announced as one of several tabs. */
  selected?: boolean;
  onGradient?: boolean;
  onPress: () => void;
}

export function Chip({label, selected, onGradient, onPress}: ChipProps): ReactElement {
  const colors = useColors();
  const [selectedColors, unselectedColors] = onGradient
    ? [
        {text: colors.primary, fill: colors.onBrand},
        {text: colors.onBrand, fill: colors.brandControl},
      ]
    : [
        {text: colors.onBrand, fill: colors.primary},
        {text: colors.textMuted, fill: colors.surfaceMuted},
      ];
  const {text, fill} = selected ? selectedColors : unselectedColors;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'tab'}
      aria-selected={selected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, {backgroundColor: fill}]}>
        <Text variant={selected ? 'label' : 'control'} numberOfLines={1} style={{color: text}}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls when they do not fit. */
export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: metrics.touchTarget, justifyContent: 'center'},
  chip: {
    minWidth: metrics.touchTarget,
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.full,
  },
  row: {flexGrow: 0},
  rowContent: {gap: 8},
});
