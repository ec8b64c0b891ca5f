import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {RowsCard} from '../../components/RowsCard';
import {useNow} from '../../hooks/useNow';
import type {FollowUp} from '../../services/generated/api';
import {FollowUpRow} from './FollowUpRow';
import {useFollowUpRows} from './useFollowUpRows';

const MAX_ROW_COUNT = 4;

export function FollowUpsCard({followUps}: {followUps: FollowUp[]}): ReactElement | null {
  const navigation = useNavigation();
  const now = useNow();
  const rows = useFollowUpRows(followUps);

  if (rows.length === 0) {
    return null;
  }
  const link = {
    label: `See all ${followUps.length}`,
    onPress: () => navigation.navigate('FollowUps'),
  };
  return (
    <RowsCard title="Follow up next" link={rows.length > MAX_ROW_COUNT ? link : undefined}>
      {rows.slice(0, MAX_ROW_COUNT).map(row => (
        <FollowUpRow key={row.key} row={row} now={now} />
      ))}
    </RowsCard>
  );
}
