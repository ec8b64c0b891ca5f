import type {LucideIcon} from 'lucide-react-native';
import {useEffect, useRef, useState, type ReactElement, type Ref} from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ViewProps,
} from 'react-native';
import {metrics, radius, useColors} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout' | 'aria-label'> {
  label: string;
  icon?: LucideIcon;
  /** If defined, the chip is announced as one of several tabs. */
  selected?: boolean;
  onGradient?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon: Icon,
  selected,
  onGradient,
  ...handlers
}: ChipProps): ReactElement {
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
      style={styles.target}
      {...handlers}>
      <View style={[styles.chip, {backgroundColor: fill}]}>
        {Icon && <Icon size={16} color={text} />}
        <Text variant={selected ? 'label' : 'control'} numberOfLines={1} style={{color: text}}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends Pick<ViewProps, 'role' | 'children'> {
  ref?: Ref<ScrollView>;
  onGradient?: boolean;
}

/** One line of chips. If they do not fit, it scrolls to the edge of its card or of the screen. */
export function ChipRow({ref, role, onGradient, children}: ChipRowProps): ReactElement {
  const inset = onGradient ? metrics.gutter : metrics.cardPadding;
  return (
    <ScrollView
      ref={ref}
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

/** A `ChipRow` in which one of `options` is selected. The row scrolls to keep that chip in view. */
export function ChipTabs<Value extends string>({
  options,
  value,
  onGradient,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const row = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = value && layouts[value];

  useEffect(() => {
    if (selectedLayout) {
      const centeredOffset = selectedLayout.x + (selectedLayout.width - windowWidth) / 2;
      row.current?.scrollTo({x: Math.max(0, centeredOffset), animated: false});
    }
  }, [selectedLayout, windowWidth]);

  return (
    <ChipRow ref={row} role="tablist" onGradient={onGradient}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onGradient={onGradient}
          onLayout={({nativeEvent: {layout}}) =>
            setLayouts(current => ({...current, [option.value]: layout}))
          }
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.full,
  },
  row: {flexGrow: 0},
  rowContent: {gap: 8},
});
