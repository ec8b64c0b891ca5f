import {useField} from 'formik';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field} from '../../components/Field';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {createStyles} from '../../theme';
import {categoryAppearances} from '../common/appearances';

/** The `icon` field of the enclosing form. */
export function CategoryIconField(): ReactElement {
  const styles = useStyles();
  const [{value: selectedIcon}, , {setValue}] = useField<string>('icon');
  return (
    <Field label="Icon">
      <View role="radiogroup" aria-label="Icon" style={styles.icons}>
        {Object.entries(categoryAppearances).map(([icon, {label, ...appearance}]) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={label}
            aria-checked={icon === selectedIcon}
            onPress={() => setValue(icon)}
            style={[styles.icon, icon === selectedIcon && styles.selectedIcon]}>
            <IconTile {...appearance} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  icons: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  icon: {padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: 18},
  selectedIcon: {borderColor: colors.link},
}));
