import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useRef, useState, type ReactElement} from 'react';
import {Keyboard, StatusBar, StyleSheet, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {createStyles, fonts, metrics, radius, useColors} from '../theme';
import {Field, type FieldProps} from './Field';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** On Android the library adds this to the menu's position, which is wrong when edge to edge. */
const STATUS_BAR_HEIGHT = StatusBar.currentHeight ?? 0;

interface Props<Value extends string> extends FieldProps {
  options: {value: Value; label: string}[];
  value: Value;
  placeholder?: string;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({
  options,
  value,
  placeholder,
  onChange,
  ...fieldProps
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const dropdown = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    Keyboard.dismiss();
    dropdown.current?.open();
  }

  const renderChevron = (): ReactElement => <ChevronDown size={20} color={colors.textMuted} />;
  const renderOption = ({label}: {label: string}, isSelected?: boolean): ReactElement => (
    <Text variant="message" role="option" aria-selected={isSelected} style={styles.option}>
      {label}
    </Text>
  );

  return (
    <Field {...fieldProps}>
      <View>
        <Dropdown
          ref={dropdown}
          data={options}
          labelField="label"
          valueField="value"
          value={value}
          placeholder={placeholder}
          onChange={option => onChange(option.value)}
          onFocus={() => setIsOpen(true)}
          onBlur={() => setIsOpen(false)}
          autoScroll={false}
          maxHeight={300}
          fontFamily={fonts.regular}
          activeColor={colors.tones.info.fill}
          renderItem={renderOption}
          renderRightIcon={renderChevron}
          selectedTextProps={{
            'aria-hidden': true,
            maxFontSizeMultiplier: metrics.barFontScale,
            numberOfLines: 1,
          }}
          style={[styles.box, Boolean(fieldProps.error) && styles.invalidBox]}
          containerStyle={styles.menu}
          selectedTextStyle={styles.text}
          placeholderStyle={styles.placeholder}
        />
        {/* The library's own control has no role or value, and is smaller than a touch target. */}
        <Touchable
          role="combobox"
          aria-label={fieldProps.label}
          aria-expanded={isOpen}
          aria-valuetext={options.find(option => option.value === value)?.label ?? placeholder}
          style={StyleSheet.absoluteFill}
          onPress={openMenu}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    minHeight: metrics.controlHeight,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.full,
  },
  invalidBox: {borderColor: colors.tones.danger.text},
  menu: {
    marginTop: -STATUS_BAR_HEIGHT,
    marginBottom: STATUS_BAR_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  option: {paddingHorizontal: 18, paddingVertical: 14},
  text: {color: colors.text, fontSize: 16},
  placeholder: {color: colors.textMuted, fontSize: 16},
}));
