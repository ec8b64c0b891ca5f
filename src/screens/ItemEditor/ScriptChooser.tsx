import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {DividedRows} from '../../components/Card';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useAppSelector} from '../../hooks/useStore';
import {selectSearchIndex} from '../../services/library/library.slice';
import {searchItems} from '../../utils/search';
import {ItemRow} from '../Library/ItemRow';

const MAX_ROW_COUNT = 20;

interface Props {
  excludedItemId: string;
  onChoose: (itemId: string) => void;
}

export function ScriptChooser({excludedItemId, onChoose}: Props): ReactElement {
  const [query, setQuery] = useState('');
  const scripts = searchItems(useAppSelector(selectSearchIndex), query).filter(
    ({id, type}) => type === 'script' && id !== excludedItemId,
  );

  if (scripts.length === 0 && query === '') {
    return (
      <Text color="textMuted">
        There is no other script in your library yet. Add the message that should come next, then
        choose it here.
      </Text>
    );
  }
  return (
    <>
      <TextField
        label="Search scripts"
        icon={Search}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      <DividedRows>
        {scripts.slice(0, MAX_ROW_COUNT).map(script => (
          <ItemRow key={script.id} item={script} showsCategory onOpen={onChoose} />
        ))}
      </DividedRows>
      {scripts.length > MAX_ROW_COUNT && (
        <Text color="textMuted" centered>
          Search to see more.
        </Text>
      )}
      {scripts.length === 0 && (
        <Text color="textMuted" centered>
          No script matches that.
        </Text>
      )}
    </>
  );
}
