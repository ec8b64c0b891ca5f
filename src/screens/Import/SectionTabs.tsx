import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createStyles, metrics, radius, useColors, type Tone} from '../../theme';
import {formatNumber} from '../../utils/text';
import type {PreviewSections, SectionName} from './previewSections';

const TABS: {name: SectionName; label: string; tone: Tone}[] = [
  {name: 'additions', label: 'To add', tone: 'success'},
  {name: 'existing', label: 'Existing', tone: 'info'},
  {name: 'problems', label: 'Problems', tone: 'warning'},
];

interface Props {
  sections: PreviewSections;
  selectedName: SectionName;
  onSelect: (name: SectionName) => void;
}

/** Each section's count, as a tile that selects the section. */
export function SectionTabs({sections, selectedName, onSelect}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({name, label, tone}) => {
        const count = sections[name].length;
        const isSelected = name === selectedName;
        const {text, fill} = colors.tones[tone];
        const textProps = {
          tone: count > 0 ? tone : undefined,
          color: 'textMuted',
          numberOfLines: 1,
          maxFontSizeMultiplier: metrics.barFontScale,
        } as const;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={`${label}: ${count}`}
            aria-selected={isSelected}
            style={[
              styles.tab,
              count > 0 && {backgroundColor: fill},
              isSelected && {borderColor: text},
            ]}
            onPress={() => onSelect(name)}>
            <Text variant="title" {...textProps}>
              {formatNumber(count)}
            </Text>
            <Text variant="captionStrong" {...textProps}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tabs: {flexDirection: 'row', gap: 8},
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.panel,
    backgroundColor: colors.surfaceMuted,
  },
}));
