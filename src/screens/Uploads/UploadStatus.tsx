import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppDispatch} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {cancelItemUpload} from '../../services/uploads/uploadJobs';
import {uploadChanged, type UploadJob} from '../../services/uploads/uploads.slice';
import {createStyles, radius} from '../../theme';
import {useUploadState} from './uploadState';

interface Props {
  item: Item;
  uploadType: UploadJob['uploadType'];
  onChooseFile?: () => void;
}

/** The progress or failure of the item's file or picture, with what the leader can do about it. */
export function UploadStatus({item, uploadType, onChooseFile}: Props): ReactElement | null {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [runAction] = useConfirmedAction();
  const state = useUploadState(item, uploadType);
  if (!state) {
    return null;
  }
  const {job, label, message, needsFile, percent, tone} = state;
  const hasFailed = tone === 'danger';

  async function confirmCancellation(): Promise<void> {
    await runAction({
      title: 'Cancel this upload?',
      message: "The item stays, but you'll need to choose the file again.",
      confirmLabel: 'Stop uploading',
      cancelLabel: 'Keep uploading',
      skipsConfirmation: hasFailed,
      perform: () => dispatch(cancelItemUpload(item.id, uploadType)),
    });
  }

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
      {job?.failure && (
        <Button
          label="Try again"
          compact
          onPress={() => dispatch(uploadChanged({uri: job.file.uri, failure: null}))}
        />
      )}
      {needsFile && onChooseFile && <Button label="Choose a file" compact onPress={onChooseFile} />}
      {(job || item.upload) && (
        <Button
          label={hasFailed ? 'Dismiss' : 'Cancel upload'}
          variant="plain"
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
