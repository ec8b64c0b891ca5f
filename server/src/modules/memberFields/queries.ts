import {asc, eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {memberFields, type MemberFieldRow} from '../../db/schema/memberFields.ts';
import {
  formatPlaceholder,
  getPlaceholderValue,
  type PlaceholderValues,
} from '../../placeholders.ts';
import type {MemberField} from './schemas.ts';

export function listMemberFields(database: Database, teamId: string): Promise<MemberFieldRow[]> {
  return database
    .select()
    .from(memberFields)
    .where(eq(memberFields.teamId, teamId))
    .orderBy(asc(memberFields.createdAt), asc(memberFields.key));
}

export function presentMemberField(field: MemberFieldRow, values: PlaceholderValues): MemberField {
  return {
    ...field,
    placeholder: formatPlaceholder(field.key),
    value: getPlaceholderValue(values, field.key) || null,
  };
}
