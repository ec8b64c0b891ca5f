import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement, ReactNode} from 'react';
import {EmptyState} from '../../components/EmptyState';

export function NoSearchResults({children}: {children?: ReactNode}): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message="Try fewer words, or a word from the message itself.">
      {children}
    </EmptyState>
  );
}
