import LibraryBig from 'lucide-react-native/icons/library-big';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {usePermission} from '../../hooks/usePermission.ts';
import {useAppSelector} from '../../hooks/useStore';
import {selectLibraryError, selectLibraryEtag} from '../../services/library/library.slice';
import {QuickStartButtons} from '../Import/QuickStartButtons';
import {LibrarySkeleton} from './LibrarySkeleton';

interface Props {
  onRetry: () => void;
  onAddCategory: () => void;
}

/** The loading, error and empty states of a library without categories. */
export function LibraryPlaceholder({onRetry, onAddCategory}: Props): ReactElement {
  const canEditLibrary = usePermission('editLibrary');
  const isLoaded = useAppSelector(selectLibraryEtag) !== null;
  const errorMessage = useAppSelector(selectLibraryError);

  if (!isLoaded) {
    return errorMessage ? (
      <ErrorState message={errorMessage} onRetry={onRetry} />
    ) : (
      <LibrarySkeleton />
    );
  }
  return canEditLibrary ? (
    <EmptyState
      icon={LibraryBig}
      title="Build your library"
      message="Start with ready-made scripts that you can edit, or bring your own.">
      <QuickStartButtons />
      <Button label="Add a category" variant="plain" onPress={onAddCategory} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={LibraryBig}
      title="Nothing here yet"
      message="What your leader adds appears here right away."
    />
  );
}
