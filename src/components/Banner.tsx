import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics, radius, useColors, type Tone} from '../theme';
import {useAnnouncement} from './announcements';
import {Text} from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ReactNode;
  /** Limits the text size of a banner that does not scroll away. */
  pinned?: boolean;
}

/** An inline notice. By default it reports an error. */
export function Banner({
  message,
  tone = 'danger',
  icon: Icon = CircleAlert,
  action,
  pinned,
}: Props): ReactElement {
  const {text, fill} = useColors().tones[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View role="alert" aria-live="polite" style={[styles.banner, {backgroundColor: fill}]}>
      <Icon size={18} color={text} />
      <Text
        variant="control"
        tone={tone}
        maxFontSizeMultiplier={pinned ? metrics.barFontScale : metrics.maxFontScale}
        style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: radius.panel,
  },
  message: {flex: 1, paddingVertical: 10},
});
