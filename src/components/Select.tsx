import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type {ReactElement} from 'react';
import {Dropdown} from 'react-native-element-dropdown';
import {createStyles, fonts, metrics, radius, useColors} from '../theme';
import {Field, type FieldProps} from './Field';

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
  const renderChevron = (): ReactElement => <ChevronDown size={20} color={colors.textMuted} />;
  return (
    <Field {...fieldProps}>
      <Dropdown
        accessibilityLabel={fieldProps.label}
        data={options}
        labelField="label"
        valueField="value"
        value={value}
        placeholder={placeholder}
        onChange={option => onChange(option.value)}
        autoScroll={false}
        maxHeight={280}
        fontFamily={fonts.regular}
        activeColor={colors.tones.info.fill}
        renderRightIcon={renderChevron}
        selectedTextProps={{numberOfLines: 1}}
        style={styles.box}
        containerStyle={styles.menu}
        selectedTextStyle={styles.text}
        itemTextStyle={styles.text}
        placeholderStyle={styles.placeholder}
      />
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
  menu: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  text: {color: colors.text, fontSize: 16},
  placeholder: {color: colors.textMuted, fontSize: 16},
}));
