import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks/useStore';
import {selectAdditionStatus} from '../../services/uploads/addedItems';
import {
  selectAddedItems,
  selectRefusedFiles,
  type AddedItem,
  type RefusedFile,
} from '../../services/uploads/uploads.slice';
import {formatCount} from '../../utils/text';

interface Additions {
  /** The refused files come first, because they need the leader. */
  rows: (RefusedFile | AddedItem)[];
  /** The IDs of the rows that have nothing left to do. */
  finishedIds: string[];
  addingCount: number;
  failedCount: number;
  /** "3 of 5 added · 1 problem". */
  summary: string;
}

/** The list of "Add files", with its totals. */
export function useAdditions(): Additions {
  const addedItems = useAppSelector(selectAddedItems);
  const refusedFiles = useAppSelector(selectRefusedFiles);
  const statuses = useAppSelector(
    state => addedItems.map(item => selectAdditionStatus(state, item)),
    shallowEqual,
  );
  const listItems = (...expectedStatuses: typeof statuses): AddedItem[] =>
    addedItems.filter((_item, index) =>
      expectedStatuses.some(status => status === statuses[index]),
    );

  const rows = [...refusedFiles, ...listItems('adding', 'failed', 'added')];
  const failedCount = refusedFiles.length + listItems('failed').length;
  const progress = `${listItems('added').length} of ${rows.length} added`;
  return {
    rows,
    finishedIds: listItems('added', 'deleted').map(({id}) => id),
    addingCount: listItems('adding').length,
    failedCount,
    summary: failedCount > 0 ? `${progress} · ${formatCount(failedCount, 'problem')}` : progress,
  };
}
