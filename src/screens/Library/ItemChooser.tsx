import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {DividedRows} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectSearchIndex} from '../../services/library/library.slice';
import {searchItems} from '../../utils/search';
import {ItemRow} from './ItemRow';

const MAX_ROW_COUNT = 20;

interface Props {
  /** What can be chosen, such as "script". */
  noun: string;
  isChoosable: (item: Item) => boolean;
  emptyMessage: string;
  onChoose: (itemId: string) => void;
}

/** A search field over the first matching items, for a sheet. */
export function ItemChooser({noun, isChoosable, emptyMessage, onChoose}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const items = searchItems(useAppSelector(selectSearchIndex), query).filter(isChoosable);

  if (items.length === 0 && query === '') {
    return <Text color="textMuted">{emptyMessage}</Text>;
  }
  return (
    <>
      <TextField
        label={`Search ${noun}s`}
        icon={Search}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      <DividedRows>
        {items.slice(0, MAX_ROW_COUNT).map(item => (
          <ItemRow key={item.id} item={item} showsCategory onOpen={onChoose} />
        ))}
      </DividedRows>
      {items.length > MAX_ROW_COUNT && (
        <Text color="textMuted" centered>
          Search to see more.
        </Text>
      )}
      {items.length === 0 && (
        <Text color="textMuted" centered>
          {`No ${noun} matches that.`}
        </Text>
      )}
    </>
  );
}

interface SheetProps extends Pick<Props, 'onChoose'> {
  visible: boolean;
  title: string;
  excludedItemIds?: string[];
  onClose: () => void;
}

/** Chooses one of the items that members can see. */
export function ItemChooserSheet({
  visible,
  title,
  excludedItemIds = [],
  onChoose,
  onClose,
}: SheetProps): ReactElement {
  return (
    <Sheet visible={visible} title={title} onRequestClose={onClose}>
      <ItemChooser
        noun="item"
        isChoosable={({id, status}) => status === 'published' && !excludedItemIds.includes(id)}
        emptyMessage="There is nothing more to choose. Add an item to your library first."
        onChoose={itemId => {
          onChoose(itemId);
          onClose();
        }}
      />
    </Sheet>
  );
}
