import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, type Tone} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  titleTone?: Tone;
  /** Shown directly after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron if the row is pressable. Null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleTone,
  titleAccessory,
  subtitle,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const Container = onPress ? Touchable : View;
  const showsChevron = onPress !== undefined && trailing === undefined;
  return (
    <Container style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" tone={titleTone} numberOfLines={2}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {showsChevron ? <ChevronRight size={18} color={colors.textMuted} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12},
  texts: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
