import type {ItemRow} from '../../../db/schema/library.ts';
import type {PlaceholderValues} from '../../../placeholders.ts';

/** The fields of an item that a view's `columns` select. */
export type SelectedItem<Columns> = Pick<ItemRow, keyof Columns & keyof ItemRow>;

export interface ViewContext {
  /** Returns a signed URL for a media key. */
  signKey(key: string | null): string | null;
  values: PlaceholderValues;
}
