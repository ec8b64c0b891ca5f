import Send from 'lucide-react-native/icons/send';
import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useColors} from '../theme';

/** A key cap with a paper plane. */
export function Logo({size}: {size: number}): ReactElement {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={{width: size, height: size * 1.08}}>
      <Svg width="100%" height="100%" viewBox="0 0 100 108">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.logoLight} />
            <Stop offset="1" stopColor={colors.logoDark} />
          </LinearGradient>
        </Defs>
        <Rect y={8} width={100} height={100} rx={30} fill={colors.logoShadow} />
        <Rect width={100} height={100} rx={30} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={[styles.glyph, {width: size, height: size}]}>
        <Send size={size * 0.54} color={colors.onBrand} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
