import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import type {ReactElement} from 'react';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';

interface Props {
  categoryCount: number;
  onAddCategory: () => void;
}

/** The leader's controls in the Library's header. */
export function LibraryActions({categoryCount, onAddCategory}: Props): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();

  const newItemAction: MenuAction = {
    label: 'New item',
    description: 'A script, video, photo, guide, PDF or link',
    icon: FilePlus,
    tone: 'info',
    onPress: () => navigation.navigate('ItemEditor', {}),
  };
  const addFilesAction: MenuAction = {
    label: 'Add files',
    description: 'Many videos, photos and PDFs at once',
    icon: Upload,
    tone: 'warning',
    onPress: () => navigation.navigate('AddFiles', {}),
  };
  const menuActions: MenuAction[] = [
    ...(categoryCount > 0 ? [newItemAction, addFilesAction] : []),
    {
      label: 'New category',
      description: 'Group items by what people need',
      icon: FolderPlus,
      tone: 'accent',
      onPress: onAddCategory,
    },
    {
      label: 'Import or export',
      description: 'From or to a spreadsheet',
      icon: FileSpreadsheet,
      tone: 'success',
      onPress: () => navigation.navigate('Import'),
    },
  ];

  return (
    <>
      {categoryCount > 1 && (
        <IconButton
          icon={ArrowUpDown}
          label="Reorder categories"
          color="onBrand"
          onPress={() => navigation.navigate('Reorder', {})}
        />
      )}
      <IconButton
        icon={Plus}
        label="Add to library"
        color="onBrand"
        onPress={() => dialogs.showMenu('Add to your library', menuActions)}
      />
    </>
  );
}
