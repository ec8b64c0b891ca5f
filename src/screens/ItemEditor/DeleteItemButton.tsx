import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/DialogProvider';
import {showErrorToast} from '../../components/toast';
import {useDeleteItemMutation} from '../../services/library/library.api';
import {getErrorMessage, hasProblemCode} from '../../services/problem';

interface Props {
  itemId: string;
  onDeleted: () => void;
}

export function DeleteItemButton({itemId, onDeleted}: Props): ReactElement {
  const dialogs = useDialogs();
  const [deleteItem, {isLoading}] = useDeleteItemMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this item?',
      message: 'Your team loses it, and links already sent will say “Item removed”.',
      confirmLabel: 'Delete item',
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await deleteItem(itemId);
    if (error && !hasProblemCode(error, 'item_not_found')) {
      showErrorToast(getErrorMessage(error));
    } else {
      onDeleted();
    }
  }

  return (
    <Button
      label="Delete this item"
      icon={Trash}
      variant="surface"
      tone="danger"
      busy={isLoading}
      onPress={confirmDeletion}
    />
  );
}
