import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {RowsCard} from '../../components/RowsCard';
import {reportFailure} from '../../hooks/reportFailure';
import {useFollowUp} from '../../hooks/useFollowUp';
import type {FollowUp} from '../../services/generated/api';
import {useDismissFollowUpMutation} from '../../services/suggestions/suggestions.api';
import {FollowUpRow} from './FollowUpRow';

const COLLAPSED_ROW_COUNT = 3;

export function FollowUpsCard({followUps}: {followUps: FollowUp[]}): ReactElement | null {
  const navigation = useNavigation();
  const sendFollowUp = useFollowUp();
  const [dismissFollowUp] = useDismissFollowUpMutation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (followUps.length === 0) {
    return null;
  }
  const expansionLink = {
    label: isExpanded ? 'Show fewer' : `Show all ${followUps.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <RowsCard
      title="Follow up next"
      link={followUps.length > COLLAPSED_ROW_COUNT ? expansionLink : undefined}>
      {(isExpanded ? followUps : followUps.slice(0, COLLAPSED_ROW_COUNT)).map(followUp => (
        <FollowUpRow
          key={followUp.shareId}
          followUp={followUp}
          onPress={() => navigation.navigate('ShareDetail', {shareId: followUp.shareId})}
          onSend={() => sendFollowUp(followUp)}
          onDismiss={() => reportFailure(dismissFollowUp(followUp.shareId))}
        />
      ))}
    </RowsCard>
  );
}
