import {useNavigation} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {showErrorToast, showSuccessToast} from '../../components/toast';
import {useAppDispatch} from '../../hooks/useStore';
import {refreshLibrary} from '../../services/library/librarySync';
import {getErrorMessage} from '../../services/problem';
import {useAddStarterLibraryMutation} from '../../services/spreadsheets/imports.api';

type StarterLanguage = 'en' | 'es';

/** Returns a function that gives the props of the button for one language's starter scripts. */
function useStarterButtons(): (language: StarterLanguage) => {
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
} {
  const dispatch = useAppDispatch();
  const [addStarterLibrary] = useAddStarterLibraryMutation();
  const [pendingLanguage, setPendingLanguage] = useState<StarterLanguage>();

  async function addStarterScripts(language: StarterLanguage): Promise<void> {
    setPendingLanguage(language);
    try {
      await addStarterLibrary(language).unwrap();
      await dispatch(refreshLibrary());
      showSuccessToast('The starter scripts are in your library. Edit them to sound like you.');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setPendingLanguage(undefined);
    }
  }

  return language => ({
    busy: pendingLanguage === language,
    disabled: pendingLanguage !== undefined && pendingLanguage !== language,
    onPress: () => addStarterScripts(language),
  });
}

/** The ways to fill an empty library without typing. */
export function QuickStartButtons(): ReactElement {
  const navigation = useNavigation();
  const getButtonProps = useStarterButtons();
  return (
    <>
      <Button label="Use starter scripts" icon={Sparkles} {...getButtonProps('en')} />
      <Button
        label="Use them in Spanish"
        variant="tinted"
        icon={Languages}
        {...getButtonProps('es')}
      />
      <Button
        label="Import a sheet"
        variant="tinted"
        icon={FileSpreadsheet}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}

/** For a library that has content already. */
export function StarterScriptsCard(): ReactElement {
  const getButtonProps = useStarterButtons();
  return (
    <Card title="Starter scripts">
      <Text color="textMuted">Ready-made answers, from a first hello to a thank-you.</Text>
      <Button label="Add them in English" variant="tinted" {...getButtonProps('en')} />
      <Button label="Add them in Spanish" variant="tinted" {...getButtonProps('es')} />
    </Card>
  );
}
