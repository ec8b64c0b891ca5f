import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useState, type ReactElement} from 'react';
import {IconButton} from '../../components/IconButton';
import {ScrollBody} from '../../components/ScreenBody';
import {showSuccessToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useImportContentMutation} from '../../services/imports.api';
import {refreshLibrary} from '../../services/librarySync';
import {getErrorMessage} from '../../services/problem';
import {selectIsOnline} from '../../services/slices/connectivity.slice';
import {selectCategories} from '../../services/slices/library.slice';
import {formatCount} from '../../utils/text';
import {StackScreen} from '../common/AppScreen';
import type {ScreenProps} from '../routes';
import {ExportLibraryCard} from './ExportLibraryCard';
import {PreviewList} from './PreviewList';
import {SourceCards} from './SourceCards';
import {useImportDraft, type ImportDraft} from './useImportDraft';

export function ImportContainer({navigation}: ScreenProps<'Import'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasContent = useAppSelector(selectCategories).length > 0;
  const [pastedText, setPastedText] = useState('');
  const {state, chooseFile, previewText, clearDraft} = useImportDraft();
  const [importContent, importRequest] = useImportContentMutation();
  const allowRemoval = useDiscardGuard(pastedText.trim() !== '');

  async function confirmImport({content}: ImportDraft): Promise<void> {
    const {data: result} = await importContent(content);
    if (!result) {
      return;
    }
    dispatch(refreshLibrary());
    const itemCount = result.addedItemCount + result.extendedItemCount;
    // The count is 0 after a retry of an import whose response was lost.
    showSuccessToast(
      itemCount > 0 ? `Imported ${formatCount(itemCount, 'item')}.` : 'Your library is up to date.',
    );
    if (navigation.isFocused()) {
      allowRemoval();
      navigation.goBack();
    }
  }

  function closePreview(): void {
    importRequest.reset();
    clearDraft();
  }

  if (state.status === 'ready') {
    return (
      <StackScreen
        title="Preview"
        leading={
          <IconButton icon={ChevronLeft} label="Back" color="onBrand" onPress={closePreview} />
        }>
        <PreviewList
          draft={state.draft}
          isOnline={isOnline}
          isImporting={importRequest.isLoading}
          errorMessage={importRequest.error ? getErrorMessage(importRequest.error) : undefined}
          onConfirm={() => confirmImport(state.draft)}
          onBack={closePreview}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={hasContent ? 'Import and export' : 'Import'}>
      <ScrollBody>
        <SourceCards
          state={state}
          isOnline={isOnline}
          pastedText={pastedText}
          onChangePastedText={setPastedText}
          onChooseFile={chooseFile}
          onPreviewText={() => previewText(pastedText)}
        />
        {hasContent && <ExportLibraryCard isOnline={isOnline} />}
      </ScrollBody>
    </StackScreen>
  );
}
