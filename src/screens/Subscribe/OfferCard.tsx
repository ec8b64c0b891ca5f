import Eye from 'lucide-react-native/icons/eye';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Rect} from 'react-native-svg';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import type {Plan} from '../../platform/billing';
import {radius} from '../../theme';
import {PlanOption} from './PlanOption';

const BENEFITS = [
  {icon: LibraryBig, tone: 'info', label: "Your team's whole library"},
  {icon: Keyboard, tone: 'accent', label: 'A keyboard for every app'},
  {icon: Eye, tone: 'success', label: 'Opens and watch time'},
] as const;

/** What a subscription gives, above `children`. */
export function OfferCard({children}: {children: ReactNode}): ReactElement {
  return (
    <Card>
      <View style={styles.benefits}>
        {BENEFITS.map(({label, ...appearance}) => (
          <View key={label} style={styles.benefit}>
            <IconTile {...appearance} size={36} />
            <Text variant="control">{label}</Text>
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

export function PlanSkeleton(): ReactElement {
  return (
    <Skeleton height={224}>
      <Rect width="100%" height={74} rx={radius.panel} />
      <Rect y={86} width="100%" height={74} rx={radius.panel} />
      <Rect y={172} width="100%" height={52} rx={26} />
    </Skeleton>
  );
}

interface PlanPickerProps {
  plans: Plan[];
  /** Shown between the plans and the buttons. */
  banner: ReactNode;
  actionLabel: string;
  isBusy: boolean;
  onPurchase: (planId: string) => void;
  onRestore: () => void;
}

export function PlanPicker({
  plans,
  banner,
  actionLabel,
  isBusy,
  onPurchase,
  onRestore,
}: PlanPickerProps): ReactElement {
  const [planId, setPlanId] = useState(plans[0]?.id);
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.plans}>
        {plans.map(plan => (
          <PlanOption
            key={plan.id}
            plan={plan}
            allPlans={plans}
            selected={plan.id === planId}
            disabled={isBusy}
            onSelect={() => setPlanId(plan.id)}
          />
        ))}
      </View>
      {banner}
      {planId && <Button label={actionLabel} busy={isBusy} onPress={() => onPurchase(planId)} />}
      <Button
        label="Restore purchase"
        variant="plain"
        disabled={isBusy}
        style={styles.restoreButton}
        onPress={onRestore}
      />
    </>
  );
}

const styles = StyleSheet.create({
  benefits: {gap: 8, paddingBottom: 4},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 12},
  plans: {gap: 12},
  restoreButton: {marginTop: -4, marginBottom: -8},
});
