import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState, type AppStateStatus} from 'react-native';
import {usePlatform} from '../../hooks/useEnvironment';
import {useAppDispatch} from '../../hooks/useStore';
import type {RecordingProgress} from '../../platform/audio';
import {playbackStopped} from '../../services/feed/playback.slice';
import {limits} from '../../services/generated/limits';

const MIN_DURATION_SEC = 1;

export interface Recording {
  durationSec: number;
  /** The metered loudness over time, each from 0 to 1. */
  levels: number[];
}

export type RecorderState =
  | {status: 'idle'; errorMessage?: string}
  | {status: 'refused' | 'starting'}
  | ({status: 'recording' | 'stopping'} & Recording)
  | ({status: 'recorded'; uri: string} & Recording);

interface VoiceRecorder {
  state: RecorderState;
  startRecording: () => Promise<void>;
  stopRecording: () => Promise<void>;
  discardRecording: () => void;
}

/** Records one voice note. Discarding it, or unmounting, deletes its file. */
export function useVoiceRecorder(): VoiceRecorder {
  const {audioRecorder, fileSystem} = usePlatform();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<RecorderState>({status: 'idle'});
  /** Defined while the microphone is open. The recorder's callbacks outlive a render. */
  const activeRecording = useRef<Recording>(undefined);
  const isMounted = useRef(true);

  async function stopRecording(): Promise<void> {
    const recording = activeRecording.current;
    if (!recording) {
      return;
    }
    activeRecording.current = undefined;
    setState({status: 'stopping', ...recording});
    const isTooShort = recording.durationSec < MIN_DURATION_SEC;
    // Android rejects a stop that directly follows the start.
    const uri = await audioRecorder.stopRecording().catch(() => undefined);
    if (uri && !isTooShort && isMounted.current) {
      setState({status: 'recorded', uri, ...recording});
      return;
    }
    const errorMessage = isTooShort
      ? 'That was too short. Record for at least a second.'
      : "We couldn't save that recording. Please try again.";
    setState({status: 'idle', errorMessage});
    if (uri) {
      await fileSystem.deleteFile(uri);
    }
  }

  function handleProgress({durationSec, level}: RecordingProgress): void {
    if (!activeRecording.current) {
      return;
    }
    activeRecording.current = {
      durationSec: Math.min(durationSec, limits.voiceNoteSeconds),
      levels: [...activeRecording.current.levels, level],
    };
    setState({status: 'recording', ...activeRecording.current});
    if (durationSec >= limits.voiceNoteSeconds) {
      stopRecording();
    }
  }

  async function startRecording(): Promise<void> {
    dispatch(playbackStopped());
    setState({status: 'starting'});
    try {
      if (!(await audioRecorder.requestPermission())) {
        setState({status: 'refused'});
        return;
      }
      await audioRecorder.startRecording(handleProgress);
    } catch {
      const errorMessage = "We couldn't start recording. Is another app using the microphone?";
      setState({status: 'idle', errorMessage});
      return;
    }
    activeRecording.current = {durationSec: 0, levels: []};
    setState({status: 'recording', ...activeRecording.current});
    if (!isMounted.current) {
      await stopRecording();
    }
  }

  const handleAppStateChange = useEffectEvent(async (appState: AppStateStatus) => {
    // The system silences the microphone in the background, so keep what was said until then.
    if (appState === 'background') {
      await stopRecording();
    } else if (state.status === 'refused' && (await audioRecorder.hasPermission())) {
      setState({status: 'idle'});
    }
  });
  const handleUnmount = useEffectEvent(stopRecording);

  useEffect(() => {
    isMounted.current = true;
    const subscription = AppState.addEventListener('change', next => handleAppStateChange(next));
    return () => {
      isMounted.current = false;
      subscription.remove();
      handleUnmount();
    };
  }, []);

  const recordedUri = state.status === 'recorded' ? state.uri : undefined;
  useEffect(
    () => () => {
      if (recordedUri) {
        fileSystem.deleteFile(recordedUri);
      }
    },
    [fileSystem, recordedUri],
  );

  return {state, startRecording, stopRecording, discardRecording: () => setState({status: 'idle'})};
}
