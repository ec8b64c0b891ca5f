import {useNavigation} from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import {useState, type ReactElement} from 'react';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import type {Category} from '../../services/generated/api';
import {CategoryFormSheet} from '../Library/CategoryFormSheet';
import {useCategoryDeletion} from './useCategoryDeletion';

interface Props {
  category: Category;
  itemCount: number;
  onAddItem: () => void;
  onSelectItems: () => void;
}

/** The leader's controls in a category's header. */
export function CategoryActions({
  category,
  itemCount,
  onAddItem,
  onSelectItems,
}: Props): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const startDeletion = useCategoryDeletion(category, itemCount);
  const [isEditing, setIsEditing] = useState(false);

  const reorderAction: MenuAction = {
    label: 'Reorder items',
    icon: ArrowUpDown,
    tone: 'accent',
    onPress: () => navigation.navigate('Reorder', {categoryId: category.id}),
  };
  const selectAction: MenuAction = {
    label: 'Select items',
    description: 'Move or delete several at once',
    icon: CircleCheck,
    tone: 'success',
    onPress: onSelectItems,
  };
  const menuActions: MenuAction[] = [
    {
      label: 'Add files',
      icon: Upload,
      tone: 'warning',
      onPress: () => navigation.navigate('AddFiles', {categoryId: category.id}),
    },
    ...(itemCount > 0 ? [selectAction] : []),
    {label: 'Change name or icon', icon: Pencil, tone: 'info', onPress: () => setIsEditing(true)},
    ...(itemCount > 1 ? [reorderAction] : []),
    {label: 'Delete', icon: Trash, tone: 'danger', destructive: true, onPress: startDeletion},
  ];

  return (
    <>
      <IconButton icon={Plus} label="New item" color="onBrand" onPress={onAddItem} />
      <IconButton
        icon={Ellipsis}
        label="Category options"
        color="onBrand"
        onPress={() => dialogs.showMenu(category.name, menuActions)}
      />
      <CategoryFormSheet
        category={category}
        visible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
