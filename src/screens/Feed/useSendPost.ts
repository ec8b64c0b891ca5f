import {useEffect, useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useAppDispatch} from '../../hooks/useStore';
import {useCreatePostMutation} from '../../services/feed/feed.api';
import {hasProblemCode} from '../../services/problem';
import {uploadFile} from '../../services/uploads/uploadFile';

interface PostDraft {
  text: string;
  recordingUri: string | undefined;
}

interface Attempt extends PostDraft {
  id: string;
  /** Set once the recording is on the server. */
  uploadId?: string;
}

/** Returns a function that uploads the recording and creates the post. It rejects on failure. */
export function useSendPost(): (draft: PostDraft) => Promise<void> {
  const dispatch = useAppDispatch();
  const [createPost] = useCreatePostMutation();
  const lastAttempt = useRef<Attempt>(undefined);
  const uploadController = useRef<AbortController>(undefined);

  // Discarding the draft during its upload must not post it.
  useEffect(() => () => uploadController.current?.abort(), []);

  return async ({text, recordingUri}) => {
    // A retry reuses the ID, because a request that timed out may have created the post.
    if (lastAttempt.current?.text !== text || lastAttempt.current.recordingUri !== recordingUri) {
      lastAttempt.current = {id: generateUuid(), text, recordingUri};
    }
    const attempt = lastAttempt.current;
    if (recordingUri && !attempt.uploadId) {
      uploadController.current = new AbortController();
      attempt.uploadId = await dispatch(
        uploadFile({
          uri: recordingUri,
          filename: 'voice-note.m4a',
          uploadType: 'voice_note',
          signal: uploadController.current.signal,
        }),
      );
    }
    const {error} = await createPost({id: attempt.id, text, uploadId: attempt.uploadId});
    if (hasProblemCode(error, 'upload_not_found')) {
      attempt.uploadId = undefined;
    }
    if (error) {
      throw error;
    }
  };
}
