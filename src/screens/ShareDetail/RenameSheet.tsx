import {FormikProvider} from 'formik';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {object} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {FormTextField} from '../../components/TextField';
import {useForm} from '../../hooks/useForm';
import type {Share} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {useUpdateShareMutation} from '../../services/shares.api';
import {createTextSchema} from '../../utils/validation';

const validationSchema = object({recipientName: createTextSchema('The name', limits.nameLength)});

interface Props {
  share: Share;
  visible: boolean;
  onClose: () => void;
}

/** Text that was typed but not saved is still there when the sheet opens again. */
export function RenameSheet({share, visible, onClose}: Props): ReactElement {
  const [updateShare] = useUpdateShareMutation();
  const form = useForm({
    initialValues: {recipientName: share.recipientName ?? ''},
    validationSchema,
    async onSubmit(shareChange) {
      await updateShare({id: share.id, shareChange}).unwrap();
      onClose();
    },
  });

  return (
    <Sheet visible={visible} title="Who was it for?" onRequestClose={onClose}>
      <FormikProvider value={form}>
        <FormTextField
          name="recipientName"
          label="Name"
          hint="The page behind the link greets them with this name."
          icon={User}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      {form.submitError && <Banner message={form.submitError} />}
      <Button label="Save name" busy={form.isSubmitting} onPress={form.submitForm} />
    </Sheet>
  );
}
