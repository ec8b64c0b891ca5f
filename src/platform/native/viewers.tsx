import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import Video from 'react-native-video';
import {useColors} from '../../theme';
import type {ViewerProps} from '../viewers';

export function VideoPlayer({url, label, onError}: ViewerProps): ReactElement {
  const colors = useColors();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View style={styles.viewer}>
      <Video
        aria-label={label}
        source={{uri: url}}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        style={styles.viewer}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
      />
      {!isLoaded && (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.onBrand}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function PdfViewer({url, label, onError}: ViewerProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-label={label} style={styles.viewer}>
      <Pdf
        // The default name is the URL's hash, so each signed URL would leave another file behind.
        source={{uri: url, cacheFileName: 'preview.pdf'}}
        // The library skips certificate checks by default.
        trustAllCerts={false}
        fitPolicy={0}
        style={[styles.viewer, {backgroundColor: colors.surfaceMuted}]}
        renderActivityIndicator={() => <ActivityIndicator size="large" color={colors.link} />}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({viewer: {flex: 1}});
