import {useField} from 'formik';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {usePlatform} from '../../hooks/useEnvironment';
import type {FileKind, LocalFile} from '../../platform/files';
import type {RootState} from '../../services/state';
import {selectUploadJobs} from '../../services/uploads/uploads.slice';
import {formatFileSize} from '../../utils/fileSize';

type ItemFileKind = Exclude<FileKind, 'spreadsheet'>;

interface FileChoice {
  file: LocalFile | null;
  error: string | undefined;
  isChoosing: boolean;
  chooseFile: (kind: ItemFileKind) => Promise<void>;
}

function getSizeError({size}: LocalFile, maxBytes: number): string | undefined {
  if (size === 0) {
    return 'That file is empty.';
  }
  return size > maxBytes
    ? `That file is ${formatFileSize(size)}. Choose one of up to ${formatFileSize(maxBytes)}.`
    : undefined;
}

/** Binds the file picker to a field of the item form. */
export function useFileChoice(fieldName: 'file' | 'thumbnail', maxBytes: number): FileChoice {
  const {filePicker, fileSystem} = usePlatform();
  const store = useStore<RootState>();
  const [{value: file}, , {setValue}] = useField<LocalFile | null>(fieldName);
  const [error, setError] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const [pickedUris] = useState(() => new Set<string>());

  // A copy belongs to its upload job once the item is saved. Every other copy is deleted on exit.
  useEffect(
    () => () => {
      selectUploadJobs(store.getState()).forEach(job => pickedUris.delete(job.file.uri));
      pickedUris.forEach(uri => fileSystem.deleteFile(uri));
    },
    [fileSystem, pickedUris, store],
  );

  async function chooseFile(kind: ItemFileKind): Promise<void> {
    setIsChoosing(true);
    try {
      const pickedFile = await filePicker.pickFile(kind);
      if (pickedFile) {
        pickedUris.add(pickedFile.uri);
        const sizeError = getSizeError(pickedFile, maxBytes);
        setError(sizeError);
        await setValue(sizeError ? file : pickedFile);
      }
    } catch {
      setError("We couldn't open that file. Check that your phone has free space, and try again.");
    } finally {
      setIsChoosing(false);
    }
  }

  return {file, error, isChoosing, chooseFile};
}
