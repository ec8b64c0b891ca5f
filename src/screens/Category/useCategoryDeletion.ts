import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '../../components/DialogProvider';
import {showErrorToast} from '../../components/toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppSelector} from '../../hooks/useStore';
import type {Category} from '../../services/generated/api';
import {useDeleteCategoryMutation} from '../../services/library/library.api';
import {selectCategories} from '../../services/library/library.slice';
import {formatCount} from '../../utils/text';
import {categoryAppearances} from '../Library/categoryAppearances';

/** Returns the function that asks where to move the category's items, confirms, and deletes it. */
export function useCategoryDeletion(category: Category, itemCount: number): () => void {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [runAction] = useConfirmedAction();
  const otherCategories = useAppSelector(selectCategories).filter(({id}) => id !== category.id);
  const [deleteCategory] = useDeleteCategoryMutation();
  const itemCountText = formatCount(itemCount, 'item');

  async function confirmDeletion(target?: Category): Promise<void> {
    await runAction({
      title: `Delete “${category.name}”?`,
      message: target
        ? `Its ${itemCountText} will move to “${target.name}”. Links already sent keep working.`
        : 'It has no items, so nothing else is lost.',
      confirmLabel: 'Delete category',
      async perform() {
        await deleteCategory({id: category.id, moveItemsTo: target?.id}).unwrap();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
    });
  }

  return () => {
    if (itemCount === 0) {
      confirmDeletion();
    } else if (otherCategories.length === 0) {
      showErrorToast(`Add another category first, so its ${itemCountText} can move there.`);
    } else {
      const actions = otherCategories.map(target => ({
        ...categoryAppearances[target.icon],
        label: target.name,
        onPress: () => confirmDeletion(target),
      }));
      dialogs.showMenu(`Where should its ${itemCountText} go?`, actions);
    }
  };
}
