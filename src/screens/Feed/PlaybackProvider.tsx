import {useNavigation} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {usePlatform} from '../../hooks/useEnvironment';
import {useMediaUrl} from '../../hooks/useMediaUrl';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  playbackStopped,
  playerActivated,
  selectIsActivePlayer,
} from '../../services/feed/playback.slice';
import type {Post} from '../../services/generated/api';
import {prefetchMediaUrl} from '../../services/uploads/media.api';
import type {PlaybackStatus} from './PlayBar';

/** How long a note may load or buffer without advancing. */
const STALL_TIMEOUT_MS = 15_000;

export interface VoiceNote {
  /** A post's stable media path, or without `post`, the URI of a recording on the device. */
  location: string;
  durationSec: number;
  post?: Post;
}

interface NotePlayback {
  status: PlaybackStatus;
  hasFailed: boolean;
  positionSec: number;
  togglePlayback(): void;
  seekTo(positionSec: number): void;
}

const PlaybackContext = createContext<((note: VoiceNote) => NotePlayback) | null>(null);

export function usePlayback(note: VoiceNote): NotePlayback {
  const getPlayback = useContext(PlaybackContext);
  if (!getPlayback) {
    throw new Error('usePlayback requires a PlaybackProvider ancestor');
  }
  return getPlayback(note);
}

/**
 * Owns the audio player and the positions of the voice notes in `children`. A list unmounts its
 * distant rows, so a row cannot own them. Nothing loads until a note is played.
 */
export function PlaybackProvider({children}: {children: ReactNode}): ReactElement {
  const {AudioPlayer} = usePlatform();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const playerId = useId();
  const isActive = useAppSelector(state => selectIsActivePlayer(state, playerId));
  const [lastPlayedNote, setLastPlayedNote] = useState<VoiceNote>();
  const [requestedStatus, setRequestedStatus] = useState<PlaybackStatus | 'failed'>('paused');
  const [positionsByLocation, setPositionsByLocation] = useState<Record<string, number>>({});
  const [seekTarget, setSeekTarget] = useState({positionSec: 0});

  const activeNote = isActive ? lastPlayedNote : undefined;
  const loadedNote = requestedStatus === 'failed' ? undefined : activeNote;
  const status = loadedNote && requestedStatus !== 'failed' ? requestedStatus : 'paused';
  const mediaUrl = useMediaUrl(loadedNote?.post && loadedNote.location);
  const uri = loadedNote?.post ? mediaUrl.url : loadedNote?.location;
  const urlError = uri ? undefined : mediaUrl.error;

  // The failure is kept, so that a URL that arrives after a reconnect does not start the note.
  useEffect(() => {
    if (urlError) {
      setRequestedStatus('failed');
    }
  }, [urlError]);

  // Players report no error for a connection that hangs.
  const loadedPositionSec = loadedNote && positionsByLocation[loadedNote.location];
  useEffect(() => {
    if (status === 'paused') {
      return undefined;
    }
    const timer = setTimeout(() => setRequestedStatus('failed'), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, loadedNote, loadedPositionSec]);

  useEffect(
    () => navigation.addListener('blur', () => isActive && dispatch(playbackStopped())),
    [navigation, isActive, dispatch],
  );

  function storePosition({location}: VoiceNote, positionSec: number): void {
    setPositionsByLocation(positions => ({...positions, [location]: positionSec}));
  }

  function loadNote(note: VoiceNote, positionSec: number): void {
    if (note.post) {
      dispatch(prefetchMediaUrl(note.location));
    }
    storePosition(note, positionSec);
    setSeekTarget({positionSec});
    setLastPlayedNote(note);
    setRequestedStatus('loading');
    dispatch(playerActivated({activePlayerId: playerId, post: note.post ?? null}));
  }

  function getPlayback(note: VoiceNote): NotePlayback {
    const isLoaded = note.location === loadedNote?.location;
    const positionSec = positionsByLocation[note.location] ?? 0;
    return {
      status: isLoaded ? status : 'paused',
      hasFailed: !isLoaded && note.location === activeNote?.location,
      positionSec,
      togglePlayback() {
        if (isLoaded) {
          setRequestedStatus(status === 'paused' ? 'playing' : 'paused');
        } else {
          loadNote(note, positionSec < note.durationSec ? positionSec : 0);
        }
      },
      seekTo(targetSec) {
        storePosition(note, targetSec);
        if (isLoaded) {
          setSeekTarget({positionSec: targetSec});
        }
      },
    };
  }

  function handleProgress(note: VoiceNote, positionSec: number): void {
    storePosition(note, positionSec);
    setRequestedStatus(previous => (previous === 'loading' ? 'playing' : previous));
  }

  function handleEnd(note: VoiceNote): void {
    storePosition(note, 0);
    dispatch(playbackStopped());
  }

  return (
    <PlaybackContext value={getPlayback}>
      {children}
      {loadedNote && uri !== undefined && (
        <AudioPlayer
          key={loadedNote.location}
          uri={uri}
          isPaused={status === 'paused'}
          seekTarget={seekTarget}
          onProgress={positionSec => handleProgress(loadedNote, positionSec)}
          onEnd={() => handleEnd(loadedNote)}
          onError={() => setRequestedStatus('failed')}
          onInterrupt={() => setRequestedStatus('paused')}
        />
      )}
    </PlaybackContext>
  );
}
