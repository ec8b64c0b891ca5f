import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Rect} from 'react-native-svg';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/EmptyState';
import {ScrollBody, useBodyPadding} from '../../components/ScreenBody';
import {Skeleton} from '../../components/Skeleton';
import {usePlatform} from '../../hooks/useEnvironment';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import type {Item} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {createStyles, radius} from '../../theme';

const SKELETON_HEIGHT = 360;

export function MediaViewer({item}: {item: Item}): ReactElement {
  const styles = useStyles();
  const bodyPadding = useBodyPadding();
  const {PdfViewer, VideoPlayer} = usePlatform();
  const {url, error, refetch} = useMediaUrl(item.mediaPath);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const Viewer = item.type === 'video' ? VideoPlayer : PdfViewer;

  function retryLoading(): void {
    setHasViewerFailed(false);
    refetch();
  }

  if (hasViewerFailed || (error && !url)) {
    const message = error ? getErrorMessage(error) : 'Check your connection and try again.';
    return (
      <ScrollBody>
        <ErrorState message={message} onRetry={retryLoading} />
      </ScrollBody>
    );
  }
  if (!url) {
    return (
      <ScrollBody>
        <Card>
          <Skeleton height={SKELETON_HEIGHT}>
            <Rect width="100%" height={SKELETON_HEIGHT} rx={radius.tile} />
          </Skeleton>
        </Card>
      </ScrollBody>
    );
  }
  return (
    <View style={[styles.body, bodyPadding]}>
      <View style={styles.frame}>
        <Viewer url={url} label={item.title} onError={() => setHasViewerFailed(true)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  body: {flex: 1},
  frame: {flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.header},
}));
