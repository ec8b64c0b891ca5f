import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics, radius, useColors, type Tone} from '../theme';
import {Text} from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({label, tone, icon: Icon}: Props): ReactElement {
  const {text, fill} = useColors().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      {Icon && <Icon size={14} color={text} />}
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={metrics.barFontScale}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
});
