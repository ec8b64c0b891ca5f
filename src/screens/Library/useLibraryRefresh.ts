import {useStore} from 'react-redux';
import {showErrorToast} from '../../components/toast';
import {useAppDispatch} from '../../hooks/useStore';
import {selectLibraryError, selectLibraryEtag} from '../../services/library/library.slice';
import {refreshLibrary} from '../../services/library/librarySync';
import type {RootState} from '../../services/state';
import {suggestionsApi} from '../../services/suggestions/suggestions.api';

/** The handler for pull to refresh. A failure is a toast, because the saved library stays visible. */
export function useLibraryRefresh(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  return async () => {
    dispatch(suggestionsApi.util.invalidateTags(['Shares']));
    await dispatch(refreshLibrary());
    const errorMessage = selectLibraryError(store.getState());
    if (errorMessage && selectLibraryEtag(store.getState())) {
      showErrorToast(errorMessage);
    }
  };
}
