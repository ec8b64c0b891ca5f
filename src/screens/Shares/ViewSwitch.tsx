import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createStyles, metrics, radius} from '../../theme';

export type SharesView = 'shares' | 'people';

const OPTIONS: {value: SharesView; label: string}[] = [
  {value: 'shares', label: 'Links'},
  {value: 'people', label: 'People'},
];

interface Props {
  value: SharesView;
  onChange: (value: SharesView) => void;
}

export function ViewSwitch({value, onChange}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {OPTIONS.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onChange(option.value)}>
            <Text
              variant={isSelected ? 'label' : 'control'}
              color="onBrand"
              numberOfLines={1}
              style={isSelected && styles.selectedText}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {flexDirection: 'row', borderRadius: radius.full, backgroundColor: colors.brandControl},
  option: {
    flex: 1,
    minHeight: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.brandControl,
    borderRadius: radius.full,
  },
  selectedOption: {backgroundColor: colors.onBrand},
  selectedText: {color: colors.primary},
}));
