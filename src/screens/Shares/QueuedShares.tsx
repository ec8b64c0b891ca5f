import type {ReactElement} from 'react';
import {RowsCard} from '../../components/RowsCard';
import {useAppSelector} from '../../hooks/useStore';
import {selectUnsentShares} from '../../services/shares/shareQueue.slice';
import {QueuedShareRow} from './QueuedShareRow';

/** The shares that were made offline or whose sheet was closed; with `itemId`, only that item's. */
export function QueuedShares({itemId}: {itemId?: string}): ReactElement | null {
  const shares = useAppSelector(selectUnsentShares).filter(
    ({request}) => !itemId || request.itemId === itemId,
  );
  if (shares.length === 0) {
    return null;
  }
  return (
    <RowsCard title="Not sent yet">
      {shares.map(share => (
        <QueuedShareRow key={share.id} share={share} />
      ))}
    </RowsCard>
  );
}
