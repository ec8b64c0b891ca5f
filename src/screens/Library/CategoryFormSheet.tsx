import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {object} from 'yup';
import {Field} from '../../components/Field';
import {IconTile} from '../../components/IconTile';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {FormTextField} from '../../components/TextField';
import {Touchable} from '../../components/Touchable';
import {useForm} from '../../hooks/useForm';
import type {Category} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {useCreateCategoryMutation, useUpdateCategoryMutation} from '../../services/library.api';
import {createStyles} from '../../theme';
import {createRequiredTextSchema} from '../../utils/validation';
import {categoryAppearances} from '../common/appearances';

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
  const styles = useStyles();
  const [createCategory] = useCreateCategoryMutation();
  const [updateCategory] = useUpdateCategoryMutation();
  const form = useForm({
    initialValues: {name: category?.name ?? '', icon: category?.icon ?? 'sparkles'},
    validationSchema,
    async onSubmit(values) {
      const request = category
        ? updateCategory({id: category.id, categoryInput: values})
        : createCategory(values);
      await request.unwrap();
      form.resetForm();
      onClose();
    },
  });

  return (
    <Sheet
      visible={visible}
      title={category ? 'Edit category' : 'New category'}
      onRequestClose={onClose}>
      <FormikProvider value={form}>
        <FormTextField
          name="name"
          label="Category name"
          hint="Name it for what the person needs, like “Asking about price”."
          enterKeyHint="done"
        />
      </FormikProvider>
      <Field label="Icon">
        <View role="radiogroup" style={styles.icons}>
          {Object.entries(categoryAppearances).map(([icon, {label, ...appearance}]) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={label}
              aria-checked={icon === form.values.icon}
              onPress={() => form.setFieldValue('icon', icon)}
              style={[styles.icon, icon === form.values.icon && styles.selectedIcon]}>
              <IconTile {...appearance} />
            </Touchable>
          ))}
        </View>
      </Field>
      <SubmitButton form={form} label="Save category" />
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  icons: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
  icon: {padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: 18},
  selectedIcon: {borderColor: colors.link},
}));
