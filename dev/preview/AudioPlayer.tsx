import {useEffect, useRef, useState, type ReactElement} from 'react';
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
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && audio.current) {
      audio.current.currentTime = seekTarget.positionSec;
    }
  }, [isLoaded, seekTarget]);

  useEffect(() => {
    if (isPaused || !isLoaded) {
      audio.current?.pause();
    } else {
      // A pause rejects a pending `play()`, and a load failure arrives through `onError`.
      audio.current?.play().catch(() => undefined);
    }
  }, [isLoaded, isPaused]);

  return (
    <audio
      ref={audio}
      src={uri}
      onLoadedMetadata={() => setIsLoaded(true)}
      onTimeUpdate={event => onProgress(event.currentTarget.currentTime)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
