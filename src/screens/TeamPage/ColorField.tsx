import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../../components/Touchable';
import type {TeamColorName, TeamPage} from '../../services/generated/api';
import {metrics, radius, useColors} from '../../theme';

interface Props {
  choices: TeamPage['colorChoices'];
  value: TeamColorName;
  onChange: (color: TeamColorName) => void;
}

export function ColorField({choices, value, onChange}: Props): ReactElement {
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Color" style={styles.swatches}>
      {choices.map(({name, primary}) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={name === value}
          style={styles.target}
          onPress={() => onChange(name)}>
          <View style={[styles.swatch, {backgroundColor: primary}]}>
            {name === value && <Check size={22} color={colors.onBrand} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 12},
  target: {width: '25%', alignItems: 'center'},
  swatch: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
