import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactElement} from 'react';
import {EmptyState} from './EmptyState';

export function NoSearchResults({
  advice = 'Try fewer words, or a word from the message itself.',
}: {
  advice?: string;
}): ReactElement {
  return <EmptyState icon={SearchX} tone="neutral" title="No matches" message={advice} />;
}
