import {FormikProvider, type FormikValues} from 'formik';
import {useEffect, useEffectEvent, type ReactElement, type ReactNode} from 'react';
import type {AnySchema} from 'yup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {useForm} from '../../hooks/useForm';

interface Props<Values> {
  visible: boolean;
  title: string;
  savedValues: Values;
  validationSchema: AnySchema;
  /** The sheet closes when this resolves, and shows the failure if it rejects. */
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  /** `FormTextField`s. */
  children: ReactNode;
}

/** Edits a few saved values. Unsaved text is kept if the sheet is dismissed and opened again. */
export function FormSheet<Values extends FormikValues>({
  visible,
  title,
  savedValues,
  validationSchema,
  onSave,
  onClose,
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
    <Sheet visible={visible} title={title} onRequestClose={onClose}>
      <FormikProvider value={form}>{children}</FormikProvider>
      {form.submitError && <Banner message={form.submitError} />}
      <Button label="Save" busy={form.isSubmitting} onPress={form.submitForm} />
      <Button
        label="Cancel"
        variant="plain"
        disabled={form.isSubmitting}
        onPress={discardChanges}
      />
    </Sheet>
  );
}
