import {useField} from 'formik';
import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';
import {usePlatform} from '../../hooks/useEnvironment';
import type {FileKind, LocalFile} from '../../platform/files';
import type {RootState} from '../../services/state';
import {selectUploadJobs} from '../../services/uploads/uploads.slice';
import {getFileSizeError} from '../../utils/fileSize';

type ItemFileKind = Exclude<FileKind, 'spreadsheet'>;

interface FileChoice {
  file: LocalFile | null;
  error: string | undefined;
  isChoosing: boolean;
  chooseFile: (kind: ItemFileKind) => Promise<void>;
}

export const OPEN_FILE_ERROR =
  "We couldn't open that file. Check that your phone has free space, and try again.";

/**
 * The URIs of the copies that the form has picked. A copy belongs to its upload job once the item is
 * saved. Every other copy is deleted on exit.
 */
export function usePickedUris(): Set<string> {
  const {fileSystem} = usePlatform();
  const store = useStore<RootState>();
  const [pickedUris] = useState(() => new Set<string>());
  useEffect(
    () => () => {
      selectUploadJobs(store.getState()).forEach(job => pickedUris.delete(job.file.uri));
      pickedUris.forEach(uri => fileSystem.deleteFile(uri));
    },
    [fileSystem, pickedUris, store],
  );
  return pickedUris;
}

/** Binds the file picker to a field of the item form. */
export function useFileChoice(fieldName: 'file' | 'thumbnail', maxBytes: number): FileChoice {
  const {filePicker} = usePlatform();
  const pickedUris = usePickedUris();
  const [{value: file}, , {setValue}] = useField<LocalFile | null>(fieldName);
  const [error, setError] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);

  async function chooseFile(kind: ItemFileKind): Promise<void> {
    setIsChoosing(true);
    try {
      const pickedFile = await filePicker.pickFile(kind);
      if (pickedFile) {
        pickedUris.add(pickedFile.uri);
        const sizeError = getFileSizeError(pickedFile.size, maxBytes);
        setError(sizeError);
        await setValue(sizeError ? file : pickedFile);
      }
    } catch {
      setError(OPEN_FILE_ERROR);
    } finally {
      setIsChoosing(false);
    }
  }

  return {file, error, isChoosing, chooseFile};
}
