import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, type Tone} from '../theme';

export interface IconAppearance {
  icon: LucideIcon;
  tone: Tone;
}

interface Props extends IconAppearance {
  size?: number;
  round?: boolean;
}

export function IconTile({icon: Icon, tone, size = 44, round}: Props): ReactElement {
  const {text, fill} = useColors().tones[tone];
  const shape = {width: size, height: size, borderRadius: size * (round ? 0.5 : 0.32)};
  return (
    <View aria-hidden style={[styles.tile, shape, {backgroundColor: fill}]}>
      <Icon size={Math.round(size / 2)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({tile: {alignItems: 'center', justifyContent: 'center'}});
