import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {showSuccessToast} from '../../components/toast';
import {reportFailure} from '../../hooks/reportFailure';
import {useUpdateMembershipMutation} from '../../services/teams/teams.api';

export function MuteButton({isMuted}: {isMuted: boolean}): ReactElement {
  const [updateMembership, {isLoading}] = useUpdateMembershipMutation();

  async function toggleMuting(): Promise<void> {
    if (await reportFailure(updateMembership({arePostsMuted: !isMuted}))) {
      showSuccessToast(`Notifications of new posts are ${isMuted ? 'on' : 'off'}.`);
    }
  }

  return (
    <IconButton
      icon={isMuted ? BellOff : Bell}
      label={`Turn ${isMuted ? 'on' : 'off'} notifications of new posts`}
      color="onBrand"
      disabled={isLoading}
      onPress={toggleMuting}
    />
  );
}
