import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import {useEffect, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {TabScreen} from '../../components/connected/AppScreen';
import {PageHeading} from '../../components/PageHeading';
import {ScrollBody} from '../../components/ScreenBody';
import {useAppSelector} from '../../hooks/useStore';
import {selectFormerTeamName, selectPendingInvite} from '../../services/session/onboarding.slice';
import {selectAccount} from '../../services/session/session.slice';
import {getFirstName} from '../../utils/text';
import type {ScreenProps} from '../routes';
import {ChoiceCard} from './ChoiceCard';

export function WelcomeContainer({navigation}: ScreenProps<'Welcome'>): ReactElement {
  const firstName = getFirstName(useAppSelector(selectAccount)?.user.displayName ?? '');
  const formerTeamName = useAppSelector(selectFormerTeamName);
  const pendingInvite = useAppSelector(selectPendingInvite);

  useEffect(() => {
    if (pendingInvite) {
      navigation.navigate('JoinTeam', undefined, {pop: true});
    }
  }, [navigation, pendingInvite]);

  return (
    <TabScreen title="Pitchkey">
      <ScrollBody>
        <PageHeading title={`Welcome, ${firstName}`} subtitle="Everything starts with a team." />
        {formerTeamName !== null && (
          <Banner tone="info" icon={Info} message={`You're no longer on ${formerTeamName}.`} />
        )}
        <ChoiceCard
          icon={Ticket}
          tone="info"
          title="I was invited"
          message="Get your team's scripts and videos with a code or link.">
          <Button label="Join a team" onPress={() => navigation.navigate('JoinTeam')} />
        </ChoiceCard>
        <ChoiceCard
          icon={Crown}
          tone="accent"
          title="I lead a team"
          message="Build the library, invite everyone and see what works.">
          <Button
            label="Create a team"
            variant="tinted"
            onPress={() => navigation.navigate('CreateTeam')}
          />
        </ChoiceCard>
      </ScrollBody>
    </TabScreen>
  );
}
