import type {LucideIcon} from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {radius, useColors, type Tone} from '../theme';
import {Button} from './Button';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Text} from './Text';

/** Below this window height, the full-size icon would push the buttons off the screen. */
const COMPACT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = 'info',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const haloColor = `${useColors().tones[tone].fill}66`;
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <Card style={!isCompact && styles.spaciousCard}>
      <View style={[styles.halo, isCompact && styles.compactHalo, {backgroundColor: haloColor}]}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 56 : 88} round />
      </View>
      <View style={styles.texts}>
        <Text variant="title" role="heading" centered>
          {title}
        </Text>
        <Text color="textMuted" centered>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <EmptyState icon={CloudOff} tone="warning" title="That didn't load" message={message}>
      <Button label="Try again" onPress={() => onRetry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spaciousCard: {paddingTop: 40, paddingBottom: 28, paddingHorizontal: 28},
  halo: {alignSelf: 'center', padding: 20, borderRadius: radius.full},
  compactHalo: {padding: 10},
  texts: {gap: 6, paddingVertical: 8},
});
