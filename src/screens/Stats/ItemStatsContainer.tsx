import {useCallback, useState, type ReactElement} from 'react';
import {ChipTabs} from '../../components/Chip';
import type {ItemStats, TeamStats} from '../../services/generated/api';
import type {ScreenProps} from '../routes';
import {ItemStatsRow} from './ItemStatsRow';
import {sortItems, type ItemSortKey} from './sorting';
import {TeamStatsList} from './TeamStatsList';

const SORT_OPTIONS: {value: ItemSortKey; label: string}[] = [
  {value: 'shareCount', label: 'Most shared'},
  {value: 'openRatePct', label: 'Open rate'},
  {value: 'watchRatePct', label: 'Watch rate'},
];

function getTitle(item: ItemStats): string {
  return item.title;
}

export function ItemStatsContainer({route}: ScreenProps<'ItemStats'>): ReactElement {
  const [sortKey, setSortKey] = useState<ItemSortKey>('shareCount');
  const selectRows = useCallback(({items}: TeamStats) => sortItems(items, sortKey), [sortKey]);
  return (
    <TeamStatsList
      title="Items"
      weekStart={route.params.weekStart}
      searchPlaceholder="Search items"
      selectRows={selectRows}
      getKey={item => item.itemId ?? 'removed'}
      getSearchText={getTitle}
      controls={
        <ChipTabs options={SORT_OPTIONS} value={sortKey} onGradient onChange={setSortKey} />
      }
      renderRow={item => <ItemStatsRow item={item} />}
    />
  );
}
