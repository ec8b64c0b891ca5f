import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import type {Item, ItemType} from '../../services/generated/api';
import {createStyles, metrics, radius, useColors} from '../../theme';
import {formatDuration} from '../../utils/time';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {itemTypes} from '../Library/itemTypes';
import {PictureLabel} from '../Library/PictureLabel';
import {PicturePager} from './PicturePager';

/** The space between the poster and the edge of its card. */
const POSTER_INSET = 8;

const OPEN_LABELS: Partial<Record<ItemType, string>> = {
  video: 'Watch the video',
  pdf: 'Read the PDF',
};

export function hasPoster({type, status}: Item): boolean {
  return status === 'published' && (type === 'image' || type in OPEN_LABELS);
}

function GalleryPoster({item}: {item: Item}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const {pictures} = item;
  return (
    <PicturePager
      pictures={pictures}
      selectedIndex={Math.min(selectedIndex, pictures.length - 1)}
      onSelect={setSelectedIndex}
      style={styles.poster}
      renderPicture={(picture, index) => (
        <Touchable
          aria-label={`Open photo ${index + 1} of ${pictures.length}`}
          style={StyleSheet.absoluteFill}
          onPress={() =>
            navigation.navigate('ItemPreview', {itemId: item.id, pictureId: picture.id})
          }>
          <ItemThumbnail
            type="image"
            path={picture.path}
            width="100%"
            height="100%"
            style={styles.picture}
          />
        </Touchable>
      )}
    />
  );
}

function FilePoster({item}: {item: Item}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const {icon: Icon} = itemTypes[item.type];
  return (
    <Touchable
      aria-label={OPEN_LABELS[item.type]}
      style={styles.poster}
      onPress={() => navigation.navigate('ItemPreview', {itemId: item.id})}>
      <ItemThumbnail
        type={item.type}
        path={item.thumbnailPath}
        width="100%"
        height="100%"
        style={styles.picture}>
        <View style={styles.openButton}>
          <Icon size={26} color={colors.primary} />
        </View>
        {item.durationSec !== null && <PictureLabel text={formatDuration(item.durationSec)} />}
      </ItemThumbnail>
    </Touchable>
  );
}

/** The first child of a `Card`: the item's poster or its pictures, which open the viewer. */
export function ItemPoster({item}: {item: Item}): ReactElement | null {
  if (!hasPoster(item)) {
    return null;
  }
  return item.type === 'image' ? <GalleryPoster item={item} /> : <FilePoster item={item} />;
}

const useStyles = createStyles(colors => ({
  poster: {
    height: 200,
    marginTop: POSTER_INSET - metrics.cardPadding,
    marginHorizontal: POSTER_INSET - metrics.cardPadding,
    borderRadius: radius.card - POSTER_INSET,
  },
  picture: {borderRadius: radius.card - POSTER_INSET},
  openButton: {
    position: 'absolute',
    padding: 19,
    borderRadius: radius.full,
    backgroundColor: colors.onBrand,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}));
