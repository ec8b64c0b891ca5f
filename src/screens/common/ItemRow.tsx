import {memo, type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectCategory} from '../../services/slices/library.slice';
import {formatCount} from '../../utils/text';
import {describeItemType, itemTypeAppearances} from './appearances';

interface Props {
  item: Item;
  showsCategory?: boolean;
  /** Must be stable, or every row re-renders with its list. */
  onOpen: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRowView({
  item,
  showsCategory,
  onOpen,
}: Props): ReactElement {
  const categoryName = useAppSelector(state =>
    showsCategory ? selectCategory(state, item.categoryId)?.name : undefined,
  );
  const versionCount = item.versions.length > 1 && formatCount(item.versions.length, 'version');
  return (
    <ListRow
      title={item.title}
      subtitle={[describeItemType(item), categoryName ?? versionCount].filter(Boolean).join(' · ')}
      leading={<IconTile {...itemTypeAppearances[item.type]} />}
      onPress={() => onOpen(item.id)}
    />
  );
});
