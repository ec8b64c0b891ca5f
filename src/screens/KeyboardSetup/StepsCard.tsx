import Check from 'lucide-react-native/icons/check';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import type {KeyboardStatus} from '../../platform/keyboard';
import {isKeyboardReady} from '../../services/keyboard/keyboard.api';
import {createStyles, radius} from '../../theme';
import {describeStatus, type SetupGuide, type SetupStep} from './guides';

const MARKER_SIZE = 36;

interface StepRowProps {
  step: SetupStep;
  stepNumber: number;
  isDone: boolean;
}

function StepRow({step, stepNumber, isDone}: StepRowProps): ReactElement {
  const styles = useStyles();
  const label = `${step.title}. ${isDone ? 'Done.' : step.instruction}`;
  return (
    <View accessible role="group" aria-label={label} style={styles.step}>
      {isDone ? (
        <IconTile icon={Check} tone="success" size={MARKER_SIZE} round />
      ) : (
        <View style={styles.marker}>
          <Text variant="heading" tone="info" allowFontScaling={false}>
            {stepNumber}
          </Text>
        </View>
      )}
      <View style={styles.stepTexts}>
        <Text variant="label">{step.title}</Text>
        {!isDone && <Text color="textMuted">{step.instruction}</Text>}
      </View>
    </View>
  );
}

interface Props {
  guide: SetupGuide;
  /** Undefined while it is being read, or if it cannot be. */
  status: KeyboardStatus | undefined;
  onOpenSettings: () => void;
}

export function StepsCard({guide, status, onOpenSettings}: Props): ReactElement {
  const styles = useStyles();
  const isReady = status !== undefined && isKeyboardReady(status);
  const badge = status && (
    <View aria-live="polite">
      <Badge {...describeStatus(status)} />
    </View>
  );
  return (
    <Card title="Set it up" accessory={badge} style={styles.card}>
      {guide.steps.map((step, index) => (
        <StepRow
          key={step.title}
          step={step}
          stepNumber={index + 1}
          isDone={status?.[step.statusField] ?? false}
        />
      ))}
      <Button
        label="Open settings"
        icon={Settings}
        variant={isReady ? 'tinted' : 'primary'}
        compact={isReady}
        onPress={onOpenSettings}
      />
      {!isReady && (
        <Text variant="caption" color="textMuted" centered>
          {guide.note}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: {gap: 16},
  step: {flexDirection: 'row', gap: 12},
  stepTexts: {flex: 1, justifyContent: 'center', gap: 2},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.tones.info.fill,
  },
}));
