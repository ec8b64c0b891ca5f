import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {RemovedScreen} from '../../components/connected/RemovedScreen';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {NoSearchResults} from '../../components/NoSearchResults';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {Text} from '../../components/Text';
import {usePermission} from '../../hooks/usePermission.ts';
import {useAppSelector} from '../../hooks/useStore';
import {selectCategory, selectItemsByCategory} from '../../services/library/library.slice';
import {formatNumber} from '../../utils/text';
import {categoryAppearances} from '../Library/categoryAppearances';
import {ItemRow} from '../Library/ItemRow';
import {RecipientBanner} from '../Library/RecipientBanner';
import {useItemSearch} from '../Library/useItemSearch';
import {useLibraryRefresh} from '../Library/useLibraryRefresh';
import {useOpenItem} from '../Library/useOpenItem';
import type {ScreenProps} from '../routes';
import {CategoryActions} from './CategoryActions';
import {SelectionActions} from './SelectionActions';
import {useItemSelection} from './useItemSelection';

export function CategoryContainer({navigation, route}: ScreenProps<'Category'>): ReactElement {
  const {categoryId} = route.params;
  const canEditLibrary = usePermission('editLibrary');
  const category = useAppSelector(state => selectCategory(state, categoryId));
  const items = useAppSelector(selectItemsByCategory).get(categoryId);
  const {results, fieldProps} = useItemSearch();
  const openItem = useOpenItem();
  const refreshLibrary = useLibraryRefresh();
  const selection = useItemSelection(items ?? [], canEditLibrary);
  const addItem = (): void => navigation.navigate('ItemEditor', {categoryId});

  if (!category || !items) {
    return <RemovedScreen title="Category removed" />;
  }
  // Matches from other categories follow this one's, so that nobody has to type a search twice.
  const ownRows = results?.filter(item => item.categoryId === categoryId) ?? items;
  const otherRows = results?.filter(item => item.categoryId !== categoryId) ?? [];
  const rows = selection.isActive ? ownRows : ownRows.concat(otherRows);

  const emptyState = (
    <EmptyState
      {...categoryAppearances[category.icon]}
      title="Nothing here yet"
      message={
        canEditLibrary
          ? 'Add the message that works best for this moment.'
          : 'What your leader adds appears here right away.'
      }>
      {canEditLibrary && (
        <>
          <Button label="Add an item" onPress={addItem} />
          <Button
            label="Add videos, photos or PDFs"
            variant="plain"
            onPress={() => navigation.navigate('AddFiles', {categoryId})}
          />
        </>
      )}
    </EmptyState>
  );

  const categoryHeader = {
    title: category.name,
    actions: canEditLibrary && (
      <CategoryActions
        category={category}
        itemCount={items.length}
        onAddItem={addItem}
        onSelectItems={() => selection.selectItems([])}
      />
    ),
  };
  const selectionHeader = {
    title: `${formatNumber(selection.selectedIds.length)} selected`,
    leading: (
      <IconButton
        icon={X}
        label="Stop selecting"
        color="onBrand"
        onPress={selection.endSelection}
      />
    ),
    actions: <SelectionActions categoryId={categoryId} selection={selection} />,
  };
  const isAllSelected = selection.isActive && ownRows.every(({id}) => selection.isSelected(id));

  return (
    <StackScreen {...(selection.isActive ? selectionHeader : categoryHeader)}>
      <ListBody
        data={rows}
        onRefresh={refreshLibrary}
        ListHeaderComponent={
          items.length > 0 || results ? (
            <>
              <RecipientBanner />
              <SearchField placeholder="Search this category" {...fieldProps} />
              {selection.isActive && ownRows.length > 0 && (
                <Button
                  label={isAllSelected ? 'Select none' : 'Select all'}
                  variant="surface"
                  compact
                  onPress={() =>
                    selection.selectItems(isAllSelected ? [] : ownRows.map(({id}) => id))
                  }
                />
              )}
            </>
          ) : null
        }
        ListEmptyComponent={results ? <NoSearchResults /> : emptyState}
        renderItem={({item, index}) => {
          const isElsewhere = index >= ownRows.length;
          return (
            <CardSegment
              isFirst={index === 0 || index === ownRows.length}
              isLast={index === rows.length - 1 || index === ownRows.length - 1}
              heading={
                isElsewhere ? (
                  <Text variant="heading" role="heading">
                    In other categories
                  </Text>
                ) : undefined
              }>
              <ItemRow
                item={item}
                showsCategory={isElsewhere}
                isSelected={selection.isSelected(item.id)}
                onOpen={openItem}
                onToggle={selection.toggleItem}
              />
            </CardSegment>
          );
        }}
      />
    </StackScreen>
  );
}
