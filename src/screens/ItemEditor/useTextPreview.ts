import {useAppSelector} from '../../hooks/useStore';
import {normalizePlaceholders, type PlaceholderValues} from '../../services/generated/placeholders';
import {getFieldKey, selectMemberFields} from '../../services/memberFields/memberFields';
import {usePlaceholderValues} from '../MemberFields/usePlaceholderValues';

const SAMPLE_NAME = 'Dana';

export const previewModes = [
  {value: 'named', label: 'With a name'},
  {value: 'unnamed', label: 'Without a name'},
] as const;

export type PreviewMode = (typeof previewModes)[number]['value'];

/** `text` as it would be saved, and the leader's own values, with a sample for each missing one. */
export function useTextPreview(
  text: string,
  mode: PreviewMode,
): {savedText: string; values: PlaceholderValues} {
  const fields = useAppSelector(selectMemberFields);
  const ownValues = usePlaceholderValues(mode === 'named' ? SAMPLE_NAME : null);
  const samples = fields
    .filter(field => !field.value)
    .map(field => {
      const key = getFieldKey(field);
      return [key, field.kind === 'link' ? `https://example.com/${key}` : key.toUpperCase()];
    });
  return {
    savedText: normalizePlaceholders(text.trim(), fields.map(getFieldKey)),
    values: {...ownValues, ...Object.fromEntries(samples)},
  };
}
