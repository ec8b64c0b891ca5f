import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useColors} from '../theme';
import type {IconAppearance} from './IconTile';
import {SettingsRow} from './SettingsRow';
import {Touchable} from './Touchable';

interface Props extends IconAppearance {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is smaller than a touch target. */
export function SwitchRow({value, onChange, ...rowProps}: Props): ReactElement {
  const colors = useColors();
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <SettingsRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              thumbColor={colors.onBrand}
              trackColor={{true: colors.primary, false: colors.inputBorder}}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
