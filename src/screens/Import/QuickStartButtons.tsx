import {useNavigation} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {showErrorToast, showSuccessToast} from '../../components/toast';
import {useAppDispatch} from '../../hooks/useStore';
import {refreshLibrary} from '../../services/library/librarySync';
import {getErrorMessage} from '../../services/problem';
import {useAddStarterLibraryMutation} from '../../services/spreadsheets/imports.api';

/** The two ways to fill an empty library without typing. */
export function QuickStartButtons(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [addStarterLibrary] = useAddStarterLibraryMutation();
  const [isAdding, setIsAdding] = useState(false);

  async function addStarterScripts(): Promise<void> {
    setIsAdding(true);
    try {
      await addStarterLibrary().unwrap();
      await dispatch(refreshLibrary());
      showSuccessToast('Starter scripts added. Edit them to sound like you.');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setIsAdding(false);
    }
  }

  return (
    <>
      <Button
        label="Use starter scripts"
        icon={Sparkles}
        busy={isAdding}
        onPress={addStarterScripts}
      />
      <Button
        label="Import a sheet"
        variant="tinted"
        icon={FileSpreadsheet}
        disabled={isAdding}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}
