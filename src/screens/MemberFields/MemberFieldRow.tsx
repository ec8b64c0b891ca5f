import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/IconButton';
import {SettingsRow} from '../../components/SettingsRow';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import type {MemberField} from '../../services/generated/api';
import {useDeleteMemberFieldMutation} from '../../services/memberFields/memberFields.api';
import {getErrorMessage, hasProblemCode} from '../../services/problem';
import {RenameFieldSheet} from './FieldFormSheet';
import {fieldKinds} from './fieldKinds';

export function MemberFieldRow({field}: {field: MemberField}): ReactElement {
  const [deleteField, {error: deletionError}] = useDeleteMemberFieldMutation();
  const [runDeletion, isDeleting] = useConfirmedAction();
  const [isRenaming, setIsRenaming] = useState(false);
  const {icon, tone} = fieldKinds[field.kind];

  function confirmDeletion(): Promise<void> {
    return runDeletion({
      title: `Delete ${field.name}?`,
      message: 'What your members entered for it is deleted too.',
      confirmLabel: 'Delete field',
      async perform() {
        const {error} = await deleteField(field.id);
        // The list of uses stays on screen, and a field that is already gone needs no message.
        const isHandled = ['member_field_in_use', 'member_field_not_found'].some(code =>
          hasProblemCode(error, code),
        );
        if (error && !isHandled) {
          throw error;
        }
      },
    });
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        tone={tone}
        title={field.name}
        subtitle={field.placeholder}
        busy={isDeleting}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Pencil}
              label={`Rename ${field.name}`}
              onPress={() => setIsRenaming(true)}
            />
            <IconButton icon={Trash} label={`Delete ${field.name}`} onPress={confirmDeletion} />
          </View>
        }
      />
      {hasProblemCode(deletionError, 'member_field_in_use') && (
        <View style={styles.banner}>
          <Banner tone="warning" message={getErrorMessage(deletionError)} />
        </View>
      )}
      <RenameFieldSheet field={field} visible={isRenaming} onClose={() => setIsRenaming(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginRight: -10},
  banner: {paddingBottom: 12},
});
