import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ListBody} from '../../components/ScreenBody';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {refreshLibrary} from '../../services/librarySync';
import {selectCategory, selectItemsByCategory} from '../../services/slices/library.slice';
import {selectIsLeader} from '../../services/slices/session.slice';
import {categoryAppearances} from '../common/appearances';
import {StackScreen} from '../common/AppScreen';
import {ItemRow} from '../common/ItemRow';
import {RemovedScreen} from '../common/RemovedScreen';
import type {ScreenProps} from '../routes';

export function CategoryContainer({navigation, route}: ScreenProps<'Category'>): ReactElement {
  const {categoryId} = route.params;
  const dispatch = useAppDispatch();
  const isLeader = useAppSelector(selectIsLeader);
  const category = useAppSelector(state => selectCategory(state, categoryId));
  const items = useAppSelector(selectItemsByCategory).get(categoryId);
  const addItem = (): void => navigation.navigate('ItemEditor', {categoryId});

  if (!category || !items) {
    return <RemovedScreen title="Category removed" />;
  }
  return (
    <StackScreen
      title={category.name}
      actions={
        isLeader && <IconButton icon={Plus} label="New item" color="onBrand" onPress={addItem} />
      }>
      <ListBody
        data={items}
        onRefresh={() => dispatch(refreshLibrary())}
        ListEmptyComponent={
          <EmptyState
            {...categoryAppearances[category.icon]}
            title="Nothing here yet"
            message={
              isLeader
                ? 'Add the message that works best for this moment.'
                : 'What your leader adds appears here right away.'
            }>
            {isLeader && <Button label="Add an item" onPress={addItem} />}
          </EmptyState>
        }
        renderItem={({item, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
            <ItemRow item={item} />
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}
