import {useState} from 'react';
import {showErrorToast} from '../../components/toast';
import {usePlatform} from '../../hooks/useEnvironment';
import {useAppDispatch} from '../../hooks/useStore';
import {getErrorMessage} from '../../services/problem';
import type {CsvRequest} from '../../services/spreadsheets/exports.api';

interface CsvExport {
  isExporting: boolean;
  /** Fetches the file and opens the share sheet. A failure appears as a toast. */
  exportFile(request: CsvRequest): Promise<void>;
}

export function useCsvExport(): CsvExport {
  const dispatch = useAppDispatch();
  const {fileSharing} = usePlatform();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(request: CsvRequest): Promise<void> {
    setIsExporting(true);
    try {
      const {fileName, content} = await dispatch(request);
      await fileSharing.shareCsvFile(fileName, content);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setIsExporting(false);
    }
  }

  return {isExporting, exportFile};
}
