import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {object} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {FormTextField} from '../../components/TextField';
import type {Category} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
} from '../../services/library/library.api';
import {createRequiredTextSchema} from '../../utils/validation';
import {CategoryIconField} from './CategoryIconField';

const validationSchema = object({
  name: createRequiredTextSchema('The category name', limits.categoryNameLength),
});

interface Props {
  /** The category to edit. Without it, the form adds one. */
  category?: Category;
  visible: boolean;
  onClose: () => void;
}

export function CategoryFormSheet({category, visible, onClose}: Props): ReactElement {
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  // A retry keeps the ID, because an attempt without a response may have succeeded.
  const [newCategoryId, setNewCategoryId] = useState(() => generateUuid());

  function closeSheet(): void {
    setNewCategoryId(generateUuid());
    onClose();
  }

  return (
    <FormSheet
      visible={visible}
      title={category ? 'Edit category' : 'New category'}
      saveLabel="Save category"
      savedValues={{name: category?.name ?? '', icon: category?.icon ?? 'sparkles'}}
      validationSchema={validationSchema}
      onSave={values =>
        category
          ? updateCategory({id: category.id, categoryInput: values}).unwrap()
          : createCategory({...values, id: newCategoryId}).unwrap()
      }
      onClose={closeSheet}>
      <FormTextField
        name="name"
        label="Category name"
        hint="Name it for what the person needs, like “Asking about price”."
        enterKeyHint="done"
      />
      <CategoryIconField />
    </FormSheet>
  );
}
