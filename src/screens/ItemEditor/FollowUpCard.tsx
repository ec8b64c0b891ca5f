import {useField} from 'formik';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Field} from '../../components/Field';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {useAppSelector} from '../../hooks/useStore';
import {selectItem} from '../../services/library/library.slice';
import {itemTypes} from '../Library/itemTypes';
import {ScriptChooser} from './ScriptChooser';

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
            leading={<IconTile {...itemTypes.script} />}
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
