import {limits} from '../services/generated/limits';
import {truncateText} from '../utils/text';
import {useDebouncedValue} from './useDebouncedValue';

/** The `search` parameter for the typed `text`: debounced, and within the server's limit. */
export function useNameSearch(text: string): string {
  return useDebouncedValue(truncateText(text, limits.nameLength));
}
