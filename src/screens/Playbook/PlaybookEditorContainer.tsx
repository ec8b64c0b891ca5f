import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {reorderItems} from 'react-native-reorderable-list';
import {Button} from '../../components/Button';
import {Card, DividedRows} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {ScrollBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {ListSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {showSuccessToast} from '../../components/toast';
import {reportFailure} from '../../hooks/reportFailure';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppSelector} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {selectItemsById} from '../../services/library/library.slice';
import {useSetPlaybookItemsMutation} from '../../services/playbook/playbook.api';
import {ItemChooserSheet} from '../Library/ItemChooser';
import type {ScreenProps} from '../routes';
import {PlaybookItemRow} from './PlaybookItemRow';
import {usePlaybook} from './usePlaybook';

export function PlaybookEditorContainer({navigation}: ScreenProps<'PlaybookEditor'>): ReactElement {
  const {playbook, error, refetch} = usePlaybook();
  const itemsById = useAppSelector(selectItemsById);
  const [saveItems, {isLoading: isSaving}] = useSetPlaybookItemsMutation();
  const [editedIds, setEditedIds] = useState<string[]>();
  const [isChoosing, setIsChoosing] = useState(false);
  const savedIds = playbook?.steps.flatMap(step => step.itemId ?? []) ?? [];
  // Another leader may delete an item while this list is being edited.
  const items = (editedIds ?? savedIds).flatMap(itemId => itemsById[itemId] ?? []);
  const itemIds = items.map(item => item.id);
  const hasChanges = editedIds !== undefined && String(editedIds) !== String(savedIds);
  const isFull = items.length >= limits.playbookItems;
  const allowRemoval = useDiscardGuard(hasChanges);

  async function savePlaybook(): Promise<void> {
    if (await reportFailure(saveItems({itemIds}))) {
      showSuccessToast('Start here is saved.');
      // The leader may have left this screen while the request was in flight.
      if (navigation.isFocused()) {
        allowRemoval();
        navigation.goBack();
      }
    }
  }

  if (!playbook) {
    return (
      <StackScreen title="Start here">
        <ScrollBody>
          {error ? <LoadFailure error={error} onRetry={refetch} /> : <ListSkeleton />}
        </ScrollBody>
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Start here">
      <ScrollBody>
        <Card
          title="What new members open first"
          accessory={
            <Text variant="caption" color="textMuted">
              {`${items.length} of ${limits.playbookItems}`}
            </Text>
          }>
          <Text color="textMuted">
            Their Home lists these in order, and then has them add their links, set up the keyboard
            and send a first share.
          </Text>
          {items.length > 0 && (
            <DividedRows>
              {items.map((item, index) => (
                <PlaybookItemRow
                  key={item.id}
                  item={item}
                  index={index}
                  isLast={index === items.length - 1}
                  onMove={newIndex => setEditedIds(reorderItems(itemIds, index, newIndex))}
                  onRemove={() => setEditedIds(itemIds.filter(id => id !== item.id))}
                />
              ))}
            </DividedRows>
          )}
          <Button
            label="Add an item"
            variant="tinted"
            icon={Plus}
            disabled={isFull}
            onPress={() => setIsChoosing(true)}
          />
          <Text variant="caption" color="textMuted" centered>
            To keep an item from prospects, open it in the Library and turn on Team only.
          </Text>
        </Card>
      </ScrollBody>
      <ScreenFooter>
        <Button label="Save" disabled={!hasChanges} busy={isSaving} onPress={savePlaybook} />
      </ScreenFooter>
      <ItemChooserSheet
        visible={isChoosing}
        title="Add to Start here"
        excludedItemIds={itemIds}
        onChoose={itemId => setEditedIds([...itemIds, itemId])}
        onClose={() => setIsChoosing(false)}
      />
    </StackScreen>
  );
}
