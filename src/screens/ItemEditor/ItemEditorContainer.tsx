import {FormikProvider} from 'formik';
import {useState, type ReactElement} from 'react';
import {v4 as generateUuid} from 'uuid';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useDialogs} from '../../components/DialogProvider';
import {ScrollBody} from '../../components/ScreenBody';
import {Select} from '../../components/Select';
import {FormTextField} from '../../components/TextField';
import {showErrorToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm} from '../../hooks/useForm';
import {useAppSelector} from '../../hooks/useStore';
import {
  useCreateItemMutation,
  useDeleteItemMutation,
  useUpdateItemMutation,
} from '../../services/library.api';
import {getErrorMessage} from '../../services/problem';
import {selectCategories, selectItem} from '../../services/slices/library.slice';
import {StackScreen} from '../common/AppScreen';
import type {ScreenProps} from '../routes';
import {convertToFormValues, createNewItemValues, itemFormSchema} from './itemForm';
import {VersionList} from './VersionList';

export function ItemEditorContainer({
  navigation,
  route: {params},
}: ScreenProps<'ItemEditor'>): ReactElement {
  const dialogs = useDialogs();
  const categories = useAppSelector(selectCategories);
  const [itemId] = useState(() => ('itemId' in params ? params.itemId : generateUuid()));
  // The item as it was when the editor opened. Later changes must not replace typed text.
  const [openedItem] = useState(useAppSelector(state => selectItem(state, itemId)));
  const [createItem] = useCreateItemMutation();
  const [updateItem] = useUpdateItemMutation();
  const [deleteItem, {isLoading: isDeleting}] = useDeleteItemMutation();

  const form = useForm({
    initialValues: openedItem
      ? convertToFormValues(openedItem)
      : createNewItemValues(('categoryId' in params && params.categoryId) || ''),
    validationSchema: itemFormSchema,
    async onSubmit(values) {
      const request = openedItem
        ? updateItem({id: itemId, itemUpdate: {...values, revision: openedItem.revision}})
        : createItem({...values, id: itemId});
      await request.unwrap();
      allowRemoval();
      navigation.goBack();
    },
  });
  const allowRemoval = useDiscardGuard(form.dirty);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this item?',
      message: 'Your team loses it, and links already sent will say “Item removed”.',
      confirmLabel: 'Delete item',
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await deleteItem(itemId);
    if (error) {
      showErrorToast(getErrorMessage(error));
    } else {
      allowRemoval();
      navigation.popToTop();
    }
  }

  return (
    <StackScreen title={openedItem ? 'Edit item' : 'New script'}>
      <FormikProvider value={form}>
        <ScrollBody>
          <Card>
            <FormTextField name="title" label="Title" placeholder="“It costs too much”" />
            <Select
              label="Category"
              placeholder="Choose a category"
              options={categories.map(({id, name}) => ({value: id, label: name}))}
              value={form.values.categoryId}
              error={form.touched.categoryId ? form.errors.categoryId : undefined}
              onChange={categoryId => form.setFieldValue('categoryId', categoryId)}
            />
            <FormTextField
              name="recipientTitle"
              label="Title for recipients"
              optional
              hint="Shown on the link instead of your own title."
            />
          </Card>
          <VersionList />
          {form.submitCount > 0 && !form.isValid && (
            <Banner message="Check the marked fields above." />
          )}
          {form.submitError && <Banner message={form.submitError} />}
          <Button label="Save" busy={form.isSubmitting} onPress={form.submitForm} />
          {openedItem && (
            <Button
              label="Delete"
              variant="plain"
              tone="danger"
              busy={isDeleting}
              onPress={confirmDeletion}
            />
          )}
        </ScrollBody>
      </FormikProvider>
    </StackScreen>
  );
}
