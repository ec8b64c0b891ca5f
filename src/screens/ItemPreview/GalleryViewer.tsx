import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {ChipRow} from '../../components/Chip';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {showErrorToast} from '../../components/toast';
import {Touchable} from '../../components/Touchable';
import {usePlatform} from '../../hooks/useEnvironment';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import type {Item, Picture} from '../../services/generated/api';
import {createStyles, metrics, radius, useColors} from '../../theme';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {PicturePager} from './PicturePager';

const THUMBNAIL_SIZE = 52;

function FullPicture({picture, label}: {picture: Picture; label: string}): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {url, error, refetch} = useMediaUrl(picture.path);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  function retryLoading(): void {
    setHasImageFailed(false);
    refetch();
  }

  if (hasImageFailed || (error && !url)) {
    return (
      <View style={styles.page}>
        <Text color="onBrand" centered>
          That photo didn't load. Check your connection.
        </Text>
        <Button label="Try again" compact onPress={retryLoading} />
      </View>
    );
  }
  return (
    <View style={styles.page}>
      {!isLoaded && <ActivityIndicator aria-label="Loading" size="large" color={colors.onBrand} />}
      {url && (
        <Image
          source={{uri: url}}
          accessible
          aria-label={label}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setIsLoaded(true)}
          onError={() => setHasImageFailed(true)}
        />
      )}
    </View>
  );
}

function SharePictureButton({picture}: {picture: Picture}): ReactElement {
  const {fileSharing} = usePlatform();
  const {url} = useMediaUrl(picture.path);
  const [isSharing, setIsSharing] = useState(false);

  async function sharePicture(pictureUrl: string): Promise<void> {
    setIsSharing(true);
    try {
      await fileSharing.sharePicture(pictureUrl);
    } catch {
      showErrorToast("We couldn't get that photo. Check your connection and try again.");
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <>
      <Button
        label="Share this photo"
        icon={Share}
        busy={isSharing}
        disabled={!url}
        onPress={() => url && sharePicture(url)}
      />
      <Text variant="caption" color="textMuted" centered>
        For a story or a post. It has no link, so it isn't tracked.
      </Text>
    </>
  );
}

/** An image item's pictures, uncropped. It opens on `initialPictureId`, or else on the first. */
export function GalleryViewer({
  item,
  initialPictureId,
}: {
  item: Item;
  initialPictureId?: string;
}): ReactElement {
  const styles = useStyles();
  const {pictures} = item;
  const [selectedId, setSelectedId] = useState(initialPictureId);
  const selectedIndex = Math.max(
    pictures.findIndex(({id}) => id === selectedId),
    0,
  );
  const selectedPicture = pictures[selectedIndex];
  const formatPosition = (index: number): string => `${index + 1} of ${pictures.length}`;

  return (
    <>
      <PicturePager
        pictures={pictures}
        selectedIndex={selectedIndex}
        onSelect={index => setSelectedId(pictures[index]?.id)}
        style={styles.pager}
        renderPicture={(picture, index) => (
          <FullPicture picture={picture} label={`Photo ${formatPosition(index)}`} />
        )}
      />
      <ScreenFooter>
        {pictures.length > 1 && (
          <ChipRow role="tablist" onGradient>
            {pictures.map((picture, index) => (
              <Touchable
                key={picture.id}
                role="tab"
                aria-label={`Show photo ${formatPosition(index)}`}
                aria-selected={index === selectedIndex}
                style={[styles.ring, index === selectedIndex && styles.selectedRing]}
                onPress={() => setSelectedId(picture.id)}>
                <ItemThumbnail
                  type="image"
                  path={picture.thumbnailPath}
                  width={THUMBNAIL_SIZE}
                  height={THUMBNAIL_SIZE}
                />
              </Touchable>
            ))}
          </ChipRow>
        )}
        {item.isTeamOnly ? (
          <Text variant="caption" color="textMuted" centered>
            For your team only, so it can't be shared.
          </Text>
        ) : (
          selectedPicture && <SharePictureButton picture={selectedPicture} />
        )}
      </ScreenFooter>
    </>
  );
}

const useStyles = createStyles(colors => ({
  pager: {
    flex: 1,
    margin: metrics.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.header,
  },
  page: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 20},
  ring: {padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: radius.tile + 4},
  selectedRing: {borderColor: colors.link},
}));
