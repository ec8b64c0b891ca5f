import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {Button} from '../../components/Button';
import {DividedRows} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {SettingsRow} from '../../components/SettingsRow';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import type {Language, PageButton} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {ButtonFormSheet} from './ButtonFormSheet';

interface Props {
  buttons: PageButton[];
  /** The languages that get a label of their own. */
  languages: Language[];
  onAdd: (button: PageButton) => Promise<unknown>;
  onChange: (button: PageButton) => Promise<unknown>;
  onDelete: (button: PageButton) => Promise<unknown>;
}

function ButtonRow({
  button,
  languages,
  onChange,
  onDelete,
}: Props & {button: PageButton}): ReactElement {
  const [runDeletion, isDeleting] = useConfirmedAction();
  const [isEditing, setIsEditing] = useState(false);

  function confirmDeletion(): Promise<void> {
    return runDeletion({
      title: `Delete “${button.label}”?`,
      message: 'It also disappears from the pages that were already sent. Its taps stay.',
      confirmLabel: 'Delete button',
      perform: () => onDelete(button),
    });
  }

  return (
    <>
      <SettingsRow
        icon={MousePointerClick}
        tone="success"
        title={button.label}
        subtitle={button.url}
        busy={isDeleting}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Pencil}
              label={`Edit ${button.label}`}
              onPress={() => setIsEditing(true)}
            />
            <IconButton icon={Trash} label={`Delete ${button.label}`} onPress={confirmDeletion} />
          </View>
        }
      />
      <ButtonFormSheet
        visible={isEditing}
        title="Edit button"
        button={button}
        languages={languages}
        onSave={onChange}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}

function createEmptyButton(): PageButton {
  return {id: generateUuid(), label: '', labels: {}, url: ''};
}

/** Edits the team's buttons, or an item's own. */
export function ButtonList(props: Props): ReactElement {
  const {buttons, languages, onAdd} = props;
  // A retry keeps the ID, because an attempt without a response may have succeeded.
  const [newButton, setNewButton] = useState(createEmptyButton);
  const [isAdding, setIsAdding] = useState(false);

  function startAdding(): void {
    if (buttons.some(button => button.id === newButton.id)) {
      setNewButton(createEmptyButton());
    }
    setIsAdding(true);
  }

  return (
    <>
      {buttons.length > 0 && (
        <DividedRows>
          {buttons.map(button => (
            <ButtonRow key={button.id} {...props} button={button} />
          ))}
        </DividedRows>
      )}
      {buttons.length < limits.buttonsPerPage && (
        <Button label="Add a button" icon={Plus} variant="tinted" compact onPress={startAdding} />
      )}
      <ButtonFormSheet
        key={newButton.id}
        visible={isAdding}
        title="New button"
        button={newButton}
        languages={languages}
        onSave={onAdd}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({actions: {flexDirection: 'row', marginRight: -10}});
