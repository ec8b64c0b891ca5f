import {useEffect, useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useCreatePostMutation} from '../../services/feed/feed.api';
import {selectUnconfirmedPostId, unconfirmedPostChanged} from '../../services/feed/feed.slice';
import {hasProblemCode} from '../../services/problem';
import {uploadFile} from '../../services/uploads/uploadFile';

interface PostDraft {
  text: string;
  itemId: string | null;
  recordingUri: string | undefined;
}

interface PostSender {
  /** Uploads the recording and creates the post. It rejects on failure. */
  sendPost(draft: PostDraft): Promise<void>;
  /** A request is in flight or got no reply, so the team may have the post. */
  mayBePosted: boolean;
}

/** Every try of one draft has one ID, also after an edit or a restart, so it makes one post. */
export function useSendPost(): PostSender {
  const dispatch = useAppDispatch();
  const [createPost, {isLoading}] = useCreatePostMutation();
  const storedPostId = useAppSelector(selectUnconfirmedPostId);
  const [postId] = useState(() => storedPostId ?? generateUuid());
  const [hasLostReply, setHasLostReply] = useState(storedPostId !== null);
  const lastUpload = useRef<{uri: string; id: string}>(undefined);
  const uploadController = useRef<AbortController>(undefined);

  // Discarding the draft during its upload must not post it.
  useEffect(() => () => uploadController.current?.abort(), []);

  async function uploadRecording(uri: string): Promise<string> {
    if (lastUpload.current?.uri !== uri) {
      uploadController.current = new AbortController();
      const {signal} = uploadController.current;
      const file = {uri, filename: 'voice-note.m4a', uploadType: 'voice_note', signal} as const;
      lastUpload.current = {uri, id: await dispatch(uploadFile(file))};
    }
    return lastUpload.current.id;
  }

  async function sendPost({text, itemId, recordingUri}: PostDraft): Promise<void> {
    const uploadId = recordingUri && (await uploadRecording(recordingUri));
    dispatch(unconfirmedPostChanged(postId));
    const {error} = await createPost({id: postId, text, itemId, uploadId});
    if (hasProblemCode(error, 'network_error')) {
      setHasLostReply(true);
    } else if (!error || !hasLostReply) {
      dispatch(unconfirmedPostChanged(null));
    }
    if (hasProblemCode(error, 'upload_not_found')) {
      lastUpload.current = undefined;
    }
    if (error) {
      throw error;
    }
  }

  return {sendPost, mayBePosted: isLoading || hasLostReply};
}
