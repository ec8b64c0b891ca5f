import KeepAwake from '@sayem314/react-native-keep-awake';
import {useEffect, useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Video, {type VideoRef} from 'react-native-video';
import type {AudioPlayerProps} from '../audio';

const PROGRESS_INTERVAL_MS = 200;

export function AudioPlayer({
  uri,
  isPaused,
  seekTarget,
  onProgress,
  onEnd,
  onError,
  onInterrupt,
}: AudioPlayerProps): ReactElement {
  const player = useRef<VideoRef>(null);
  const source = useMemo(() => ({uri}), [uri]);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded) {
      player.current?.seek(seekTarget.positionSec);
    }
  }, [isLoaded, seekTarget]);

  return (
    <>
      {!isPaused && <KeepAwake />}
      <Video
        ref={player}
        source={source}
        paused={isPaused || !isLoaded}
        ignoreSilentSwitch="ignore"
        progressUpdateInterval={PROGRESS_INTERVAL_MS}
        onLoad={() => setIsLoaded(true)}
        onProgress={({currentTime}) => onProgress(currentTime)}
        onEnd={onEnd}
        onError={onError}
        onAudioBecomingNoisy={onInterrupt}
        onAudioFocusChanged={({hasAudioFocus}) => !hasAudioFocus && onInterrupt()}
        style={styles.hidden}
      />
    </>
  );
}

const styles = StyleSheet.create({hidden: {position: 'absolute', width: 0, height: 0}});
