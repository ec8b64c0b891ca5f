import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import type {Item} from '../../services/generated/api';
import {formatCount} from '../../utils/text';
import {describeItemType, itemTypeAppearances} from './appearances';

export const ItemRow = memo(function ItemRowView({item}: {item: Item}): ReactElement {
  const navigation = useNavigation();
  const versionSuffix =
    item.versions.length > 1 ? ` · ${formatCount(item.versions.length, 'version')}` : '';
  return (
    <ListRow
      title={item.title}
      subtitle={describeItemType(item) + versionSuffix}
      leading={<IconTile {...itemTypeAppearances[item.type]} />}
      onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
    />
  );
});
