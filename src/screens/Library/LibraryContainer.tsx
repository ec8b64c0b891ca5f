import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {EmptyState, ErrorState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ListBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshLibrary} from '../../services/librarySync';
import {
  selectCategories,
  selectItemsByCategory,
  selectLibraryError,
  selectLibraryEtag,
} from '../../services/slices/library.slice';
import {selectIsLeader} from '../../services/slices/session.slice';
import {formatCount} from '../../utils/text';
import {categoryAppearances} from '../common/appearances';
import {TabScreen} from '../common/AppScreen';
import type {ScreenProps} from '../routes';
import {CategoryFormSheet} from './CategoryFormSheet';

export function LibraryContainer({navigation}: ScreenProps<'Library'>): ReactElement {
  const dispatch = useAppDispatch();
  const isLeader = useAppSelector(selectIsLeader);
  const isLoaded = useAppSelector(selectLibraryEtag) !== null;
  const errorMessage = useAppSelector(selectLibraryError);
  const categories = useAppSelector(selectCategories);
  const itemsByCategory = useAppSelector(selectItemsByCategory);
  const [isAddingCategory, setIsAddingCategory] = useState(false);
  const refresh = (): Promise<void> => dispatch(refreshLibrary());
  const addCategory = (): void => setIsAddingCategory(true);

  function renderPlaceholder(): ReactElement {
    if (!isLoaded) {
      return errorMessage ? (
        <ErrorState message={errorMessage} onRetry={refresh} />
      ) : (
        <ListSkeleton />
      );
    }
    return isLeader ? (
      <EmptyState
        icon={LibraryBig}
        title="Build your library"
        message="Start with a category for what people need, then add your best messages.">
        <Button label="Add a category" onPress={addCategory} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={LibraryBig}
        title="Nothing here yet"
        message="What your leader adds appears here right away."
      />
    );
  }

  return (
    <TabScreen
      title="Library"
      actions={
        isLeader && (
          <IconButton icon={Plus} label="New category" color="onBrand" onPress={addCategory} />
        )
      }>
      <ListBody
        data={categories}
        onRefresh={refresh}
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({item: category, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === categories.length - 1}
            heading={
              <Text variant="heading" role="heading">
                What do they need?
              </Text>
            }>
            <ListRow
              title={category.name}
              subtitle={formatCount(itemsByCategory.get(category.id)?.length ?? 0, 'item')}
              leading={<IconTile {...categoryAppearances[category.icon]} />}
              onPress={() => navigation.navigate('Category', {categoryId: category.id})}
            />
          </CardSegment>
        )}
      />
      <CategoryFormSheet visible={isAddingCategory} onClose={() => setIsAddingCategory(false)} />
    </TabScreen>
  );
}
