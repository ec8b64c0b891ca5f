import {useState, type ReactElement} from 'react';
import {CardSegment} from '../../components/Card';
import {TabScreen} from '../../components/connected/AppScreen';
import {NoSearchResults} from '../../components/NoSearchResults';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {Text} from '../../components/Text';
import {usePermission} from '../../hooks/usePermission.ts';
import {useAppSelector} from '../../hooks/useStore';
import type {Category, Item} from '../../services/generated/api';
import {selectCategories} from '../../services/library/library.slice';
import {formatCount} from '../../utils/text';
import {AdditionsBanner} from '../AddFiles/AdditionsBanner';
import {PlaceholderProblemsCard} from '../ItemEditor/PlaceholderProblemsCard';
import {StartHereRow} from '../Playbook/StartHereRow';
import {CategoryFormSheet} from './CategoryFormSheet';
import {CategoryRow} from './CategoryRow';
import {ItemRow} from './ItemRow';
import {ItemShortcuts} from './ItemShortcuts';
import {LibraryActions} from './LibraryActions';
import {LibraryPlaceholder} from './LibraryPlaceholder';
import {RecipientBanner} from './RecipientBanner';
import {useItemSearch} from './useItemSearch';
import {useLibraryRefresh} from './useLibraryRefresh';
import {useOpenItem} from './useOpenItem';

export function LibraryContainer(): ReactElement {
  const canEditLibrary = usePermission('editLibrary');
  const categories = useAppSelector(selectCategories);
  const {results, fieldProps} = useItemSearch();
  const openItem = useOpenItem();
  const refreshLibrary = useLibraryRefresh();
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const addCategory = (): void => setIsAddingCategory(true);
  // Results and categories share one list, so that the search field stays mounted and focused.
  const rows: (Item | Category)[] = results ?? categories;

  return (
    <TabScreen
      title="Library"
      actions={
        canEditLibrary && (
          <LibraryActions categoryCount={categories.length} onAddCategory={addCategory} />
        )
      }>
      <ListBody
        data={rows}
        onRefresh={refreshLibrary}
        ListHeaderComponent={
          categories.length > 0 || results ? (
            <>
              <RecipientBanner />
              <SearchField placeholder="Search the library" {...fieldProps} />
              {!results && canEditLibrary && <AdditionsBanner />}
              {!results && canEditLibrary && <PlaceholderProblemsCard />}
              {!results && <ItemShortcuts onOpenItem={openItem} />}
              {!results && <StartHereRow />}
            </>
          ) : null
        }
        ListEmptyComponent={
          results ? (
            <NoSearchResults />
          ) : (
            <LibraryPlaceholder onRetry={refreshLibrary} onAddCategory={addCategory} />
          )
        }
        renderItem={({item: row, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === rows.length - 1}
            heading={
              <Text variant="heading" role="heading" aria-live="polite">
                {results ? formatCount(results.length, 'match', 'matches') : 'What do they need?'}
              </Text>
            }>
            {'type' in row ? (
              <ItemRow item={row} showsCategory onOpen={openItem} />
            ) : (
              <CategoryRow category={row} />
            )}
          </CardSegment>
        )}
      />
      <CategoryFormSheet visible={isAddingCategory} onClose={() => setIsAddingCategory(false)} />
    </TabScreen>
  );
}
