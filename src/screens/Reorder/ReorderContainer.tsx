import Hand from 'lucide-react-native/icons/hand';
import {useCallback, useState, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import ReorderableList, {reorderItems} from 'react-native-reorderable-list';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ScreenFooter} from '../../components/ScreenFooter';
import {showErrorToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppSelector} from '../../hooks/useStore';
import {useReorderCategoriesMutation, useReorderItemsMutation} from '../../services/library.api';
import {getErrorMessage} from '../../services/problem';
import {selectCategories, selectItemsByCategory} from '../../services/slices/library.slice';
import {metrics} from '../../theme';
import {categoryAppearances, itemTypeAppearances} from '../common/appearances';
import {StackScreen} from '../common/AppScreen';
import type {ScreenProps} from '../routes';
import {LONG_PRESS_DELAY_MS, ReorderRow, type ReorderEntry} from './ReorderRow';

/** The entries as they were when the screen opened. The server merges in later additions. */
function useInitialEntries(categoryId: string | undefined): ReorderEntry[] {
  const categories = useAppSelector(selectCategories);
  const itemsByCategory = useAppSelector(selectItemsByCategory);
  const [entries] = useState(() =>
    categoryId
      ? (itemsByCategory.get(categoryId) ?? []).map(({id, title, type}) => ({
          ...itemTypeAppearances[type],
          id,
          title,
        }))
      : categories.map(({id, name, icon}) => ({...categoryAppearances[icon], id, title: name})),
  );
  return entries;
}

/** Reorders the items of `categoryId`, or without it the categories. */
export function ReorderContainer({navigation, route}: ScreenProps<'Reorder'>): ReactElement {
  const {categoryId} = route.params;
  const initialEntries = useInitialEntries(categoryId);
  const [entries, setEntries] = useState(initialEntries);
  const [saveCategoryOrder, categoryRequest] = useReorderCategoriesMutation();
  const [saveItemOrder, itemRequest] = useReorderItemsMutation();
  const hasChanges = entries.some((entry, index) => entry !== initialEntries[index]);
  const allowRemoval = useDiscardGuard(hasChanges);

  const moveEntry = useCallback(({from, to}: {from: number; to: number}) => {
    setEntries(currentEntries => reorderItems(currentEntries, from, to));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${to + 1}`);
  }, []);

  async function saveOrder(): Promise<void> {
    const sortOrder = {ids: entries.map(({id}) => id)};
    const {error} = await (categoryId
      ? saveItemOrder({id: categoryId, sortOrder})
      : saveCategoryOrder(sortOrder));
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else if (navigation.isFocused()) {
      allowRemoval();
      navigation.goBack();
    }
  }

  return (
    <StackScreen title={categoryId ? 'Reorder items' : 'Reorder categories'}>
      <View style={styles.hint}>
        <Banner tone="info" icon={Hand} pinned message="Hold and drag, or use the arrows." />
      </View>
      <ReorderableList
        data={entries}
        keyExtractor={entry => entry.id}
        // An immediate pan would take over scrolling and the swipe that goes back.
        panActivateAfterLongPress={LONG_PRESS_DELAY_MS + 20}
        windowSize={7}
        contentContainerStyle={styles.list}
        onReorder={moveEntry}
        renderItem={({item, index}) => (
          <ReorderRow
            entry={item}
            index={index}
            isLast={index === entries.length - 1}
            onMove={moveEntry}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label="Save order"
          disabled={!hasChanges}
          busy={categoryRequest.isLoading || itemRequest.isLoading}
          onPress={saveOrder}
        />
      </ScreenFooter>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  hint: {padding: metrics.gutter},
  list: {paddingHorizontal: metrics.gutter},
});
