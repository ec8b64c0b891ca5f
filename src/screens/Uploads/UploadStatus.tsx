import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppDispatch} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {cancelItemUpload, retryUpload} from '../../services/uploads/uploadJobs';
import {createStyles, radius} from '../../theme';
import {PictureUploads} from './PictureUploads';
import {canRetry, usePictureJobs, useUploadState, type UploadTarget} from './uploadState';

interface Props {
  item: Item;
  uploadType: UploadTarget;
  onChooseFile?: () => void;
}

/** The progress or failure of the item's files or thumbnail, with what the leader can do about it. */
export function UploadStatus({item, uploadType, onChooseFile}: Props): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [runAction, isCancelling] = useConfirmedAction();
  const state = useUploadState(item.id, uploadType);
  const pictureJobs = usePictureJobs(item.id);
  if (!state) {
    return null;
  }
  const {job, label, message, needsFile, percent, tone} = state;
  const hasFailed = tone === 'danger';

  if (uploadType === 'item' && pictureJobs.length > 0) {
    return (
      <View style={styles.panel}>
        <View style={styles.titleRow}>
          <Badge label={label} tone={tone} />
        </View>
        {!hasFailed && <Text color="textMuted">{message}</Text>}
        <PictureUploads jobs={pictureJobs} />
      </View>
    );
  }

  const confirmCancellation = (): Promise<void> =>
    runAction({
      title: hasFailed ? 'Discard this upload?' : 'Cancel this upload?',
      message: "The item stays, but you'll need to choose the file again.",
      confirmLabel: hasFailed ? 'Discard upload' : 'Stop uploading',
      cancelLabel: hasFailed ? 'Keep it' : 'Keep uploading',
      // A failure on the server leaves nothing to resume.
      skipsConfirmation: (hasFailed && !job) || job?.isStopped,
      perform: () => dispatch(cancelItemUpload(item.id, uploadType)),
    });

  return (
    <View style={styles.panel}>
      <View style={styles.titleRow}>
        <Badge label={label} tone={tone} />
        {job && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {job.file.name}
          </Text>
        )}
      </View>
      {percent !== undefined && <ProgressBar label="Upload" percent={percent} />}
      <Text tone={hasFailed ? tone : undefined} color="textMuted" aria-live="polite">
        {message}
      </Text>
      {job && canRetry(job) && !isCancelling && (
        <Button
          label={job.isStopped ? 'Resume upload' : 'Try again'}
          compact
          onPress={() => dispatch(retryUpload(job))}
        />
      )}
      {needsFile && onChooseFile && (
        <Button
          label={item.type === 'image' ? 'Choose photos' : 'Choose a file'}
          compact
          onPress={onChooseFile}
        />
      )}
      {(job || item.upload) && (
        <Button
          label={hasFailed ? 'Dismiss' : 'Cancel upload'}
          variant="plain"
          busy={isCancelling}
          onPress={confirmCancellation}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {gap: 10, padding: 16, borderRadius: radius.panel, backgroundColor: colors.surfaceMuted},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 8},
}));
