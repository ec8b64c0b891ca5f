import {memo, type ReactElement} from 'react';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectCategory} from '../../services/library/library.slice';
import {formatCount} from '../../utils/text';
import {useUploadState} from '../Uploads/uploadState';
import {ItemThumbnail} from './ItemThumbnail';
import {describeItemType, itemTypes} from './itemTypes';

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
  const fileState = useUploadState(item, 'item');
  const thumbnailState = useUploadState(item, 'thumbnail');
  const uploadState = fileState ?? thumbnailState;
  const versionCount = item.versions.length > 1 && formatCount(item.versions.length, 'version');
  return (
    <ListRow
      title={item.title}
      subtitle={[describeItemType(item), categoryName ?? versionCount].filter(Boolean).join(' · ')}
      leading={
        item.thumbnailPath ? (
          <ItemThumbnail type={item.type} path={item.thumbnailPath} width={44} height={44} />
        ) : (
          <IconTile {...itemTypes[item.type]} />
        )
      }
      status={uploadState && <Badge label={uploadState.label} tone={uploadState.tone} />}
      onPress={() => onOpen(item.id)}
    />
  );
});
