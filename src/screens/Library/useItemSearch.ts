import {useMemo, useState} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectSearchIndex} from '../../services/library/library.slice';
import {searchItems} from '../../utils/search';

interface ItemSearch {
  /** Undefined while the query is blank. */
  results: Item[] | undefined;
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    onFocus: () => void;
    onBlur: () => void;
  };
}

export function useItemSearch(): ItemSearch {
  const [query, setQuery] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const hasQuery = query.trim() !== '';
  // The index is built on focus, so that neither the launch nor the first keystroke waits for it.
  const index = useAppSelector(state =>
    isFocused || hasQuery ? selectSearchIndex(state) : undefined,
  );
  const results = useMemo(
    () => (index && hasQuery ? searchItems(index, query) : undefined),
    [hasQuery, index, query],
  );
  return {
    results,
    fieldProps: {
      value: query,
      onChangeText: setQuery,
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
  };
}
