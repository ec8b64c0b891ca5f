import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import Video from 'react-native-video';
import {v4 as generateUuid} from 'uuid';
import {useColors} from '../../theme';
import type {ViewerProps} from '../viewers';
import {deletePath} from './cacheDirectory';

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
  // The library lets a closed viewer's download finish, which would corrupt a file of the same name.
  const [cacheFileName] = useState(() => `${generateUuid()}.pdf`);
  useEffect(
    () => () => {
      deletePath(`${CachesDirectoryPath}/${cacheFileName}`);
    },
    [cacheFileName],
  );
  return (
    <View aria-label={label} style={styles.viewer}>
      <Pdf
        source={{uri: url, cacheFileName}}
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
