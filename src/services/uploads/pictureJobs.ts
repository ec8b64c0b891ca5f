import type {LocalFile} from '../../platform/files';
import type {Picture} from '../generated/api';
import {libraryApi} from '../library/library.api';
import {selectItem} from '../library/library.slice';
import type {AppThunk} from '../state';
import {
  picturesQueued,
  picturesSaved,
  selectPictureJobs,
  type NewUploadJob,
  type UploadJob,
} from './uploads.slice';

/** A picture that the item has, or one on this phone. */
export type PictureChoice = Picture | LocalFile;

export function isLocalPicture(picture: PictureChoice): picture is LocalFile {
  return 'uri' in picture;
}

export function getPictureReference(picture: PictureChoice): string {
  return isLocalPicture(picture) ? picture.uri : picture.id;
}

export function createPictureJobs(itemId: string, pictures: PictureChoice[]): NewUploadJob[] {
  const pictureOrder = pictures.map(getPictureReference);
  return pictures
    .filter(isLocalPicture)
    .map(file => ({itemId, uploadType: 'picture', file, pictureOrder}));
}

/** A gallery waits for the pictures that will arrive by themselves, and not for a refused one. */
export function isGalleryReady(jobs: UploadJob[], itemId: string): boolean {
  return jobs
    .filter(job => job.itemId === itemId && job.uploadType === 'picture')
    .every(job => job.isSent || (job.failure !== null && !job.failure.isNetworkError));
}

/** `references` are IDs and URIs. Those that name no stored or sent picture are left out. */
function savePictureOrder(itemId: string, references: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const storedPictures = selectItem(getState(), itemId)?.pictures ?? [];
    const sentJobs = selectPictureJobs(getState(), itemId).filter(job => job.isSent);
    const idsByUri = Object.fromEntries(sentJobs.map(job => [job.file.uri, job.uploadId]));
    const pictureIds = references.flatMap(
      reference => idsByUri[reference] ?? storedPictures.find(({id}) => id === reference)?.id ?? [],
    );
    if (pictureIds.length > 0) {
      const request = {id: itemId, pictureOrder: {pictureIds}};
      await dispatch(
        libraryApi.endpoints.setItemPictures.initiate(request, {track: false}),
      ).unwrap();
      dispatch(picturesSaved(idsByUri));
    }
  };
}

/** Gives the item every picture of `job`'s gallery that has been sent. */
export function saveSentPictures(job: UploadJob): AppThunk<Promise<void>> {
  return savePictureOrder(job.itemId, job.pictureOrder ?? [job.file.uri]);
}

/** Saves the order of the stored pictures now, and queues the new ones. */
export function savePictures(itemId: string, pictures: PictureChoice[]): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(savePictureOrder(itemId, pictures.map(getPictureReference)));
    dispatch(picturesQueued(createPictureJobs(itemId, pictures)));
  };
}
