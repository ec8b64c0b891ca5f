import {shallowEqual} from 'react-redux';
import {usePermission} from '../../hooks/usePermission.ts';
import {useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectItem} from '../../services/library/library.slice';
import {selectIsOnline} from '../../services/realtime/connectivity.slice';
import type {RootState} from '../../services/state';
import {selectConversionPercent} from '../../services/uploads/conversions.slice';
import {selectRunningJob} from '../../services/uploads/uploadJobs';
import {
  selectPictureJobs,
  selectUploadJob,
  selectUploadPercent,
  type UploadJob,
} from '../../services/uploads/uploads.slice';
import type {Tone} from '../../theme';
import {formatCount} from '../../utils/text';

/** `item` stands for the item's video, PDF or pictures. */
export type UploadTarget = 'item' | 'thumbnail';

export interface UploadState {
  label: string;
  tone: Tone;
  message: string;
  /** Set if this phone holds the file. */
  job?: UploadJob;
  percent?: number;
  needsFile?: boolean;
}

const KEEP_OPEN_MESSAGE = 'Keep Pitchkey open. If it closes, the upload continues next time.';

export function canRetry({failure, isStopped}: UploadJob): boolean {
  return failure !== null || Boolean(isStopped);
}

export function selectJobState(state: RootState, job: UploadJob): UploadState {
  const percent = selectUploadPercent(state, job.file.uri) || undefined;
  if (job.isStopped) {
    const message =
      "This phone has stopped sending it. It's cancelled once Pitchkey confirms that.";
    return {job, label: 'Stopped', tone: 'warning', message};
  }
  if (job.failure) {
    return {job, label: 'Upload failed', tone: 'danger', message: job.failure.message};
  }
  if (!selectIsOnline(state)) {
    const message = "The upload continues when you're back online.";
    return {job, percent, label: 'Paused', tone: 'warning', message};
  }
  if (job.isSent) {
    return {job, label: 'Uploaded', tone: 'success', message: KEEP_OPEN_MESSAGE};
  }
  if (selectRunningJob(state)?.file.uri !== job.file.uri) {
    const message = 'It starts when the files before it have uploaded.';
    return {job, label: 'Waiting', tone: 'neutral', message};
  }
  const label = percent ? `Uploading ${percent}%` : 'Starting';
  return {job, percent: percent ?? 0, label, tone: 'info', message: KEEP_OPEN_MESSAGE};
}

/** One state for all of a gallery's pictures. */
function selectGalleryState(state: RootState, jobs: UploadJob[]): UploadState | undefined {
  const failedCount = jobs.filter(job => job.failure).length;
  const activeJob = jobs.find(job => !job.failure && !job.isSent) ?? jobs.find(job => job.isSent);
  if (!activeJob) {
    const label = `${formatCount(failedCount, 'photo')} failed`;
    return failedCount > 0 ? {label, tone: 'danger', message: ''} : undefined;
  }
  const {label, tone, message} = selectJobState(state, activeJob);
  const position = `${jobs.indexOf(activeJob) + 1} of ${jobs.length}`;
  return {label: tone === 'info' ? `Uploading ${position}` : label, tone, message};
}

function selectServerState(
  state: RootState,
  {type, upload, status}: Item,
): UploadState | undefined {
  switch (upload?.status) {
    case 'processing': {
      const message = "We're getting it ready for any phone. You can leave this screen.";
      const percent = selectConversionPercent(state, upload.id);
      return {
        percent,
        label: percent ? `Processing ${percent}%` : 'Processing',
        tone: 'info',
        message,
      };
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
      const files = type === 'image' ? 'a photo' : 'its file';
      const message = `Only leaders can see this. It's ready to share once it has ${files}.`;
      return status === 'draft'
        ? {label: 'Draft', tone: 'neutral', message, needsFile: true}
        : undefined;
    }
  }
}

function selectUploadState(
  state: RootState,
  itemId: string,
  target: UploadTarget,
): UploadState | undefined {
  const job = selectUploadJob(state, itemId, target);
  if (job || target === 'thumbnail') {
    return job && selectJobState(state, job);
  }
  const pictureJobs = selectPictureJobs(state, itemId);
  if (pictureJobs[0]?.pictureOrder?.length === 1) {
    return selectJobState(state, pictureJobs[0]);
  }
  const item = selectItem(state, itemId);
  return selectGalleryState(state, pictureJobs) ?? (item && selectServerState(state, item));
}

/** What a leader should know about the item's files or its thumbnail, if anything. */
export function useUploadState(itemId: string, target: UploadTarget): UploadState | undefined {
  const canEditLibrary = usePermission('editLibrary');
  return useAppSelector(
    state => (canEditLibrary ? selectUploadState(state, itemId, target) : undefined),
    shallowEqual,
  );
}

export function usePictureJobs(itemId: string): UploadJob[] {
  return useAppSelector(state => selectPictureJobs(state, itemId), shallowEqual);
}
