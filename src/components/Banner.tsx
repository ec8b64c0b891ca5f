import type {LucideIcon} from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMaxFontScale, metrics, radius, useColors, useIsTextLarge, type Tone} from '../theme';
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
  const isTextLarge = useIsTextLarge();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, isTextLarge && styles.wrappingBanner, {backgroundColor: fill}]}>
      <Icon size={18} color={text} />
      <Text
        variant="control"
        tone={tone}
        maxFontSizeMultiplier={pinned ? metrics.barFontScale : getMaxFontScale(message)}
        style={[styles.message, isTextLarge && styles.wideMessage]}>
        {message}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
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
  // A button's own padding provides the inset.
  action: {maxWidth: '100%', marginRight: -12},
  // With large text, an `action` wider than an icon button moves to a line of its own.
  wrappingBanner: {flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0},
  wideMessage: {minWidth: '65%'},
});
