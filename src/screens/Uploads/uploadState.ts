import {usePermission} from '../../hooks/usePermission.ts';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import {
  selectUploadJob,
  selectUploadPercent,
  type UploadJob,
} from '../../services/uploads/uploads.slice';
import type {Tone} from '../../theme';

interface UploadState {
  label: string;
  tone: Tone;
  message: string;
  /** Set if this phone holds the file. */
  job?: UploadJob;
  percent?: number;
  needsFile?: boolean;
}

function describeJob(job: UploadJob, percent: number, isOnline: boolean): UploadState {
  if (job.failure) {
    return {job, label: 'Upload failed', tone: 'danger', message: job.failure.message};
  }
  if (!isOnline) {
    const message = "The upload continues when you're back online.";
    return {job, percent, label: 'Paused', tone: 'warning', message};
  }
  const message = 'Keep Pitchkey open. If it closes, the upload continues next time.';
  return {job, percent, label: `Uploading ${percent}%`, tone: 'info', message};
}

function describeServerState({upload, status}: Item): UploadState | undefined {
  switch (upload?.status) {
    case 'processing': {
      const message = "We're getting it ready for any phone. You can leave this screen.";
      return {label: 'Processing', tone: 'info', message};
    }
    case 'failed': {
      const message = upload.errorMessage ?? "That file couldn't be used.";
      return {label: 'Upload failed', tone: 'danger', message, needsFile: true};
    }
    case 'uploading': {
      const message = "An upload was started, but this phone doesn't have its file.";
      return {label: 'Unfinished', tone: 'warning', message, needsFile: true};
    }
    default: {
      const message = "Only you can see this. It's ready to share once it has its file.";
      return status === 'draft'
        ? {label: 'Draft', tone: 'neutral', message, needsFile: true}
        : undefined;
    }
  }
}

/** What the leader should know about the item's file or picture, if anything. */
export function useUploadState(
  item: Item,
  uploadType: UploadJob['uploadType'],
): UploadState | undefined {
  const canEditLibrary = usePermission('editLibrary');
  const job = useAppSelector(state => selectUploadJob(state, item.id, uploadType));
  const percent = useAppSelector(state => (job ? selectUploadPercent(state, job.file.uri) : 0));
  const isOnline = useAppSelector(selectIsOnline);
  if (job) {
    return describeJob(job, percent, isOnline);
  }
  return canEditLibrary && uploadType === 'item' ? describeServerState(item) : undefined;
}
