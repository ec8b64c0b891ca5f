import {useNavigation} from '@react-navigation/native';
import {useEffect, useId, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {usePlatform} from '../../hooks/useEnvironment';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectPosts} from '../../services/feed/feedSelectors';
import {
  playbackStopped,
  playerActivated,
  selectIsActivePlayer,
} from '../../services/feed/playback.slice';
import {PlayBar, type PlaybackStatus} from './PlayBar';

/** How long a note may load or buffer without advancing. */
const STALL_TIMEOUT_MS = 15_000;

interface Props {
  /** A post's stable media path, or the URI of a recording on the device. */
  source: {audioPath: string} | {uri: string};
  durationSec: number;
  waveform: number[];
}

/** Loads nothing until it is played, and keeps its position when another player takes over. */
export function VoiceNotePlayer({source, durationSec, waveform}: Props): ReactElement {
  const {AudioPlayer} = usePlatform();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const playerId = useId();
  const isActive = useAppSelector(state => selectIsActivePlayer(state, playerId));
  const post = useAppSelector(state =>
    selectPosts(state)?.find(
      ({audioPath}) => 'audioPath' in source && audioPath === source.audioPath,
    ),
  );
  const [requestedStatus, setRequestedStatus] = useState<PlaybackStatus | 'failed'>('paused');
  const [positionSec, setPositionSec] = useState(0);
  const [seekTarget, setSeekTarget] = useState({positionSec: 0});
  const [wasPlayed, setWasPlayed] = useState(false);

  const mediaUrl = useMediaUrl(wasPlayed && 'audioPath' in source ? source.audioPath : null);
  const uri = 'uri' in source ? source.uri : mediaUrl.url;
  const urlError = uri ? undefined : mediaUrl.error;
  const hasFailed = isActive && requestedStatus === 'failed';
  const status = isActive && requestedStatus !== 'failed' ? requestedStatus : 'paused';

  // The failure is kept, so that a URL that arrives after a reconnect does not start the note.
  useEffect(() => {
    if (urlError) {
      setRequestedStatus('failed');
    }
  }, [urlError]);

  // Players report no error for a connection that hangs.
  useEffect(() => {
    if (status === 'paused') {
      return undefined;
    }
    const timer = setTimeout(() => setRequestedStatus('failed'), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, positionSec]);

  useEffect(
    () => navigation.addListener('blur', () => isActive && dispatch(playbackStopped())),
    [navigation, isActive, dispatch],
  );

  function seekTo(targetSec: number): void {
    setPositionSec(targetSec);
    setSeekTarget({positionSec: targetSec});
  }

  function togglePlayback(): void {
    if (status !== 'paused') {
      setRequestedStatus('paused');
      return;
    }
    setWasPlayed(true);
    if (urlError) {
      mediaUrl.refetch();
    }
    const isLoaded = isActive && !hasFailed;
    if (!isLoaded) {
      seekTo(positionSec < durationSec ? positionSec : 0);
    }
    setRequestedStatus(isLoaded ? 'playing' : 'loading');
    if (!isActive) {
      dispatch(playerActivated({activePlayerId: playerId, post: post ?? null}));
    }
  }

  function handleProgress(currentSec: number): void {
    setPositionSec(currentSec);
    setRequestedStatus(previous => (previous === 'loading' ? 'playing' : previous));
  }

  function handleEnd(): void {
    setPositionSec(0);
    dispatch(playbackStopped());
  }

  return (
    <View>
      <PlayBar
        status={status}
        positionSec={positionSec}
        durationSec={durationSec}
        waveform={waveform}
        onToggle={togglePlayback}
        onSeek={seekTo}
      />
      {hasFailed && (
        <Text variant="caption" tone="danger" role="alert" style={styles.error}>
          This voice note didn't play. Check your connection and press play again.
        </Text>
      )}
      {isActive && !hasFailed && uri !== undefined && (
        <AudioPlayer
          uri={uri}
          isPaused={status === 'paused'}
          seekTarget={seekTarget}
          onProgress={handleProgress}
          onEnd={handleEnd}
          onError={() => setRequestedStatus('failed')}
          onInterrupt={() => setRequestedStatus('paused')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({error: {marginTop: 6}});
