import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {Plan} from '../../platform/billing';
import {createStyles, radius, useColors, useIsTextLarge} from '../../theme';

function getYearlyPrice(plan: Plan): number {
  return plan.period === 'year' ? plan.price : plan.price * 12;
}

interface Props {
  plan: Plan;
  allPlans: Plan[];
  selected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({plan, allPlans, selected, disabled, onSelect}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const highestPrice = Math.max(...allPlans.map(getYearlyPrice));
  const savingPct = Math.floor((1 - getYearlyPrice(plan) / highestPrice) * 100);
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, selected && styles.selectedOption]}>
      {selected ? <CircleCheck color={colors.link} /> : <Circle color={colors.textMuted} />}
      <View style={styles.name}>
        <Text variant="label">{plan.name}</Text>
        {savingPct > 0 && <Badge label={`Save ${savingPct}%`} tone="success" />}
      </View>
      <View style={isTextLarge ? styles.priceLine : styles.priceColumn}>
        <Text variant="heading">{plan.displayPrice}</Text>
        <Text variant="caption" color="textMuted">
          per {plan.period}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    padding: 14,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.panel,
  },
  selectedOption: {borderColor: colors.link, backgroundColor: colors.surfaceMuted},
  name: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
  priceColumn: {alignItems: 'flex-end'},
  priceLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
}));
