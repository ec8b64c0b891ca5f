import type {ColumnRole, ImportMapping} from '../../services/generated/api';
import type {ImportOptions} from '../../services/spreadsheets/imports.api';

export const roleLabels: Record<ColumnRole, string> = {
  message: 'Message',
  title: 'Title',
  category: 'Category',
  ignore: "Don't import",
  version: 'Version name',
  url: 'Web address',
  recipientTitle: 'Title for recipients',
  guideText: 'Guide text',
  type: 'Type',
  language: 'Language',
  duplicateNumber: 'Duplicate number',
};

export interface MappingValues extends Pick<ImportMapping, 'layout' | 'hasHeader' | 'columns'> {
  categoryName: string;
}

/** Only messages can be in several columns, so any other role leaves the column that had it. */
export function assignRole(columns: ColumnRole[], index: number, role: ColumnRole): ColumnRole[] {
  return columns.map((otherRole, otherIndex) => {
    if (otherIndex === index) {
      return role;
    }
    return otherRole === role && role !== 'message' ? 'ignore' : otherRole;
  });
}

export function needsCategory({
  layout,
  columns,
}: Pick<MappingValues, 'layout' | 'columns'>): boolean {
  return layout === 'notes' || !columns.includes('category');
}

export function convertToOptions(values: MappingValues): ImportOptions {
  const {layout, columns, hasHeader} = values;
  const categoryName = (needsCategory(values) && values.categoryName.trim()) || undefined;
  // Text that was read as notes has no columns yet, and the server suggests them.
  return layout === 'table' && columns.length > 0
    ? {layout, categoryName, columns: columns.join(), hasHeader: hasHeader ? 'true' : 'false'}
    : {layout, categoryName};
}

/** "Title, Message · into Imported". */
export function describeMapping({layout, columns, categoryName}: ImportMapping): string {
  const roles = columns.filter(role => role !== 'ignore').map(role => roleLabels[role]);
  const ignoredCount = columns.length - roles.length;
  return [
    layout === 'notes' ? 'One script for each note' : roles.join(', '),
    ignoredCount > 0 && `${ignoredCount} left out`,
    categoryName && `into “${categoryName}”`,
  ]
    .filter(Boolean)
    .join(' · ');
}
