import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {hasProblemCode} from '../../services/problem';
import {selectAccount} from '../../services/session/session.slice';
import {useCreateTeamMutation, useJoinTeamMutation} from '../../services/teams/teams.api';
import type {ScreenProps} from '../routes';
import {SubscribeView} from './SubscribeView';
import {useCheckout} from './useCheckout';

/** Join Team explains these refusals, and asks for another code. */
const INVITE_PROBLEM_CODES = ['invite_not_found', 'removed_from_team', 'team_full'];

export function SubscribeToJoinContainer({
  navigation,
  route,
}: ScreenProps<'SubscribeToJoin'>): ReactElement {
  const {invite, preview} = route.params;
  const [joinTeam] = useJoinTeamMutation();
  const checkout = useCheckout(async () => {
    const {error} = await joinTeam(invite);
    if (INVITE_PROBLEM_CODES.some(code => hasProblemCode(error, code))) {
      navigation.popTo('JoinTeam');
    } else if (error) {
      throw error;
    }
  });
  return (
    <SubscribeView
      title={`Join ${preview.teamName}`}
      subtitle={`Led by ${preview.leaderName ?? 'your leader'}`}
      actionLabel="Subscribe and join"
      checkout={checkout}
    />
  );
}

export function SubscribeToCreateContainer({
  route,
}: ScreenProps<'SubscribeToCreate'>): ReactElement {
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
  const teamName = useAppSelector(selectAccount)?.team?.name ?? 'your team';
  return (
    <SubscribeView
      title="Your subscription has ended"
      subtitle={`Renew to get back to ${teamName}.`}
      actionLabel="Renew subscription"
      checkout={useCheckout()}
    />
  );
}
