import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {TextInput, View} from 'react-native';
import {createStyles, fonts, metrics, radius, useColors} from '../theme';
import {IconButton} from './IconButton';

interface Props {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  autoFocus?: boolean;
}

export function SearchField(props: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.box}>
      <Search size={20} color={colors.textMuted} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={metrics.barFontScale}
        placeholderTextColor={colors.textMuted}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 18,
    paddingRight: 4,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: metrics.controlHeight,
    padding: 0,
    marginRight: 8,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 14,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
