import CreditCard from 'lucide-react-native/icons/credit-card';
import Store from 'lucide-react-native/icons/store';
import moment from 'moment';
import type {ReactElement} from 'react';
import {Badge} from '../../components/Badge';
import {openUrl} from '../../components/openUrl';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import type {Subscription} from '../../services/generated/api';

/** Every store purchase is the App Store's, whichever phone the user holds now. */
const MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

const PLAN_NAMES: Record<string, string> = {
  'pitchkey.monthly': 'Monthly plan',
  'pitchkey.yearly': 'Yearly plan',
};

const BADGES = {
  active: {label: 'Active', tone: 'success'},
  grace: {label: 'Unpaid', tone: 'warning'},
  expired: {label: 'Ended', tone: 'danger'},
  none: {label: 'None', tone: 'neutral'},
} as const;

function getPlanName({source, productId}: Subscription): string {
  return source === 'team_grant' ? 'Team plan' : (PLAN_NAMES[productId ?? ''] ?? 'Subscription');
}

function describePeriod({status, expiresAt}: Subscription): string {
  const date = moment(expiresAt).format('ll');
  return {
    active: `Paid until ${date}`,
    grace: `Pay by ${date}`,
    expired: `Ended on ${date}`,
    none: 'Starts with your first team',
  }[status];
}

export function SubscriptionGroup({subscription}: {subscription: Subscription}): ReactElement {
  return (
    <SettingsGroup>
      <SettingsRow
        icon={CreditCard}
        tone={subscription.status === 'active' ? 'success' : 'neutral'}
        title={getPlanName(subscription)}
        subtitle={describePeriod(subscription)}
        trailing={<Badge {...BADGES[subscription.status]} />}
      />
      {subscription.productId !== null && (
        <SettingsRow
          icon={Store}
          tone="neutral"
          title="Manage subscription"
          subtitle="In the App Store"
          onPress={() => openUrl(MANAGEMENT_URL)}
        />
      )}
    </SettingsGroup>
  );
}
