import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../hooks/useStore';
import type {Category} from '../../services/generated/api';
import {selectItemsByCategory} from '../../services/library/library.slice';
import {formatCount} from '../../utils/text';
import {categoryAppearances} from './categoryAppearances';

/** Selects its own item count, so that an edit of an item does not render the Library again. */
export const CategoryRow = memo(function CategoryRowView({
  category,
}: {
  category: Category;
}): ReactElement {
  const navigation = useNavigation();
  const itemCount = useAppSelector(
    state => selectItemsByCategory(state).get(category.id)?.length ?? 0,
  );
  return (
    <ListRow
      title={category.name}
      subtitle={formatCount(itemCount, 'item')}
      leading={<IconTile {...categoryAppearances[category.icon]} />}
      onPress={() => navigation.navigate('Category', {categoryId: category.id})}
    />
  );
});
