import {useEffect, useEffectEvent, useState} from 'react';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useForm, type Form} from '../../hooks/useForm';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {
  NEW_ITEM_KEY,
  selectUnsavedItem,
  unsavedItemChanged,
  unsavedItemRemoved,
} from '../../services/unsavedText/unsavedText.slice';
import {
  convertToFormValues,
  createNewItemValues,
  getTextValues,
  itemFormSchema,
  unchangedFiles,
  type ItemFormValues,
} from './itemForm';
import {useItemSaving} from './useItemSaving';

interface Options {
  itemId: string;
  /** The item as it was when the editor opened, or undefined for a new one. */
  openedItem: Item | undefined;
  /** A new item's initial category. */
  categoryId: string;
  onSaved: (values: ItemFormValues) => void;
}

interface ItemForm {
  form: Form<ItemFormValues>;
  /** The values are those of an editor that was open when the app's process ended. */
  isRestored: boolean;
  hasConflict: boolean;
  /** Lets the screen close without the question about unsaved changes. */
  allowRemoval: () => void;
  /** Replaces the values with the item's latest revision, or with those of a new item. */
  discardChanges: () => void;
  overwriteLatest: () => void;
}

/** The editor's form. Its unsaved text is stored until it is saved or discarded. */
export function useItemForm({itemId, openedItem, categoryId, onSaved}: Options): ItemForm {
  const dispatch = useAppDispatch();
  const key = openedItem ? itemId : NEW_ITEM_KEY;
  const [restoredItem, setRestoredItem] = useState(
    useAppSelector(state => selectUnsavedItem(state, key)),
  );
  const {hasConflict, getBaseRevision, rebaseOnLatest, saveItem} = useItemSaving(
    itemId,
    restoredItem?.baseRevision ?? openedItem?.revision,
  );
  const getSavedValues = (item: Item | undefined): ItemFormValues =>
    item ? convertToFormValues(item) : createNewItemValues(categoryId);
  const [initialValues] = useState(() =>
    restoredItem ? {...restoredItem.values, ...unchangedFiles} : getSavedValues(openedItem),
  );

  const form = useForm({
    initialValues,
    validationSchema: itemFormSchema,
    async onSubmit(values) {
      await saveItem(values);
      onSaved(values);
    },
  });
  const isRestored = restoredItem !== undefined;
  const hasChanges = form.dirty || isRestored;
  const allowRemoval = useDiscardGuard(hasChanges, () => dispatch(unsavedItemRemoved(key)));

  const storeValues = useEffectEvent(() => {
    // A restored new item gets another ID, so it has no revision to replace.
    const item = {
      values: getTextValues(form.values),
      baseRevision: openedItem && getBaseRevision(),
    };
    dispatch(hasChanges ? unsavedItemChanged({key, item}) : unsavedItemRemoved(key));
  });
  useEffect(() => storeValues(), [form.values, hasChanges]);

  return {
    form,
    isRestored,
    hasConflict,
    allowRemoval,
    discardChanges() {
      setRestoredItem(undefined);
      form.resetForm({values: getSavedValues(rebaseOnLatest() ?? openedItem)});
    },
    overwriteLatest() {
      rebaseOnLatest();
      form.submitForm();
    },
  };
}
