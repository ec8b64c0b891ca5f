import Eye from 'lucide-react-native/icons/eye';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {useState, type ReactElement} from 'react';
import {Rect} from 'react-content-loader/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {PageHeading} from '../../components/PageHeading';
import {ScrollBody} from '../../components/ScreenBody';
import {Skeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {radius} from '../../theme';
import {AccountButton} from '../common/AccountButton';
import {StackScreen} from '../common/AppScreen';
import {LegalLinks} from '../common/LegalLinks';
import {PlanOption} from './PlanOption';
import type {Checkout} from './useCheckout';

const BENEFITS = [
  {icon: LibraryBig, tone: 'info', label: "Your team's whole library"},
  {icon: Keyboard, tone: 'accent', label: 'Send from any app with the keyboard'},
  {icon: Eye, tone: 'success', label: 'See who opened and watched'},
] as const;

interface Props {
  title: string;
  subtitle: string;
  actionLabel: string;
  checkout: Checkout;
}

export function SubscribeView({title, subtitle, actionLabel, checkout}: Props): ReactElement {
  const {plans, errorMessage, isBusy} = checkout;
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const planId = chosenPlanId ?? plans?.[0]?.id;
  return (
    <StackScreen title="Subscribe" actions={<AccountButton />}>
      <ScrollBody>
        <PageHeading title={title} subtitle={subtitle} />
        <Card>
          {BENEFITS.map(({label, ...appearance}) => (
            <View key={label} style={styles.benefit}>
              <IconTile {...appearance} size={38} />
              <Text variant="control">{label}</Text>
            </View>
          ))}
          {plans?.map(plan => (
            <PlanOption
              key={plan.id}
              plan={plan}
              allPlans={plans}
              selected={plan.id === planId}
              onSelect={() => setChosenPlanId(plan.id)}
            />
          ))}
          {!plans && !errorMessage && (
            <Skeleton height={160}>
              <Rect width="100%" height={74} rx={radius.panel} />
              <Rect y={86} width="100%" height={74} rx={radius.panel} />
            </Skeleton>
          )}
          {errorMessage && <Banner message={errorMessage} />}
          {!plans && errorMessage && <Button label="Try again" onPress={checkout.loadPlans} />}
          {planId && (
            <>
              <Button
                label={actionLabel}
                busy={isBusy}
                onPress={() => checkout.purchasePlan(planId)}
              />
              <Button
                label="Restore purchase"
                variant="plain"
                disabled={isBusy}
                onPress={checkout.restorePurchase}
              />
            </>
          )}
        </Card>
        <LegalLinks introduction="Renews automatically until you cancel in the store. See the" />
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({benefit: {flexDirection: 'row', alignItems: 'center', gap: 12}});
