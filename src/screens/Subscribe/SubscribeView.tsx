import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {AccountButton} from '../../components/connected/AccountButton';
import {StackScreen} from '../../components/connected/AppScreen';
import {LegalLinks} from '../../components/connected/LegalLinks';
import {EmptyState} from '../../components/EmptyState';
import {PageHeading} from '../../components/PageHeading';
import {ScrollBody} from '../../components/ScreenBody';
import {OperatorContact} from '../Profile/OperatorContact';
import {OfferCard, PlanPicker, PlanSkeleton} from './OfferCard';
import type {Checkout} from './useCheckout';

interface Props {
  title: string;
  subtitle: string;
  actionLabel: string;
  checkout: Checkout;
}

function StepContent({actionLabel, checkout}: Omit<Props, 'title' | 'subtitle'>): ReactElement {
  const {step, notice, isBusy} = checkout;
  const banner = notice && <Banner {...notice} />;

  switch (step.name) {
    case 'loading':
      return (
        <OfferCard>
          <PlanSkeleton />
        </OfferCard>
      );
    case 'loadFailed':
      return (
        <OfferCard>
          {banner}
          <Button label="Try again" onPress={step.retryStep} />
        </OfferCard>
      );
    case 'choosing':
      return (
        <>
          <OfferCard>
            <PlanPicker
              plans={step.plans}
              banner={banner}
              actionLabel={actionLabel}
              isBusy={isBusy}
              onPurchase={step.purchasePlan}
              onRestore={step.restore}
            />
          </OfferCard>
          <LegalLinks introduction="Renews automatically until you cancel in the store." />
        </>
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={Store}
          title="You need a subscription"
          message="This account doesn't have one yet. If you or your team just got one, check again.">
          {banner}
          <Button label="Check again" busy={isBusy} onPress={step.retryStep} />
        </EmptyState>
      );
    case 'unconfirmed':
      return (
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title="Confirming your purchase"
          message="The store has your payment, so you won't pay again. We'll keep trying each time you open the app.">
          {banner}
          <Button
            label={isBusy ? 'Confirming' : 'Try again'}
            busy={isBusy}
            onPress={step.retryStep}
          />
          <OperatorContact />
        </EmptyState>
      );
    case 'subscribed':
      return (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="You're subscribed"
          message="There's nothing more to pay. One last step takes you to your team.">
          {banner}
          <Button
            label={notice ? 'Try again' : 'Continue'}
            busy={isBusy}
            onPress={step.retryStep}
          />
        </EmptyState>
      );
  }
}

export function SubscribeView({title, subtitle, ...props}: Props): ReactElement {
  return (
    <StackScreen title="Subscribe" actions={<AccountButton />}>
      <ScrollBody>
        <PageHeading title={title} subtitle={subtitle} />
        <StepContent {...props} />
      </ScrollBody>
    </StackScreen>
  );
}
