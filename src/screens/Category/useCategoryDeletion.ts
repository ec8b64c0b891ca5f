import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppSelector} from '../../hooks/useStore';
import type {Category} from '../../services/generated/api';
import {useDeleteCategoryMutation} from '../../services/library/library.api';
import {selectCategories} from '../../services/library/library.slice';
import {formatCount} from '../../utils/text';
import {categoryAppearances} from '../Library/categoryAppearances';

/** Returns the function that asks what to do with the category's items, confirms, and deletes it. */
export function useCategoryDeletion(category: Category, itemCount: number): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [runAction] = useConfirmedAction();
  const otherCategories = useAppSelector(selectCategories).filter(({id}) => id !== category.id);
  const [deleteCategory] = useDeleteCategoryMutation();
  const itemCountText = formatCount(itemCount, 'item');

  function describeOutcome(target?: Category): string {
    if (target) {
      return `Its ${itemCountText} will move to “${target.name}”. Links already sent keep working.`;
    }
    return itemCount === 0
      ? 'It has no items, so nothing else is lost.'
      : `Its ${itemCountText} will be deleted too, and links already sent will show “Item removed”. This can't be undone.`;
  }

  async function confirmDeletion(target?: Category): Promise<void> {
    // The server refuses if a category that looked empty has items by now.
    const deletesItems = !target && itemCount > 0;
    await runAction({
      title: `Delete “${category.name}”?`,
      message: describeOutcome(target),
      confirmLabel: deletesItems ? `Delete category and ${itemCountText}` : 'Delete category',
      async perform() {
        const items = deletesItems ? 'delete' : undefined;
        await deleteCategory({id: category.id, moveItemsTo: target?.id, items}).unwrap();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
    });
  }

  return () => {
    if (itemCount === 0 || otherCategories.length === 0) {
      confirmDeletion();
      return;
    }
    const deleteAction: MenuAction = {
      label: itemCount === 1 ? 'Delete it too' : 'Delete them too',
      icon: Trash,
      tone: 'danger',
      destructive: true,
      onPress: () => confirmDeletion(),
    };
    const moveActions = otherCategories.map(target => ({
      ...categoryAppearances[target.icon],
      label: target.name,
      onPress: () => confirmDeletion(target),
    }));
    dialogs.showMenu(`Where should its ${itemCountText} go?`, [...moveActions, deleteAction]);
  };
}
