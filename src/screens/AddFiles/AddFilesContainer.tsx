import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {FormSheet} from '../../components/connected/FormSheet';
import {IconButton} from '../../components/IconButton';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ListBody} from '../../components/ScreenBody';
import {Text} from '../../components/Text';
import {FormTextField} from '../../components/TextField';
import {useAppDispatch} from '../../hooks/useStore';
import {limits} from '../../services/generated/limits';
import {renameAddedItem} from '../../services/uploads/addedItems';
import {additionsRemoved, type RefusedFile} from '../../services/uploads/uploads.slice';
import {createRequiredTextSchema} from '../../utils/validation';
import {useLibraryRefresh} from '../Library/useLibraryRefresh';
import type {ScreenProps} from '../routes';
import {AddedItemRow} from './AddedItemRow';
import {SourceCard} from './SourceCard';
import {useAdditions} from './useAdditions';

const titleSchema = object({title: createRequiredTextSchema('The title', limits.titleLength)});

function RefusedFileRow({file: {id, name, message}}: {file: RefusedFile}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={name}
      leading={<IconTile icon={FileX} tone="danger" size={48} />}
      status={
        <Text variant="caption" tone="danger">
          {message}
        </Text>
      }
      trailing={
        <IconButton
          icon={X}
          label={`Dismiss ${name}`}
          style={styles.dismissButton}
          onPress={() => dispatch(additionsRemoved([id]))}
        />
      }
    />
  );
}

export function AddFilesContainer({route}: ScreenProps<'AddFiles'>): ReactElement {
  const dispatch = useAppDispatch();
  const refreshLibrary = useLibraryRefresh();
  const {rows, finishedIds, addingCount, summary} = useAdditions();
  const [renamedItem, setRenamedItem] = useState({id: '', title: ''});
  const [isRenaming, setIsRenaming] = useState(false);
  const startRenaming = useCallback((item: typeof renamedItem) => {
    setRenamedItem(item);
    setIsRenaming(true);
  }, []);

  const heading = (
    <View>
      <Text variant="heading" role="heading" aria-live="polite">
        {summary}
      </Text>
      {addingCount > 0 && (
        <Text variant="caption" color="textMuted">
          You can leave this screen. If Pitchkey closes, it continues next time.
        </Text>
      )}
    </View>
  );

  return (
    <StackScreen title="Add files">
      <ListBody
        data={rows}
        onRefresh={refreshLibrary}
        ListHeaderComponent={<SourceCard initialCategoryId={route.params.categoryId} />}
        renderItem={({item: row, index}) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1} heading={heading}>
            {'message' in row ? (
              <RefusedFileRow file={row} />
            ) : (
              <AddedItemRow addedItem={row} onRename={startRenaming} />
            )}
          </CardSegment>
        )}
        ListFooterComponent={
          rows.some(({id}) => finishedIds.includes(id)) ? (
            <Button
              label="Clear finished"
              variant="surface"
              onPress={() => dispatch(additionsRemoved(finishedIds))}
            />
          ) : null
        }
      />
      <FormSheet
        key={renamedItem.id}
        visible={isRenaming}
        title="Rename"
        savedValues={{title: renamedItem.title}}
        validationSchema={titleSchema}
        onSave={({title}) => dispatch(renameAddedItem(renamedItem.id, title.trim()))}
        onClose={() => setIsRenaming(false)}>
        <FormTextField name="title" label="Title" enterKeyHint="done" autoFocus selectTextOnFocus />
      </FormSheet>
    </StackScreen>
  );
}

const styles = StyleSheet.create({dismissButton: {marginRight: -8}});
