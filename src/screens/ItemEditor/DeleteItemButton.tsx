import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useDeleteItemMutation} from '../../services/library/library.api';
import {hasProblemCode} from '../../services/problem';

interface Props {
  itemId: string;
  onDeleted: () => void;
}

export function DeleteItemButton({itemId, onDeleted}: Props): ReactElement {
  const [runAction] = useConfirmedAction();
  const [deleteItem, {isLoading}] = useDeleteItemMutation();

  async function confirmDeletion(): Promise<void> {
    await runAction({
      title: 'Delete this item?',
      message: 'Your team loses it, and links already sent will say “Item removed”.',
      confirmLabel: 'Delete item',
      async perform() {
        const {error} = await deleteItem(itemId);
        if (error && !hasProblemCode(error, 'item_not_found')) {
          throw error;
        }
        onDeleted();
      },
    });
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
