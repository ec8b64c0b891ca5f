import {useCallback, useEffect, useState} from 'react';
import {usePlatform} from '../../hooks/useEnvironment';
import {BillingError, type Plan, type StorePurchase} from '../../platform/billing';
import {useVerifyPurchaseMutation} from '../../services/account.api';
import {getErrorMessage} from '../../services/problem';

export interface Checkout {
  plans: Plan[] | undefined;
  errorMessage: string | undefined;
  isBusy: boolean;
  loadPlans(): void;
  purchasePlan(planId: string): void;
  restorePurchase(): void;
}

function describeFailure(error: unknown): string {
  return error instanceof BillingError ? error.message : getErrorMessage(error);
}

export function useCheckout(onSubscribed?: () => Promise<unknown>): Checkout {
  const {billing} = usePlatform();
  const [verifyPurchase] = useVerifyPurchaseMutation();
  const [plans, setPlans] = useState<Plan[]>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  const loadPlans = useCallback(() => {
    setErrorMessage(undefined);
    billing.getPlans().then(setPlans, error => setErrorMessage(describeFailure(error)));
  }, [billing]);
  useEffect(loadPlans, [loadPlans]);

  async function completePurchase(storeRequest: Promise<StorePurchase | null>): Promise<void> {
    setIsBusy(true);
    setErrorMessage(undefined);
    try {
      const purchase = await storeRequest;
      if (!purchase) {
        throw new BillingError('We found no purchase to restore.');
      }
      await verifyPurchase(purchase).unwrap();
      await onSubscribed?.();
    } catch (error) {
      setErrorMessage(describeFailure(error));
    } finally {
      setIsBusy(false);
    }
  }

  return {
    plans,
    errorMessage,
    isBusy,
    loadPlans,
    purchasePlan: planId => completePurchase(billing.purchase(planId)),
    restorePurchase: () => completePurchase(billing.restore()),
  };
}
