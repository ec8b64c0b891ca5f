export interface RecordingProgress {
  durationSec: number;
  /** The current loudness, from 0 to 1. */
  level: number;
}

export interface AudioRecorder {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can, and resolves to whether recording is allowed. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Calls `onProgress` about ten times a second until `stopRecording`. */
  startRecording(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Resolves to the URI of the recording. The caller deletes the file when it is done with it. */
  stopRecording(): Promise<string>;
}

/** The player draws nothing, and stops when it unmounts. */
export interface AudioPlayerProps {
  uri: string;
  isPaused: boolean;
  /** The player moves here once it has loaded, and whenever it receives a new object. */
  seekTarget: {positionSec: number};
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
  onError: () => void;
  /** The system wants playback paused, as when headphones are unplugged. */
  onInterrupt: () => void;
}
