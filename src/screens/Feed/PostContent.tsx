import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {openUrl} from '../../components/openUrl';
import {Text} from '../../components/Text';
import type {Post} from '../../services/generated/api';
import {formatClockTime, formatDay} from '../../utils/time';
import {splitLinks} from './splitLinks';
import {VoiceNotePlayer} from './VoiceNotePlayer';

/** The time of a post from today, otherwise its day. */
export function formatPostTime({createdAt}: Post, now: number): string {
  const day = formatDay(createdAt, now);
  return day === 'Today' ? formatClockTime(createdAt) : day;
}

function PostLink({text, url}: {text: string; url: string}): ReactElement {
  return (
    <Text
      variant="message"
      color="link"
      role="link"
      style={styles.link}
      onPress={() => openUrl(url)}>
      {text}
    </Text>
  );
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
          {splitLinks(text).map((part, index) =>
            part.url ? <PostLink key={index} text={part.text} url={part.url} /> : part.text,
          )}
        </Text>
      )}
      {audioPath !== null && audioSec !== null && (
        <VoiceNotePlayer
          note={{location: audioPath, durationSec: audioSec, post}}
          waveform={waveform ?? []}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
