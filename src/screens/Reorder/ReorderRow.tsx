import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {IconButton} from '../../components/IconButton';
import {IconTile, type IconAppearance} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {createStyles, metrics, radius, useColors, useIsTextLarge} from '../../theme';

export const LONG_PRESS_DELAY_MS = 200;

export interface ReorderEntry extends IconAppearance {
  id: string;
  title: string;
}

interface Props {
  entry: ReorderEntry;
  index: number;
  isLast: boolean;
  onMove: (move: {from: number; to: number}) => void;
}

/** Dragged after a long press. The arrows do the same for those who cannot drag. */
export const ReorderRow = memo(function ReorderRowView({
  entry: {title, icon, tone},
  index,
  isLast,
  onMove,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  const startDrag = useReorderableDrag();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        focusable={false}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={startDrag}
        style={styles.handle}>
        <GripVertical size={18} color={colors.textMuted} />
        {!isTextLarge && <IconTile icon={icon} tone={tone} size={36} />}
        <Text variant="label" numberOfLines={isTextLarge ? 4 : 3} selectable={false}>
          {title}
        </Text>
      </Pressable>
      <IconButton
        icon={ChevronUp}
        label={`Move ${title} up`}
        color="link"
        disabled={index === 0}
        onPress={() => onMove({from: index, to: index - 1})}
      />
      <IconButton
        icon={ChevronDown}
        label={`Move ${title} down`}
        color="link"
        disabled={isLast}
        onPress={() => onMove({from: index, to: index + 1})}
      />
    </View>
  );
});

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 8,
    paddingRight: 4,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  handle: {
    flex: 1,
    minHeight: metrics.touchTarget + 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 10,
    paddingVertical: 8,
  },
}));
