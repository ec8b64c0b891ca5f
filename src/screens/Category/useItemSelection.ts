import {useCallback, useState} from 'react';
import type {Item} from '../../services/generated/api';

export interface ItemSelection {
  isActive: boolean;
  /** In the category's order. An item that leaves the category leaves the selection. */
  selectedIds: string[];
  /** Undefined unless `isActive`. */
  isSelected: (itemId: string) => boolean | undefined;
  /** Starts selecting, or replaces the selection. */
  selectItems: (itemIds: string[]) => void;
  /** Stable, so that memoized rows do not re-render. */
  toggleItem: (itemId: string) => void;
  endSelection: () => void;
}

export function useItemSelection(items: Item[], canSelect: boolean): ItemSelection {
  const [chosenIds, setChosenIds] = useState<ReadonlySet<string> | null>(null);
  const activeIds = canSelect ? chosenIds : null;

  const toggleItem = useCallback((itemId: string) => {
    setChosenIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(itemId)) {
        nextIds.add(itemId);
      }
      return nextIds;
    });
  }, []);

  return {
    isActive: activeIds !== null,
    selectedIds: activeIds ? items.map(({id}) => id).filter(id => activeIds.has(id)) : [],
    isSelected: itemId => activeIds?.has(itemId),
    selectItems: itemIds => setChosenIds(new Set(itemIds)),
    toggleItem,
    endSelection: () => setChosenIds(null),
  };
}
