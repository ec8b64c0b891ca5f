import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectItem} from '../../services/library/library.slice';
import {createStyles, radius, useIsTextLarge} from '../../theme';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {describeItemType} from '../Library/itemTypes';

export function ItemPanel({item, action}: {item: Item; action: ReactNode}): ReactElement {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.panel}>
      <ListRow
        title={item.title}
        subtitle={describeItemType(item)}
        leading={
          !isTextLarge && (
            <ItemThumbnail type={item.type} path={item.thumbnailPath} width={52} height={52} />
          )
        }
        trailing={action}
      />
    </View>
  );
}

/** Renders nothing if the post has no item, or the item has left the library. */
export function AttachedItem({itemId}: {itemId: string | null}): ReactElement | null {
  const navigation = useNavigation();
  const item = useAppSelector(state => (itemId ? selectItem(state, itemId) : undefined));
  if (!item) {
    return null;
  }
  const label = item.isTeamOnly ? 'Open' : 'Share';
  return (
    <ItemPanel
      item={item}
      action={
        <Button
          label={label}
          aria-label={`${label} ${item.title}`}
          compact
          onPress={() => navigation.navigate('ItemDetail', {itemId: item.id})}
        />
      }
    />
  );
}

const useStyles = createStyles(colors => ({
  panel: {paddingHorizontal: 12, borderRadius: radius.panel, backgroundColor: colors.surfaceMuted},
}));
