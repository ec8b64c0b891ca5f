import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {retryUpload} from '../../services/uploads/uploadJobs';
import {uploadRemoved, type UploadJob} from '../../services/uploads/uploads.slice';
import {metrics} from '../../theme';
import {ItemThumbnail} from '../Library/ItemThumbnail';
import {canRetry, selectJobState} from './uploadState';

function PictureUploadRow({job}: {job: UploadJob}): ReactElement {
  const dispatch = useAppDispatch();
  const [runAction] = useConfirmedAction();
  const {label, tone} = useAppSelector(state => selectJobState(state, job), shallowEqual);
  const {uri, name} = job.file;

  // Only this phone can add the upload to the item, so the server need not be told.
  const confirmRemoval = (): Promise<void> =>
    runAction({
      title: 'Leave this photo out?',
      message: `To add “${name}” later, you'll need to choose it again.`,
      confirmLabel: 'Leave it out',
      cancelLabel: 'Keep it',
      perform: () => dispatch(uploadRemoved(uri)),
    });

  return (
    <View style={styles.row}>
      <ItemThumbnail type="image" path={null} localUri={uri} width={36} height={36} />
      <View style={styles.texts}>
        <Text variant="captionStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone={tone}>
          {job.failure?.message ?? label}
        </Text>
      </View>
      {canRetry(job) && (
        <IconButton
          icon={RotateCw}
          label={`Try ${name} again`}
          color="link"
          onPress={() => dispatch(retryUpload(job))}
        />
      )}
      {!job.isSent && <IconButton icon={X} label={`Leave out ${name}`} onPress={confirmRemoval} />}
    </View>
  );
}

/** One row for each picture that is on its way into a gallery. */
export function PictureUploads({jobs}: {jobs: UploadJob[]}): ReactElement {
  return (
    <View style={styles.list}>
      {jobs.map(job => (
        <PictureUploadRow key={job.file.uri} job={job} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 4, marginRight: -8},
  row: {minHeight: metrics.touchTarget, flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1, marginLeft: 10},
});
