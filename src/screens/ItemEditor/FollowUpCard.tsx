import {useField} from 'formik';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useAppSelector} from '../../hooks/useStore';
import {selectItem, selectSearchIndex} from '../../services/slices/library.slice';
import {searchItems} from '../../utils/search';
import {itemTypeAppearances} from '../common/appearances';
import {ItemRow} from '../common/ItemRow';

const MAX_ROW_COUNT = 20;

interface ChooserProps {
  excludedItemId: string;
  onChoose: (itemId: string) => void;
}

function ScriptChooser({excludedItemId, onChoose}: ChooserProps): ReactElement {
  const [query, setQuery] = useState('');
  const scripts = searchItems(useAppSelector(selectSearchIndex), query).filter(
    ({id, type}) => type === 'script' && id !== excludedItemId,
  );
  return (
    <>
      <TextField label="Search scripts" value={query} autoCorrect={false} onChangeText={setQuery} />
      <View>
        {scripts.slice(0, MAX_ROW_COUNT).map(script => (
          <ItemRow key={script.id} item={script} showsCategory onOpen={onChoose} />
        ))}
      </View>
      {scripts.length > MAX_ROW_COUNT && (
        <Text color="textMuted" centered>
          Search to see more.
        </Text>
      )}
      {scripts.length === 0 && (
        <Text color="textMuted" centered>
          {query.trim() ? 'No script matches that.' : 'Add another script to your library first.'}
        </Text>
      )}
    </>
  );
}

export function FollowUpCard({itemId}: {itemId: string}): ReactElement {
  const [{value: scriptId}, {error}, {setValue}] = useField<string | null>('followUpItemId');
  const script = useAppSelector(state => (scriptId ? selectItem(state, scriptId) : undefined));
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseScript(id: string): void {
    setValue(id);
    setIsChoosing(false);
  }

  return (
    <Card>
      <Field
        label="Follow-up script"
        optional
        hint="Sent in one tap to people who opened this."
        error={error}>
        {scriptId ? (
          <ListRow
            title={script?.title ?? 'Script removed'}
            leading={<IconTile {...itemTypeAppearances.script} />}
            trailing={
              <IconButton
                icon={X}
                label="Remove the follow-up script"
                onPress={() => setValue(null)}
              />
            }
          />
        ) : (
          <Button
            label="Choose a script"
            variant="tinted"
            compact
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Field>
      <Sheet
        visible={isChoosing}
        title="Follow up with"
        onRequestClose={() => setIsChoosing(false)}>
        <ScriptChooser excludedItemId={itemId} onChoose={chooseScript} />
      </Sheet>
    </Card>
  );
}
