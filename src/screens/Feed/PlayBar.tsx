import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useRef, useState, type ReactElement} from 'react';
import {ActivityIndicator, View, type GestureResponderEvent} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createStyles, metrics, radius, useColors} from '../../theme';
import {formatDuration} from '../../utils/time';
import {Waveform} from './Waveform';

const SEEK_STEP_SEC = 5;
const SEEK_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export type PlaybackStatus = 'paused' | 'loading' | 'playing';

interface Props {
  status: PlaybackStatus;
  positionSec: number;
  durationSec: number;
  waveform: number[];
  onToggle: () => void;
  onSeek: (positionSec: number) => void;
}

/** A tap or a drag on the waveform seeks. */
export function PlayBar({
  status,
  positionSec,
  durationSec,
  waveform,
  onToggle,
  onSeek,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const track = useRef({pageX: 0, width: 1});
  const [dragPositionSec, setDragPositionSec] = useState<number>();

  const clampPosition = (seconds: number): number => Math.min(durationSec, Math.max(0, seconds));
  const shownSec = clampPosition(dragPositionSec ?? positionSec);
  const elapsedText = formatDuration(shownSec);
  const durationText = formatDuration(durationSec);
  const ToggleIcon = status === 'paused' ? Play : Pause;

  // `locationX` is unreliable once the finger leaves the view, so a drag is measured in `pageX`.
  function getTouchPosition({nativeEvent}: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - track.current.pageX) / track.current.width;
    return clampPosition(fraction * durationSec);
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={status === 'paused' ? 'Play voice note' : 'Pause voice note'}
        aria-busy={status === 'loading'}
        style={styles.toggle}
        onPress={onToggle}>
        {status === 'loading' ? (
          <ActivityIndicator color={colors.onBrand} />
        ) : (
          <ToggleIcon size={20} color={colors.onBrand} fill={colors.onBrand} />
        )}
      </Touchable>
      <View
        accessible
        role="slider"
        aria-label="Position in voice note"
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSec)}
        aria-valuenow={Math.floor(shownSec)}
        aria-valuetext={`${elapsedText} of ${durationText}`}
        accessibilityActions={SEEK_ACTIONS}
        onAccessibilityAction={({nativeEvent: {actionName}}) =>
          onSeek(clampPosition(positionSec + (actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC))
        }
        onLayout={({nativeEvent}) => (track.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={({nativeEvent}) => {
          track.current.pageX = nativeEvent.pageX - nativeEvent.locationX;
        }}
        onResponderMove={event => setDragPositionSec(getTouchPosition(event))}
        onResponderRelease={event => {
          setDragPositionSec(undefined);
          onSeek(getTouchPosition(event));
        }}
        onResponderTerminate={() => setDragPositionSec(undefined)}
        style={styles.track}>
        <Waveform levels={waveform} progress={shownSec / durationSec} />
      </View>
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={metrics.barFontScale}
        style={styles.time}>
        {status === 'paused' && shownSec === 0 ? durationText : `${elapsedText} / ${durationText}`}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 5,
    paddingRight: 16,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  toggle: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  track: {flex: 1, height: metrics.touchTarget, justifyContent: 'center'},
  /** Wide enough for both times, so that the waveform keeps its width when playback starts. */
  time: {minWidth: 66, flexShrink: 0, textAlign: 'right'},
}));
