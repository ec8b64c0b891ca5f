import Hand from 'lucide-react-native/icons/hand';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';
import ReorderableList, {reorderItems} from 'react-native-reorderable-list';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {ScreenFooter} from '../../components/ScreenFooter';
import {reportFailure} from '../../hooks/reportFailure';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useAppSelector} from '../../hooks/useStore';
import {
  useReorderCategoriesMutation,
  useReorderItemsMutation,
} from '../../services/library/library.api';
import {selectCategories, selectItemsByCategory} from '../../services/library/library.slice';
import {metrics} from '../../theme';
import {categoryAppearances} from '../Library/categoryAppearances';
import {itemTypes} from '../Library/itemTypes';
import type {ScreenProps} from '../routes';
import {LONG_PRESS_DELAY_MS, ReorderRow, type ReorderEntry} from './ReorderRow';

/** The row's long press must start the drag before the pan activates. */
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 20;

/** An immediate pan would take over scrolling and the swipe that goes back. */
function createPanGesture(): PanGesture {
  // The list needs a `Gesture.Pan()`, but declares it with a type that Gesture Handler 3 redefined.
  return Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS) as unknown as PanGesture;
}

/** The entries as they were when the screen opened. The server merges in later additions. */
function useInitialEntries(categoryId: string | undefined): ReorderEntry[] {
  const categories = useAppSelector(selectCategories);
  const itemsByCategory = useAppSelector(selectItemsByCategory);
  const [entries] = useState(() =>
    categoryId
      ? (itemsByCategory.get(categoryId) ?? []).map(({id, title, type}) => ({
          ...itemTypes[type],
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
  const panGesture = useMemo(createPanGesture, []);

  const moveEntry = useCallback(({from, to}: {from: number; to: number}) => {
    setEntries(currentEntries => reorderItems(currentEntries, from, to));
    AccessibilityInfo.announceForAccessibility(`Moved to position ${to + 1}`);
  }, []);

  async function saveOrder(): Promise<void> {
    const sortOrder = {ids: entries.map(({id}) => id)};
    const isSaved = await reportFailure(
      categoryId ? saveItemOrder({id: categoryId, sortOrder}) : saveCategoryOrder(sortOrder),
    );
    // The leader may have left this screen while the request was in flight.
    if (isSaved && navigation.isFocused()) {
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
        panGesture={panGesture}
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
  hint: {padding: metrics.gutter, paddingTop: 16},
  list: {paddingHorizontal: metrics.gutter},
});
