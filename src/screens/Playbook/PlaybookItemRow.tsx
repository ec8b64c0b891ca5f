import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import type {Item} from '../../services/generated/api';
import {describeItemType} from '../Library/itemTypes';

interface Props {
  item: Item;
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function PlaybookItemRow({item, index, isLast, onMove, onRemove}: Props): ReactElement {
  const {title} = item;
  return (
    <ListRow
      title={`${index + 1}. ${title}`}
      subtitle={`${describeItemType(item)}${item.isTeamOnly ? ' · Team only' : ''}`}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon={ChevronUp}
            label={`Move ${title} up`}
            color="link"
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon={ChevronDown}
            label={`Move ${title} down`}
            color="link"
            disabled={isLast}
            onPress={() => onMove(index + 1)}
          />
          <IconButton icon={X} label={`Remove ${title}`} onPress={onRemove} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row', marginHorizontal: -12}});
