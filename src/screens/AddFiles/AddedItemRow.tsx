import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectItem} from '../../services/library/library.slice';
import {cancelAddedItem} from '../../services/uploads/addedItems';
import {retryUpload} from '../../services/uploads/uploadJobs';
import type {AddedItem} from '../../services/uploads/uploads.slice';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {PictureUploads} from '../Uploads/PictureUploads';
import {canRetry, usePictureJobs, useUploadState} from '../Uploads/uploadState';

interface Props {
  addedItem: AddedItem;
  /** Must be stable, or every row re-renders with its list. */
  onRename: (item: {id: string; title: string}) => void;
}

export const AddedItemRow = memo(function AddedItemRowView({
  addedItem,
  onRename,
}: Props): ReactElement {
  const {id, type, creation} = addedItem;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [runAction, isCancelling] = useConfirmedAction();
  const item = useAppSelector(state => selectItem(state, id));
  const uploadState = useUploadState(id, 'item');
  const pictureJobs = usePictureJobs(id);
  const {job, message, needsFile, percent} = uploadState ?? {};
  const title = item && creation === 'confirmed' ? item.title : addedItem.title;
  const isRetryable = job !== undefined && canRetry(job) && !isCancelling;

  const confirmCancellation = (): Promise<void> =>
    runAction({
      title: `Cancel “${title}”?`,
      message: "It won't be in your library. The original stays on your phone.",
      confirmLabel: "Don't add it",
      cancelLabel: 'Keep it',
      perform: () => dispatch(cancelAddedItem(id)),
    });

  return (
    <View role="group" aria-label={title}>
      <ListRow
        title={title}
        leading={
          <ItemThumbnail
            type={type}
            path={item?.thumbnailPath ?? null}
            localUri={item?.thumbnailPath ? undefined : pictureJobs[0]?.file.uri}
            width={48}
            height={48}
          />
        }
        status={
          uploadState ? (
            <Badge label={uploadState.label} tone={uploadState.tone} />
          ) : (
            <Badge label="Added" tone="success" icon={Check} />
          )
        }
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon={Pencil}
              label={`Rename ${title}`}
              onPress={() => onRename({id, title})}
            />
            {item?.status !== 'published' && (
              <IconButton
                icon={X}
                label={`Cancel ${title}`}
                disabled={isCancelling}
                onPress={confirmCancellation}
              />
            )}
          </View>
        }
      />
      {percent !== undefined && (
        <View style={styles.details}>
          <ProgressBar label={`Upload of ${title}`} percent={percent} />
        </View>
      )}
      {!job && pictureJobs.length > 0 && (
        <View style={styles.details}>
          <PictureUploads jobs={pictureJobs} />
        </View>
      )}
      {(isRetryable || needsFile) && (
        <View style={styles.details}>
          <Text variant="caption" tone={uploadState?.tone} aria-live="polite">
            {message}
          </Text>
          <Button
            label={job ? 'Try again' : 'Choose another file'}
            variant="tinted"
            compact
            onPress={() =>
              job ? dispatch(retryUpload(job)) : navigation.navigate('ItemEditor', {itemId: id})
            }
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', marginHorizontal: -8},
  details: {gap: 8, paddingBottom: 12},
});
