import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {metrics, radius, useColors, useIsTextLarge, type Colors} from '../theme';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type Variant = 'primary' | 'tinted' | 'surface' | 'plain' | 'danger';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `surface` is for buttons outside a card; `plain` looks like a link. */
  variant?: Variant;
  /** Colors the `tinted`, `surface` and `plain` variants. */
  tone?: keyof Colors['tones'];
  /** Decorative. With large text, the label needs its width. */
  icon?: LucideIcon;
  compact?: boolean;
  busy?: boolean;
}

function getVariantColors(
  colors: Colors,
  variant: Variant,
  tone: Props['tone'],
): {text: string; fill?: string} {
  const text = tone ? colors.tones[tone].text : colors.link;
  return {
    primary: {text: colors.onBrand, fill: colors.primary},
    danger: {text: colors.onBrand, fill: colors.dangerFill},
    tinted: colors.tones[tone ?? 'info'],
    surface: {text, fill: colors.surface},
    plain: {text},
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  tone,
  icon: Icon,
  compact,
  busy,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const {text, fill} = getVariantColors(useColors(), variant, tone);
  const isTextLarge = useIsTextLarge();
  const isCompact = compact || variant === 'plain';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, isCompact && styles.compact, {backgroundColor: fill}, style]}
      {...props}>
      {busy ? (
        <ActivityIndicator color={text} />
      ) : (
        Icon && !isTextLarge && <Icon size={isCompact ? 18 : 20} color={text} />
      )}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        centered
        numberOfLines={2}
        style={{color: text}}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radius.full,
  },
  compact: {minHeight: metrics.touchTarget, paddingHorizontal: 16},
});
