import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {object} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {FormTextField} from '../../components/TextField';
import {useAppDispatch} from '../../hooks/useStore';
import type {Share} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {useUpdateShareMutation} from '../../services/shares/shares.api';
import {verifyShareEdit} from '../../services/shares/verifyShareEdit';
import {createTextSchema} from '../../utils/validation';

const validationSchema = object({recipientName: createTextSchema('The name', limits.nameLength)});

interface Props {
  share: Share;
  visible: boolean;
  onClose: () => void;
}

export function RenameSheet({share, visible, onClose}: Props): ReactElement {
  const [updateShare] = useUpdateShareMutation();
  const dispatch = useAppDispatch();

  function saveName(shareChange: {recipientName: string}): Promise<void> {
    const name = shareChange.recipientName.trim() || null;
    const request = updateShare({id: share.id, shareChange});
    return dispatch(verifyShareEdit(share.id, request, edited => edited?.recipientName === name));
  }

  return (
    <FormSheet
      visible={visible}
      title="Who was it for?"
      saveLabel="Save name"
      savedValues={{recipientName: share.recipientName ?? ''}}
      validationSchema={validationSchema}
      onSave={saveName}
      onClose={onClose}>
      <FormTextField
        name="recipientName"
        label="Name"
        hint="The page behind the link greets them with this name."
        icon={User}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        submitsForm
      />
    </FormSheet>
  );
}
