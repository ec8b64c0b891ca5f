import type {ReactElement} from 'react';
import {FormSheet} from '../../components/connected/FormSheet';
import {FormTextField} from '../../components/TextField';
import {useUpdatePostMutation} from '../../services/feed/feed.api';
import type {Post} from '../../services/generated/api';
import {postFormSchema} from './postFormSchema';

interface Props {
  post: Post;
  visible: boolean;
  onClose: () => void;
}

export function EditPostSheet({post, visible, onClose}: Props): ReactElement {
  const [updatePost] = useUpdatePostMutation();
  return (
    <FormSheet
      visible={visible}
      title="Edit post"
      savedValues={{text: post.text ?? ''}}
      validationSchema={postFormSchema}
      onSave={postUpdate => updatePost({id: post.id, postUpdate}).unwrap()}
      onClose={onClose}>
      <FormTextField
        name="text"
        label="Your update"
        hint="Your team isn't notified again."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
