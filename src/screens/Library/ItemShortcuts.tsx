import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import {memo, type ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../hooks/useStore';
import {selectItemsById} from '../../services/library/library.slice';
import {useGetSuggestionsQuery} from '../../services/suggestions/suggestions.api';
import {createStyles, metrics, radius, useColors} from '../../theme';
import {describeItemType, itemTypes} from './itemTypes';

const TILE_GAP = 8;
const MIN_TILE_WIDTH = 108;

/** The user's favorites, then their recently shared items, as one line of tiles. */
export const ItemShortcuts = memo(function ItemShortcutsView({
  onOpenItem,
}: {
  onOpenItem: (itemId: string) => void;
}): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const {width, fontScale} = useWindowDimensions();
  const itemsById = useAppSelector(selectItemsById);
  const {favoriteItemIds = [], recentItemIds = []} = useGetSuggestionsQuery().data ?? {};
  const items = [...new Set([...favoriteItemIds, ...recentItemIds])].flatMap(
    id => itemsById[id] ?? [],
  );
  // Up to three tiles fill the line. Part of a fourth shows that it scrolls.
  const visibleTileCount = items.length > 3 ? 3.15 : items.length;
  const gapWidth = (Math.floor(visibleTileCount) - 1) * TILE_GAP;
  const tileWidth = Math.max(
    (width - 2 * metrics.gutter - gapWidth) / visibleTileCount,
    MIN_TILE_WIDTH * Math.min(fontScale, metrics.maxFontScale),
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <FlatList
      horizontal
      aria-label="Favorites and recent items"
      data={items}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
      renderItem={({item}) => {
        const isFavorite = favoriteItemIds.includes(item.id);
        return (
          <Touchable
            aria-label={`${isFavorite ? 'Favorite' : 'Recent'}: ${item.title}`}
            style={[styles.tile, {width: tileWidth}]}
            onPress={() => onOpenItem(item.id)}>
            <View style={styles.icons}>
              <IconTile {...itemTypes[item.type]} size={34} />
              {isFavorite ? (
                <Star size={14} color={colors.favorite} fill={colors.favorite} />
              ) : (
                <Clock size={14} color={colors.textMuted} />
              )}
            </View>
            <Text variant="captionStrong" numberOfLines={2} style={styles.title}>
              {item.title}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {describeItemType(item)}
            </Text>
          </Touchable>
        );
      }}
    />
  );
});

const useStyles = createStyles(colors => ({
  list: {flexGrow: 0, marginHorizontal: -metrics.gutter},
  listContent: {gap: TILE_GAP, paddingHorizontal: metrics.gutter},
  tile: {flexGrow: 1, padding: 12, borderRadius: radius.panel, backgroundColor: colors.surface},
  icons: {flexDirection: 'row', justifyContent: 'space-between', marginBottom: 8},
  title: {flexGrow: 1},
}));
