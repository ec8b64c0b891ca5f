import {useEffect, useRef, type ReactElement} from 'react';
import type {AudioPlayerProps} from '../../src/platform/audio';

export function AudioPlayer({
  uri,
  isPaused,
  seekTarget,
  onProgress,
  onEnd,
  onError,
}: AudioPlayerProps): ReactElement {
  const audio = useRef<HTMLAudioElement>(null);

  useEffect(() => {
    if (audio.current) {
      audio.current.currentTime = seekTarget.positionSec;
    }
  }, [seekTarget]);

  useEffect(() => {
    if (isPaused) {
      audio.current?.pause();
    } else {
      // A pause rejects a pending `play()`, and a load failure arrives through `onError`.
      audio.current?.play().catch(() => undefined);
    }
  }, [isPaused]);

  return (
    <audio
      ref={audio}
      src={uri}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
