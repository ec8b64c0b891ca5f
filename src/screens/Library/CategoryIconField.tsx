import {useField} from 'formik';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field} from '../../components/Field';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {createStyles} from '../../theme';
import {categoryAppearances} from './categoryAppearances';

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
            style={styles.cell}>
            <View style={[styles.ring, icon === selectedIcon && styles.selectedRing]}>
              <IconTile {...appearance} size={38} />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = createStyles(colors => ({
  icons: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 8},
  // Six columns.
  cell: {width: '16.66%', alignItems: 'center'},
  ring: {padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: 16},
  selectedRing: {borderColor: colors.link},
}));
