import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {usePlayback, type VoiceNote} from './PlaybackProvider';
import {PlayBar} from './PlayBar';

interface Props {
  note: VoiceNote;
  waveform: number[];
}

/** The controls of one note. The enclosing `PlaybackProvider` plays it. */
export function VoiceNotePlayer({note, waveform}: Props): ReactElement {
  const {status, hasFailed, positionSec, togglePlayback, seekTo} = usePlayback(note);
  return (
    <View>
      <PlayBar
        status={status}
        positionSec={positionSec}
        durationSec={note.durationSec}
        waveform={waveform}
        onToggle={togglePlayback}
        onSeek={seekTo}
      />
      {hasFailed && (
        <Text variant="caption" tone="danger" role="alert" style={styles.error}>
          This voice note didn't play. Check your connection and press play again.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({error: {marginTop: 6}});
