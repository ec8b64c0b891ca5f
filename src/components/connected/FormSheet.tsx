import {FormikProvider, type FormikValues} from 'formik';
import {useEffect, useEffectEvent, type ReactElement, type ReactNode} from 'react';
import type {AnySchema} from 'yup';
import {useForm} from '../../hooks/useForm';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {SubmitButton} from '../SubmitButton';

interface Props<Values> {
  visible: boolean;
  title: string;
  saveLabel?: string;
  savedValues: Values;
  validationSchema: AnySchema;
  /** The sheet closes when this resolves, and shows the failure if it rejects. */
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  /** The sheet is gone. */
  onClosed?: () => void;
  /** `FormTextField`s. */
  children: ReactNode;
}

/** Edits a few saved values. Unsaved text is kept if the sheet is dismissed and opened again. */
export function FormSheet<Values extends FormikValues>({
  visible,
  title,
  saveLabel = 'Save',
  savedValues,
  validationSchema,
  onSave,
  onClose,
  onClosed,
  children,
}: Props<Values>): ReactElement {
  const form = useForm({
    initialValues: savedValues,
    validationSchema,
    async onSubmit(values) {
      await onSave(values);
      form.resetForm({values});
      onClose();
    },
  });

  const loadSavedValues = useEffectEvent(() => {
    if (!form.dirty) {
      form.resetForm({values: savedValues});
    }
  });
  useEffect(() => {
    if (visible) {
      loadSavedValues();
    }
  }, [visible]);

  function discardChanges(): void {
    form.resetForm();
    onClose();
  }

  return (
    <Sheet visible={visible} title={title} onRequestClose={onClose} onClosed={onClosed}>
      <FormikProvider value={form}>{children}</FormikProvider>
      <SubmitButton form={form} label={saveLabel} />
      <Button
        label="Cancel"
        variant="plain"
        disabled={form.isSubmitting}
        onPress={discardChanges}
      />
    </Sheet>
  );
}
