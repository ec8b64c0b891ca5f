import {useField, useFormikContext} from 'formik';
import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {createStyles, fonts, metrics, radius, useColors, useIsTextLarge} from '../theme';
import {Field, type FieldProps} from './Field';

/** The native `maxLength` counts UTF-16 units, so it would cut text that the server accepts. */
interface Props extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional,
  hint,
  error,
  icon: Icon,
  style,
  onBlur,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}>
        {Icon && !isTextLarge && <Icon size={20} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={metrics.maxFontScale}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
          {...props}
        />
      </View>
    </Field>
  );
}

interface FormTextFieldProps extends Props {
  name: string;
  /** The keyboard's Enter key submits the form. */
  submitsForm?: boolean;
}

/** A `TextField` bound to the field `name` of the enclosing Formik form. */
export function FormTextField({name, submitsForm, ...props}: FormTextFieldProps): ReactElement {
  const [{value}, {error, touched}, {setValue}] = useField<string>(name);
  const {isSubmitting, submitForm} = useFormikContext();
  return (
    <TextField
      value={value}
      onChangeText={text => setValue(text)}
      onSubmitEditing={submitsForm && !isSubmitting ? submitForm : undefined}
      error={touched ? error : undefined}
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 18,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.card - 2,
  },
  focusedBox: {borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}`},
  invalidBox: {borderColor: colors.tones.danger.text, boxShadow: []},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.controlHeight - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    includeFontPadding: false,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {minHeight: 140, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top'},
}));
