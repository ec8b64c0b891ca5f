import {useState} from 'react';
import {usePlatform} from '../../hooks/useEnvironment';
import type {LocalFile} from '../../platform/files';
import type {ImportPreview} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {getErrorMessage} from '../../services/problem';
import {
  usePreviewContentMutation,
  type ImportContent,
  type ImportOptions,
} from '../../services/spreadsheets/imports.api';
import {formatFileSize} from '../../utils/fileSize';

export type ImportSource = 'file' | 'paste';

export interface ImportDraft {
  name: string;
  content: ImportContent;
  /** Those that `preview` was made with. */
  options: ImportOptions;
  preview: ImportPreview;
}

export type DraftState =
  | {status: 'empty'}
  | {status: 'loading'; source: ImportSource}
  | {status: 'failed'; source: ImportSource; message: string}
  | {status: 'ready'; draft: ImportDraft};

interface DraftControls {
  state: DraftState;
  chooseFile(): Promise<void>;
  previewText(text: string): Promise<void>;
  /** Previews `draft` again. Rejects, and keeps the draft, if that fails. */
  applyOptions(draft: ImportDraft, options: ImportOptions): Promise<void>;
  clearDraft(): void;
}

/** Reads a picked file or pasted cells, and holds the server's preview of them. */
export function useImportDraft(): DraftControls {
  const {filePicker, fileSystem} = usePlatform();
  const [previewContent] = usePreviewContentMutation();
  const [state, setState] = useState<DraftState>({status: 'empty'});

  async function loadDraft(
    source: ImportSource,
    name: string,
    content: ImportContent,
  ): Promise<void> {
    setState({status: 'loading', source});
    try {
      const preview = await previewContent({content, options: {}}).unwrap();
      setState({status: 'ready', draft: {name, content, options: {}, preview}});
    } catch (error) {
      setState({status: 'failed', source, message: getErrorMessage(error)});
    }
  }

  /** Resolves to null if the file is too large. Deletes the picker's copy either way. */
  async function readFile({uri, size}: LocalFile): Promise<ArrayBuffer | null> {
    try {
      return size > limits.importBytes ? null : await fileSystem.readBytes(uri);
    } finally {
      await fileSystem.deleteFile(uri);
    }
  }

  async function chooseFile(): Promise<void> {
    const showError = (message: string): void =>
      setState({status: 'failed', source: 'file', message});
    setState({status: 'loading', source: 'file'});
    try {
      const file = await filePicker.pickFile('spreadsheet');
      if (!file) {
        setState({status: 'empty'});
        return;
      }
      const content = await readFile(file);
      if (content) {
        await loadDraft('file', file.name, content);
      } else {
        showError(
          `That file is over ${formatFileSize(limits.importBytes)}. Remove its pictures, or split it into smaller files.`,
        );
      }
    } catch {
      showError("We couldn't open that file. Save a copy on this phone and try again.");
    }
  }

  return {
    state,
    chooseFile,
    previewText: text => loadDraft('paste', 'Pasted text', text),
    async applyOptions(draft, options) {
      const preview = await previewContent({content: draft.content, options}).unwrap();
      // The leader may have gone back meanwhile.
      setState(current =>
        current.status === 'ready' && current.draft === draft
          ? {status: 'ready', draft: {...draft, options, preview}}
          : current,
      );
    },
    clearDraft: () => setState({status: 'empty'}),
  };
}
