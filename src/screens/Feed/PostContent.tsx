import type {ReactElement} from 'react';
import {Text} from '../../components/Text';
import type {Post} from '../../services/generated/api';
import {formatClockTime, formatDay} from '../../utils/time';
import {VoiceNotePlayer} from './VoiceNotePlayer';

/** The time of a post from today, otherwise its day. */
export function formatPostTime({createdAt}: Post, now: number): string {
  const day = formatDay(createdAt, now);
  return day === 'Today' ? formatClockTime(createdAt) : day;
}

interface Props {
  post: Post;
  /** Truncates the text. */
  numberOfLines?: number;
}

export function PostContent({post, numberOfLines}: Props): ReactElement {
  const {text, audioPath, audioSec, waveform} = post;
  return (
    <>
      {text !== null && (
        <Text variant="message" selectable={!numberOfLines} numberOfLines={numberOfLines}>
          {text}
        </Text>
      )}
      {audioPath !== null && audioSec !== null && (
        <VoiceNotePlayer source={{audioPath}} durationSec={audioSec} waveform={waveform ?? []} />
      )}
    </>
  );
}
