import {useEffect, useEffectEvent, useState} from 'react';
import {usePlatform} from '../../hooks/useEnvironment';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  BillingError,
  type Plan,
  type PurchaseResult,
  type RestoreResult,
} from '../../platform/billing';
import {getErrorMessage, hasProblemCode} from '../../services/problem';
import {confirmPurchase} from '../../services/purchases/purchases';
import {
  selectPurchaseRefusal,
  selectUnconfirmedPurchase,
} from '../../services/purchases/purchases.slice';
import {useLazyGetAccountQuery} from '../../services/session/account.api';
import {
  isSubscribed,
  selectAccount,
  selectIsSubscribed,
} from '../../services/session/session.slice';

/** Only the `choosing` step can start a payment. */
export type CheckoutStep =
  | {name: 'loading'}
  | {name: 'loadFailed'; retryStep: () => void}
  | {name: 'unavailable'; retryStep: () => void}
  | {name: 'choosing'; plans: Plan[]; purchasePlan: (planId: string) => void; restore: () => void}
  | {name: 'unconfirmed'; retryStep: () => void}
  | {name: 'subscribed'; retryStep: () => void};

export interface Notice {
  tone: 'danger' | 'warning';
  message: string;
}

export interface Checkout {
  step: CheckoutStep;
  notice: Notice | undefined;
  isBusy: boolean;
}

/** After this time the controls work again. The task continues, and a late answer still counts. */
const BUSY_TIMEOUT_MS = 30_000;

const NOTICES = {
  pending: {
    tone: 'warning',
    message: "Your purchase is waiting for approval. We'll continue as soon as it's approved.",
  },
  notFound: {tone: 'warning', message: 'We found no active subscription to restore.'},
  notGranted: {tone: 'warning', message: "You don't have a subscription yet."},
  timeout: {
    tone: 'warning',
    message: "The store hasn't answered. If you've paid, we'll continue as soon as it does.",
  },
  cancelled: undefined,
} as const;

function describeFailure(error: unknown): Notice {
  if (hasProblemCode(error, 'subscription_required')) {
    return NOTICES.notGranted;
  }
  const message = error instanceof BillingError ? error.message : getErrorMessage(error);
  return {tone: 'danger', message};
}

/** `enterTeam` joins or creates the team. It runs as soon as the user is subscribed, by any means. */
export function useCheckout(enterTeam?: () => Promise<unknown>): Checkout {
  const {billing} = usePlatform();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const unconfirmedPurchase = useAppSelector(selectUnconfirmedPurchase);
  const hasSubscription = useAppSelector(selectIsSubscribed);
  const refusal = useAppSelector(selectPurchaseRefusal);
  const [fetchAccount] = useLazyGetAccountQuery();
  const [offer, setOffer] = useState<Plan[] | 'unavailable'>();
  const [notice, setNotice] = useState<Notice>();
  const [runningTaskCount, setRunningTaskCount] = useState(0);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    setNotice(undefined);
    setRunningTaskCount(count => count + 1);
    await new Promise<void>(resolve => {
      const timer = setTimeout(() => {
        setNotice(NOTICES.timeout);
        resolve();
      }, BUSY_TIMEOUT_MS);
      task()
        .catch(error => setNotice(describeFailure(error)))
        .finally(() => {
          clearTimeout(timer);
          resolve();
        });
    });
    setRunningTaskCount(count => count - 1);
  }

  async function loadOffer(): Promise<void> {
    const {canPurchase} = await billing.getStatus();
    setOffer(canPurchase ? await billing.getPlans() : 'unavailable');
  }

  async function handleStoreResult(result: PurchaseResult | RestoreResult): Promise<void> {
    if (result.outcome === 'purchased') {
      const subscription = await dispatch(confirmPurchase(result.purchase));
      setNotice(isSubscribed({subscription}) ? undefined : NOTICES.notFound);
    } else {
      setNotice(NOTICES[result.outcome]);
    }
  }

  /** Entering the team is the check, because a grant to the whole team shows only then. */
  async function checkAccess(): Promise<void> {
    if (enterTeam) {
      await enterTeam();
    } else if (!isSubscribed(await fetchAccount().unwrap())) {
      setNotice(NOTICES.notGranted);
    }
  }

  const startNextTask = useEffectEvent(() => runTask(hasSubscription ? checkAccess : loadOffer));
  useEffect(() => {
    startNextTask();
  }, [hasSubscription]);

  function getStep(): CheckoutStep {
    if (hasSubscription) {
      return {name: 'subscribed', retryStep: () => runTask(checkAccess)};
    }
    if (unconfirmedPurchase) {
      const retryStep = (): Promise<void> =>
        runTask(() => dispatch(confirmPurchase(unconfirmedPurchase)));
      return {name: 'unconfirmed', retryStep};
    }
    if (offer === 'unavailable') {
      return {name: 'unavailable', retryStep: () => runTask(checkAccess)};
    }
    if (offer && account) {
      return {
        name: 'choosing',
        plans: offer,
        purchasePlan: planId =>
          runTask(() => billing.purchase(planId, account.user.id).then(handleStoreResult)),
        restore: () => runTask(() => billing.restore().then(handleStoreResult)),
      };
    }
    return notice ? {name: 'loadFailed', retryStep: () => runTask(loadOffer)} : {name: 'loading'};
  }

  const refusalNotice = refusal ? ({tone: 'danger', message: refusal} as const) : undefined;
  return {step: getStep(), notice: notice ?? refusalNotice, isBusy: runningTaskCount > 0};
}
