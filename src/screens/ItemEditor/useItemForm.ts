import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {showSuccessToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm, type Form} from '../../hooks/useForm';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {selectNewItemKey} from '../../services/unsavedText/newItemKey';
import {
  selectUnsavedItem,
  unsavedItemChanged,
  unsavedItemRemoved,
} from '../../services/unsavedText/unsavedText.slice';
import {
  convertToFormValues,
  createNewItemValues,
  getTextValues,
  itemFormSchema,
  removeSavedFiles,
  unchangedFiles,
  type ItemFormValues,
} from './itemForm';
import {useItemSaving, type ItemSaving} from './useItemSaving';

interface Options {
  /** The item as it was when the editor opened, or undefined for a new one. */
  openedItem: Item | undefined;
  /** A new item's initial category. */
  categoryId: string;
  /** Everything in the form is saved. */
  onSaved: (values: ItemFormValues) => void;
}

interface ItemForm extends Pick<ItemSaving, 'itemId' | 'isDeleted' | 'conflictMessage'> {
  form: Form<ItemFormValues>;
  /** The values are those of an earlier editor, which closed without saving or discarding them. */
  isRestored: boolean;
  /** Lets the screen close without the question about unsaved changes. */
  allowRemoval: () => void;
  /** Replaces the values with the item's latest revision, or with those of a new item. */
  discardChanges: () => void;
  overwriteLatest: () => void;
}

/** The editor's form. Its unsaved text is stored until it is saved or discarded. */
export function useItemForm({openedItem, categoryId, onSaved}: Options): ItemForm {
  const dispatch = useAppDispatch();
  const [key] = useState(useAppSelector(state => openedItem?.id ?? selectNewItemKey(state)));
  const [restoredItem, setRestoredItem] = useState(
    useAppSelector(state => selectUnsavedItem(state, key)),
  );
  const {getSaveTarget, rebaseOnLatest, renewItemId, saveItem, ...savingState} = useItemSaving(
    openedItem,
    restoredItem,
  );
  const getSavedValues = (item: Item | undefined): ItemFormValues =>
    item ? convertToFormValues(item) : createNewItemValues(categoryId);
  const [initialValues] = useState(() => ({
    ...getSavedValues(openedItem),
    ...restoredItem?.values,
  }));
  const latestValues = useRef(initialValues);

  const form = useForm({
    initialValues,
    validationSchema: itemFormSchema,
    async onSubmit(values) {
      await saveItem(values);
      const laterValues = latestValues.current;
      if (laterValues === values) {
        onSaved(values);
        return;
      }
      setRestoredItem(undefined);
      form.resetForm({values: {...values, ...unchangedFiles}});
      await form.setValues(removeSavedFiles(laterValues, values));
      showSuccessToast('Saved. Save again to keep what you changed since.');
    },
  });
  const isRestored = restoredItem !== undefined;
  const hasChanges = form.dirty || isRestored;
  const allowRemoval = useDiscardGuard(hasChanges, () => dispatch(unsavedItemRemoved(key)));

  const storeValues = useEffectEvent(() => {
    latestValues.current = form.values;
    const item = {...getSaveTarget(), values: getTextValues(form.values)};
    dispatch(hasChanges ? unsavedItemChanged({key, item}) : unsavedItemRemoved(key));
  });
  useEffect(() => storeValues(), [form.values, hasChanges]);

  return {
    ...savingState,
    form,
    isRestored,
    allowRemoval,
    discardChanges() {
      setRestoredItem(undefined);
      renewItemId();
      form.resetForm({values: getSavedValues(rebaseOnLatest() ?? openedItem)});
    },
    overwriteLatest() {
      rebaseOnLatest();
      form.submitForm();
    },
  };
}
