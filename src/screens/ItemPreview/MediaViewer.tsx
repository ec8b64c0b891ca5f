import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {ErrorState} from '../../components/EmptyState';
import {ScrollBody, useBodyPadding} from '../../components/ScreenBody';
import {usePlatform} from '../../hooks/useEnvironment';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import type {Item} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {createStyles, radius} from '../../theme';
import {MediaSkeleton} from './MediaSkeleton';

export function MediaViewer({item}: {item: Item}): ReactElement {
  const styles = useStyles();
  const bodyPadding = useBodyPadding();
  const {PdfViewer, VideoPlayer} = usePlatform();
  const {url, error, refetch} = useMediaUrl(item.mediaPath);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const isVideo = item.type === 'video';
  const Viewer = isVideo ? VideoPlayer : PdfViewer;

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
  return (
    <View style={[styles.body, bodyPadding]}>
      <View style={[styles.frame, isVideo && styles.videoFrame]}>
        {url ? (
          <Viewer url={url} label={item.title} onError={() => setHasViewerFailed(true)} />
        ) : (
          <MediaSkeleton isVideo={isVideo} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  body: {flex: 1},
  frame: {flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface},
  videoFrame: {backgroundColor: colors.header},
}));
