import {useIsFocused} from '@react-navigation/native';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useDialogs} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import {showErrorToast} from '../../components/toast';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppSelector} from '../../hooks/useStore';
import type {Category} from '../../services/generated/api';
import {useDeleteItemsMutation, useMoveItemsMutation} from '../../services/library/library.api';
import {selectCategories} from '../../services/library/library.slice';
import {metrics, useColors} from '../../theme';
import {formatCount} from '../../utils/text';
import {categoryAppearances} from '../Library/categoryAppearances';
import type {ItemSelection} from './useItemSelection';

function AndroidBackHandler({onBack}: {onBack: () => void}): null {
  useAndroidBack(onBack);
  return null;
}

/** The header's controls while items are being selected. */
export function SelectionActions({
  categoryId,
  selection: {selectedIds: itemIds, endSelection},
}: {
  categoryId: string;
  selection: ItemSelection;
}): ReactElement {
  const colors = useColors();
  const dialogs = useDialogs();
  const isFocused = useIsFocused();
  const otherCategories = useAppSelector(selectCategories).filter(({id}) => id !== categoryId);
  const [runAction, isRunning] = useConfirmedAction();
  const [moveItems] = useMoveItemsMutation();
  const [deleteItems] = useDeleteItemsMutation();
  const countText = formatCount(itemIds.length, 'item');

  const confirmMove = (target: Category): Promise<void> =>
    runAction({
      title: `Move ${countText} to “${target.name}”?`,
      message: 'They go to the end of that category. Links already sent keep working.',
      confirmLabel: `Move ${countText}`,
      destructive: false,
      successMessage: `Moved ${countText} to “${target.name}”`,
      perform: () =>
        moveItems({id: target.id, itemSelection: {itemIds}}).unwrap().then(endSelection),
    });

  function chooseTarget(): void {
    if (otherCategories.length === 0) {
      showErrorToast('Add another category first, so that items can move there.');
      return;
    }
    const actions = otherCategories.map(target => ({
      ...categoryAppearances[target.icon],
      label: target.name,
      onPress: () => confirmMove(target),
    }));
    dialogs.showMenu(`Move ${countText} to…`, actions);
  }

  const confirmDeletion = (): Promise<void> =>
    runAction({
      title: `Delete ${countText}?`,
      message: "Links already sent will show “Item removed”. This can't be undone.",
      confirmLabel: `Delete ${countText}`,
      successMessage: `Deleted ${countText}`,
      perform: () => deleteItems({itemIds}).unwrap().then(endSelection),
    });

  if (isRunning) {
    return (
      <ActivityIndicator aria-label="Saving" color={colors.onBrand} style={styles.indicator} />
    );
  }
  return (
    <>
      {isFocused && <AndroidBackHandler onBack={endSelection} />}
      <IconButton
        icon={FolderInput}
        label="Move selected items"
        color="onBrand"
        disabled={itemIds.length === 0}
        onPress={chooseTarget}
      />
      <IconButton
        icon={Trash}
        label="Delete selected items"
        color="onBrand"
        disabled={itemIds.length === 0}
        onPress={confirmDeletion}
      />
    </>
  );
}

const styles = StyleSheet.create({indicator: {width: metrics.touchTarget}});
