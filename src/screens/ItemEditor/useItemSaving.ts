import {useRef, useState} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {useDeleteItemThumbnailMutation} from '../../services/library/library.api';
import {selectItem} from '../../services/library/library.slice';
import {refreshLibrary} from '../../services/library/librarySync';
import {saveExistingItem, saveNewItem, type ItemFields} from '../../services/library/saveItem';
import {hasProblemCode} from '../../services/problem';
import {cancelItemUpload} from '../../services/uploads/uploadJobs';
import {uploadQueued} from '../../services/uploads/uploads.slice';
import type {ItemFormValues} from './itemForm';

interface ItemSaving {
  /** The item was changed elsewhere, so saving fails until `rebaseOnLatest`. */
  hasConflict: boolean;
  /** The revision that the next save replaces. Undefined until a new item is created. */
  getBaseRevision: () => number | undefined;
  /** Bases the next save on the item's latest revision, and returns that item. */
  rebaseOnLatest: () => Item | undefined;
  saveItem: (values: ItemFormValues) => Promise<void>;
}

/** `initialRevision` is the revision that the form's values come from, or undefined for a new item. */
export function useItemSaving(itemId: string, initialRevision: number | undefined): ItemSaving {
  const dispatch = useAppDispatch();
  const latestItem = useAppSelector(state => selectItem(state, itemId));
  const [deleteThumbnail] = useDeleteItemThumbnailMutation();
  const [hasConflict, setHasConflict] = useState(false);
  const baseRevision = useRef(initialRevision);
  const creationCount = useRef(0);

  async function saveFields(fields: ItemFields): Promise<Item> {
    if (baseRevision.current === undefined) {
      creationCount.current += 1;
      return dispatch(saveNewItem(itemId, fields, creationCount.current > 1));
    }
    try {
      return await dispatch(saveExistingItem(itemId, fields, baseRevision.current));
    } catch (error) {
      if (hasProblemCode(error, 'item_changed')) {
        await dispatch(refreshLibrary());
        setHasConflict(true);
      }
      throw error;
    }
  }

  return {
    hasConflict,
    getBaseRevision: () => baseRevision.current,
    rebaseOnLatest() {
      baseRevision.current = latestItem?.revision ?? baseRevision.current;
      setHasConflict(false);
      return latestItem;
    },
    async saveItem({file, thumbnail, removesThumbnail, url, guideBody, ...fields}) {
      const item = await saveFields({
        ...fields,
        url: fields.type === 'link' ? url : null,
        guideBody: fields.type === 'guide' ? guideBody : null,
      });
      baseRevision.current = item.revision;
      if (thumbnail) {
        dispatch(uploadQueued({itemId, uploadType: 'thumbnail', file: thumbnail}));
      } else if (removesThumbnail) {
        await dispatch(cancelItemUpload(itemId, 'thumbnail'));
        await deleteThumbnail(itemId).unwrap();
      }
      if (file) {
        dispatch(uploadQueued({itemId, uploadType: 'item', file}));
      }
    },
  };
}
