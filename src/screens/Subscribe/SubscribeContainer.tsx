import type {ReactElement} from 'react';
import {useCreateTeamMutation} from '../../services/account.api';
import type {ScreenProps} from '../routes';
import {SubscribeView} from './SubscribeView';
import {useCheckout} from './useCheckout';

export function SubscribeContainer({route}: ScreenProps<'Subscribe'>): ReactElement {
  const {teamName} = route.params;
  const [createTeam] = useCreateTeamMutation();
  const checkout = useCheckout(() => createTeam({name: teamName}).unwrap());
  return (
    <SubscribeView
      title={`Start ${teamName}`}
      subtitle="Led by you"
      actionLabel="Subscribe and create"
      checkout={checkout}
    />
  );
}

export function RenewContainer(): ReactElement {
  return (
    <SubscribeView
      title="Welcome back"
      subtitle="Your subscription has ended."
      actionLabel="Subscribe"
      checkout={useCheckout()}
    />
  );
}
