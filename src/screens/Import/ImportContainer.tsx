import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {StackScreen} from '../../components/connected/AppScreen';
import {ScrollBody} from '../../components/ScreenBody';
import {showSuccessToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectCategories} from '../../services/library/library.slice';
import {refreshLibrary} from '../../services/library/librarySync';
import {getErrorMessage} from '../../services/problem';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import {useImportContentMutation} from '../../services/spreadsheets/imports.api';
import {formatCount} from '../../utils/text';
import {ExportLibraryCard} from '../Export/ExportLibraryCard';
import type {ScreenProps} from '../routes';
import {MappingStep} from './MappingStep';
import {PreviewList} from './PreviewList';
import {StarterScriptsCard} from './QuickStartButtons';
import {SourceCards} from './SourceCards';
import {useImportDraft, type ImportDraft} from './useImportDraft';

export function ImportContainer({navigation}: ScreenProps<'Import'>): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const hasContent = useAppSelector(selectCategories).length > 0;
  const [pastedText, setPastedText] = useState('');
  const {state, chooseFile, previewText, applyOptions, clearDraft} = useImportDraft();
  const [importContent, importRequest] = useImportContentMutation();
  const isPreviewOpen = state.status === 'ready';
  // Applying a mapping replaces the draft, which ends the step.
  const [remappedDraft, setRemappedDraft] = useState<ImportDraft>();
  const isRemapping = isPreviewOpen && state.draft === remappedDraft;
  const isImported = useRef(false);
  const allowRemoval = useDiscardGuard(!isPreviewOpen && pastedText.trim() !== '');

  // The preview is a step of this route, so the back button and the back gestures close only it.
  usePreventRemove(isPreviewOpen, ({data}) => {
    if (isImported.current) {
      navigation.dispatch(data.action);
    } else if (isRemapping) {
      setRemappedDraft(undefined);
    } else {
      closePreview();
    }
  });

  async function confirmImport({content, options}: ImportDraft): Promise<void> {
    const {data: result} = await importContent({content, options});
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
      isImported.current = true;
      allowRemoval();
      navigation.goBack();
    }
  }

  function closePreview(): void {
    importRequest.reset();
    clearDraft();
  }

  function changePastedText(text: string): void {
    setPastedText(text);
    if (state.status === 'failed') {
      clearDraft();
    }
  }

  if (isPreviewOpen && (isRemapping || state.draft.preview.mapping.needsConfirmation)) {
    return (
      <StackScreen title="Columns">
        <MappingStep
          key={state.draft.preview.mapping.layout}
          draft={state.draft}
          isOnline={isOnline}
          onApply={options => applyOptions(state.draft, options)}
        />
      </StackScreen>
    );
  }

  if (isPreviewOpen) {
    return (
      <StackScreen title="Preview">
        <PreviewList
          draft={state.draft}
          isOnline={isOnline}
          isImporting={importRequest.isLoading}
          errorMessage={importRequest.error ? getErrorMessage(importRequest.error) : undefined}
          onConfirm={() => confirmImport(state.draft)}
          onRemap={() => setRemappedDraft(state.draft)}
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
          onChangePastedText={changePastedText}
          onChooseFile={chooseFile}
          onPreviewText={() => previewText(pastedText)}
        />
        {hasContent && <StarterScriptsCard />}
        {hasContent && <ExportLibraryCard isOnline={isOnline} />}
      </ScrollBody>
    </StackScreen>
  );
}
