import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View, type ViewProps} from 'react-native';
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

interface ChipRowProps extends Pick<ViewProps, 'role' | 'children'> {
  onGradient?: boolean;
}

/** One line of chips. If they do not fit, it scrolls to the edge of its card or of the screen. */
export function ChipRow({role, onGradient, children}: ChipRowProps): ReactElement {
  const inset = onGradient ? metrics.gutter : metrics.cardPadding;
  return (
    <ScrollView
      role={role}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, {marginHorizontal: -inset}]}
      contentContainerStyle={[styles.rowContent, {paddingHorizontal: inset}]}>
      {children}
    </ScrollView>
  );
}

interface ChipTabsProps<Value> {
  options: readonly {value: Value; label: string}[];
  value: Value | undefined;
  onGradient?: boolean;
  onChange: (value: Value) => void;
}

/** A `ChipRow` in which one of `options` is selected. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onGradient,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  return (
    <ChipRow role="tablist" onGradient={onGradient}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onGradient={onGradient}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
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
