import type {ImportItem, ImportPreview, RowProblem} from '../../services/generated/api';
import {formatCount} from '../../utils/text';

export interface PreviewSections {
  additions: ImportItem[];
  existing: ImportItem[];
  problems: RowProblem[];
}

export type SectionName = keyof PreviewSections;

export function splitPreview({items, validationErrors}: ImportPreview): PreviewSections {
  return {
    additions: items.filter(item => item.status !== 'existing'),
    existing: items.filter(item => item.status === 'existing'),
    problems: validationErrors,
  };
}

export function getInitialSection({additions, problems}: PreviewSections): SectionName {
  if (additions.length > 0) {
    return 'additions';
  }
  return problems.length > 0 ? 'problems' : 'existing';
}

/** "4 items", or "4 items · 2 new categories". */
export function describeContents({items, newCategoryNames}: ImportPreview): string {
  const itemCount = formatCount(items.length, 'item');
  return newCategoryNames.length > 0
    ? `${itemCount} · ${formatCount(newCategoryNames.length, 'new category', 'new categories')}`
    : itemCount;
}

/** What confirming the import does, in a sentence or two. */
export function describeOutcome({additions, problems}: PreviewSections): string {
  if (additions.length === 0) {
    return problems.length > 0
      ? 'Nothing to add yet. Fix the rows below, then try again.'
      : 'Everything here is already in your library.';
  }
  return problems.length > 0
    ? `We'll skip each item with a problem. You can fix ${formatCount(problems.length, 'row')} and import the sheet again: nothing is added twice.`
    : 'Your team sees these right away. Nothing in your library is replaced.';
}
