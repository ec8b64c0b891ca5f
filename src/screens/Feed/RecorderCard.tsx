import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {limits} from '../../services/generated/limits';
import {createStyles, metrics, radius} from '../../theme';
import {formatDuration} from '../../utils/time';
import {PlaybackProvider} from './PlaybackProvider';
import type {RecorderState, Recording} from './useVoiceRecorder';
import {VoiceNotePlayer} from './VoiceNotePlayer';
import {Waveform} from './Waveform';

const LIVE_LEVEL_COUNT = 36;
const SILENT_LEVELS = Array<number>(LIVE_LEVEL_COUNT).fill(0);

function LiveMeter({durationSec, levels}: Recording): ReactElement {
  const styles = useStyles();
  const latestLevels = [...SILENT_LEVELS, ...levels.slice(-LIVE_LEVEL_COUNT)];
  return (
    <View accessible role="timer" style={styles.meter}>
      <View style={styles.indicator} />
      <View style={styles.levels}>
        <Waveform levels={latestLevels.slice(-LIVE_LEVEL_COUNT)} progress={1} />
      </View>
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={metrics.barFontScale}
        style={styles.time}>
        {`${formatDuration(durationSec)} / ${formatDuration(limits.voiceNoteSeconds)}`}
      </Text>
    </View>
  );
}

interface Props {
  state: RecorderState;
  disabled: boolean;
  onStart: () => void;
  onStop: () => void;
  onDiscard: () => void;
  onOpenSettings: () => void;
}

export function RecorderCard({
  state,
  disabled,
  onStart,
  onStop,
  onDiscard,
  onOpenSettings,
}: Props): ReactElement {
  function renderContent(): ReactElement {
    switch (state.status) {
      case 'recording':
      case 'stopping':
        return (
          <>
            <LiveMeter durationSec={state.durationSec} levels={state.levels} />
            <Button
              label="Stop recording"
              variant="tinted"
              tone="danger"
              icon={CircleStop}
              busy={state.status === 'stopping'}
              onPress={onStop}
            />
          </>
        );
      case 'recorded':
        return (
          <>
            <PlaybackProvider>
              <VoiceNotePlayer
                note={{location: state.uri, durationSec: state.durationSec}}
                waveform={state.levels}
              />
            </PlaybackProvider>
            <Button
              label="Discard recording"
              variant="plain"
              tone="danger"
              icon={Trash2}
              disabled={disabled}
              onPress={onDiscard}
            />
          </>
        );
      case 'refused':
        return (
          <>
            <Banner
              tone="warning"
              icon={MicOff}
              message="The microphone is off for Pitchkey. Allow it in Settings to record."
            />
            <Button label="Open settings" variant="tinted" onPress={onOpenSettings} />
          </>
        );
      default:
        return (
          <>
            {'errorMessage' in state && state.errorMessage !== undefined && (
              <Banner message={state.errorMessage} />
            )}
            <Button
              label="Start recording"
              variant="tinted"
              icon={Mic}
              busy={state.status === 'starting'}
              disabled={disabled}
              onPress={onStart}
            />
          </>
        );
    }
  }

  return (
    <Card
      title="Voice note"
      accessory={
        <Text variant="caption" color="textMuted">
          {`Up to ${limits.voiceNoteSeconds / 60} minutes`}
        </Text>
      }>
      {renderContent()}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  meter: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  indicator: {width: 10, height: 10, borderRadius: 5, backgroundColor: colors.tones.danger.text},
  levels: {flex: 1},
  time: {minWidth: 70, flexShrink: 0, textAlign: 'right'},
}));
