import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useColors} from '../../theme';

const MARKER_SIZE = 36;

export interface StepView {
  key: string;
  title: string;
  subtitle?: string;
  isDone: boolean;
  onPress: () => void;
}

interface Props {
  step: StepView;
  position: number;
  /** It is the first step that is not done. */
  isNext: boolean;
}

export function StepRow({step, position, isNext}: Props): ReactElement {
  const colors = useColors();
  const fill = isNext ? colors.primary : colors.surfaceMuted;
  return (
    <ListRow
      title={step.title}
      titleTone={step.isDone ? 'neutral' : undefined}
      subtitle={step.subtitle}
      leading={
        step.isDone ? (
          <View role="img" aria-label="Done">
            <IconTile icon={Check} tone="success" size={MARKER_SIZE} round />
          </View>
        ) : (
          <View style={[styles.marker, {backgroundColor: fill}]}>
            <Text variant="label" color={isNext ? 'onBrand' : 'textMuted'} allowFontScaling={false}>
              {position}
            </Text>
          </View>
        )
      }
      onPress={step.onPress}
    />
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
  },
});
