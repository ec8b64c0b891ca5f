import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {object} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {FormTextField} from '../../components/TextField';
import type {Share} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {useUpdateShareMutation} from '../../services/shares/shares.api';
import {createTextSchema} from '../../utils/validation';

const validationSchema = object({recipientName: createTextSchema('The name', limits.nameLength)});

interface Props {
  share: Share;
  visible: boolean;
  onClose: () => void;
}

export function RenameSheet({share, visible, onClose}: Props): ReactElement {
  const [updateShare] = useUpdateShareMutation();

  return (
    <FormSheet
      visible={visible}
      title="Who was it for?"
      saveLabel="Save name"
      savedValues={{recipientName: share.recipientName ?? ''}}
      validationSchema={validationSchema}
      onSave={shareChange => updateShare({id: share.id, shareChange}).unwrap()}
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
