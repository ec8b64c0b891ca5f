import {useCallback, useState, type ReactElement} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import type {ItemStats, TeamStats} from '../../services/generated/api';
import type {ScreenProps} from '../routes';
import {ItemStatsRow} from './ItemStatsRow';
import {sortItems, type ItemSortKey} from './sorting';
import {TeamStatsList} from './TeamStatsList';

const SORT_OPTIONS: {key: ItemSortKey; label: string}[] = [
  {key: 'shareCount', label: 'Most shared'},
  {key: 'openRatePct', label: 'Open rate'},
  {key: 'watchRatePct', label: 'Watch rate'},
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
        <ChipRow>
          {SORT_OPTIONS.map(({key, label}) => (
            <Chip
              key={key}
              label={label}
              selected={key === sortKey}
              onGradient
              onPress={() => setSortKey(key)}
            />
          ))}
        </ChipRow>
      }
      renderRow={item => <ItemStatsRow item={item} />}
    />
  );
}
