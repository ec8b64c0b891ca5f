import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMaxFontScale, useColors, useIsTextLarge, type Tone} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  titleTone?: Tone;
  /** Shown directly after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Shown below the subtitle. */
  status?: ReactNode;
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
  subtitleTone,
  status,
  leading,
  trailing,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const maxLineCount = isTextLarge ? 4 : 2;
  const Container = onPress ? Touchable : View;
  const showsChevron = onPress !== undefined && trailing === undefined;
  return (
    <Container style={[styles.row, isTextLarge && styles.wrappingRow]} onPress={onPress}>
      {leading}
      <View style={[styles.texts, isTextLarge && styles.wideTexts]}>
        <View style={styles.titleLine}>
          <Text
            variant="label"
            tone={titleTone}
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={getMaxFontScale(title)}>
            {title}
          </Text>
          {titleAccessory}
        </View>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            tone={subtitleTone}
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={getMaxFontScale(subtitle)}>
            {subtitle}
          </Text>
        )}
        {status && <View style={styles.status}>{status}</View>}
      </View>
      {showsChevron ? <ChevronRight size={18} color={colors.textMuted} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12},
  texts: {flex: 1},
  // With large text, a `trailing` wider than an icon button moves to a line of its own.
  wrappingRow: {flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 4},
  wideTexts: {minWidth: '55%'},
  status: {alignItems: 'flex-start', paddingTop: 4},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
