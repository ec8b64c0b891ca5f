import Clock from 'lucide-react-native/icons/clock';
import Star from 'lucide-react-native/icons/star';
import {memo, type ReactElement} from 'react';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectItemsById} from '../../services/library/library.slice';
import {useGetSuggestionsQuery} from '../../services/suggestions/suggestions.api';
import {createStyles, metrics, radius, useColors} from '../../theme';
import {getPictureLabel, useItemExcerpt} from './itemExcerpt';
import {ItemThumbnail} from './ItemThumbnail';
import {PictureLabel} from './PictureLabel';

const TILE_GAP = 8;
const MIN_TILE_WIDTH = 136;
const COVER_HEIGHT = 84;

/** The item's picture or, if it has none, its first lines. */
function TileCover({item}: {item: Item}): ReactElement {
  const styles = useStyles();
  const excerpt = useItemExcerpt(item);
  const lineCount = useWindowDimensions().fontScale > 1 ? 3 : 4;
  const label = getPictureLabel(item);
  if (excerpt && !item.thumbnailPath) {
    return (
      <View aria-hidden style={styles.excerpt}>
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={lineCount}
          maxFontSizeMultiplier={metrics.barFontScale}>
          {excerpt}
        </Text>
      </View>
    );
  }
  return (
    <ItemThumbnail type={item.type} path={item.thumbnailPath} width="100%" height={COVER_HEIGHT}>
      {label !== undefined && <PictureLabel text={label} inset={5} />}
    </ItemThumbnail>
  );
}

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
  // Up to two tiles fill the line. Part of a third shows that it scrolls.
  const visibleTileCount = items.length > 2 ? 2.5 : 2;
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
            <TileCover item={item} />
            <View style={styles.caption}>
              <Text variant="captionStrong" numberOfLines={2} style={styles.title}>
                {item.title}
              </Text>
              {isFavorite ? (
                <Star size={14} color={colors.favorite} fill={colors.favorite} />
              ) : (
                <Clock size={14} color={colors.textMuted} />
              )}
            </View>
          </Touchable>
        );
      }}
    />
  );
});

const useStyles = createStyles(colors => ({
  list: {flexGrow: 0, marginHorizontal: -metrics.gutter},
  listContent: {gap: TILE_GAP, paddingHorizontal: metrics.gutter},
  tile: {padding: 6, borderRadius: radius.panel, backgroundColor: colors.surface},
  excerpt: {
    height: COVER_HEIGHT,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceMuted,
  },
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 6,
    paddingTop: 8,
  },
  title: {flex: 1},
}));
