import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {useDeleteItemThumbnailMutation} from '../../services/library/library.api';
import {selectItem} from '../../services/library/library.slice';
import {refreshLibrary} from '../../services/library/librarySync';
import {saveExistingItem, saveNewItem, type ItemFields} from '../../services/library/saveItem';
import {getErrorMessage, hasProblemCode} from '../../services/problem';
import type {UnsavedItem} from '../../services/unsavedText/unsavedText.slice';
import {savePictures} from '../../services/uploads/pictureJobs';
import {cancelItemUpload} from '../../services/uploads/uploadJobs';
import {uploadQueued} from '../../services/uploads/uploads.slice';
import type {ItemFormValues} from './itemForm';

export interface ItemSaving {
  /** The item that a save writes: the opened one, or else a new one. */
  itemId: string;
  /** The opened item was deleted elsewhere, so a save creates a new one. */
  isDeleted: boolean;
  /** Says who changed the item. Saving fails until `rebaseOnLatest`. */
  conflictMessage: string | undefined;
  /** What the next save needs, to be stored with the unsaved text. */
  getSaveTarget: () => Omit<UnsavedItem, 'values'>;
  /** Bases the next save on the opened item's latest revision, and returns that item. */
  rebaseOnLatest: () => Item | undefined;
  /** Makes the next save of a new item create another, whatever became of earlier attempts. */
  renewItemId: () => void;
  saveItem: (values: ItemFormValues) => Promise<void>;
}

export function useItemSaving(
  openedItem: Item | undefined,
  restoredItem: UnsavedItem | undefined,
): ItemSaving {
  const dispatch = useAppDispatch();
  const latestItem = useAppSelector(state => openedItem && selectItem(state, openedItem.id));
  const [deleteThumbnail] = useDeleteItemThumbnailMutation();
  const [newItemId, setNewItemId] = useState(() => restoredItem?.newItemId ?? generateUuid());
  const [conflictMessage, setConflictMessage] = useState<string>();
  const baseRevision = useRef(restoredItem?.baseRevision ?? openedItem?.revision ?? 0);
  const mayBeCreated = useRef(restoredItem?.newItemId !== undefined);
  /** The fields of an update that got no reply. */
  const unconfirmedFields = useRef<ItemFields>(undefined);
  const itemId = latestItem?.id ?? newItemId;

  function createItem(fields: ItemFields): Promise<Item> {
    const isRetry = mayBeCreated.current;
    mayBeCreated.current = true;
    return dispatch(saveNewItem(itemId, fields, isRetry));
  }

  async function sendUpdate(fields: ItemFields): Promise<void> {
    const item = await dispatch(saveExistingItem(itemId, fields, baseRevision.current));
    baseRevision.current = item.revision;
    unconfirmedFields.current = undefined;
  }

  async function updateItem(fields: ItemFields): Promise<void> {
    try {
      await sendUpdate(fields).catch(async error => {
        if (!hasProblemCode(error, 'item_changed') || !unconfirmedFields.current) {
          throw error;
        }
        // The server accepts a repeated update only if the other change is that update itself.
        await sendUpdate(unconfirmedFields.current);
        await sendUpdate(fields);
      });
    } catch (error) {
      if (hasProblemCode(error, 'network_error')) {
        unconfirmedFields.current ??= fields;
      } else if (hasProblemCode(error, 'item_not_found')) {
        await dispatch(refreshLibrary());
      } else if (hasProblemCode(error, 'item_changed')) {
        await dispatch(refreshLibrary());
        setConflictMessage(getErrorMessage(error));
      }
      throw error;
    }
  }

  return {
    itemId,
    isDeleted: openedItem !== undefined && latestItem === undefined,
    conflictMessage: latestItem && conflictMessage,
    getSaveTarget: () => ({newItemId, baseRevision: openedItem && baseRevision.current}),
    rebaseOnLatest() {
      baseRevision.current = latestItem?.revision ?? baseRevision.current;
      unconfirmedFields.current = undefined;
      setConflictMessage(undefined);
      return latestItem;
    },
    renewItemId() {
      mayBeCreated.current = false;
      setNewItemId(generateUuid());
    },
    async saveItem({file, pictures, thumbnail, removesThumbnail, url, guideBody, ...fields}) {
      await (latestItem ? updateItem : createItem)({
        ...fields,
        url: fields.type === 'link' ? url : null,
        guideBody: fields.type === 'guide' ? guideBody : null,
        // An absent language would keep the stored one, after a conflict too.
        versions: fields.versions.map(version => ({
          ...version,
          language: version.language ?? null,
        })),
      });
      if (thumbnail) {
        dispatch(uploadQueued({itemId, uploadType: 'thumbnail', file: thumbnail}));
      } else if (removesThumbnail) {
        await dispatch(cancelItemUpload(itemId, 'thumbnail'));
        await deleteThumbnail(itemId).unwrap();
      }
      if (pictures) {
        await dispatch(savePictures(itemId, pictures));
      }
      if (file) {
        dispatch(uploadQueued({itemId, uploadType: 'item', file}));
      }
    },
  };
}
