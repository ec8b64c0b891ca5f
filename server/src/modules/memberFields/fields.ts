import {eq} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {memberFields, type MemberFieldRow} from '../../db/schema/memberFields.ts';
import type {Dependencies} from '../../dependencies.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {formatPlaceholder, getPlaceholderKey, isNameKey} from '../../placeholders.ts';
import {getTeamRoom} from '../../realtime/rooms.ts';
import {runWithPermission} from '../teams/lockTeam.ts';
import {
  createFieldInUseError,
  createFieldLimitError,
  createFieldNameError,
  createFieldNotFoundError,
} from './errors.ts';
import {listFieldUses} from './fieldUses.ts';
import {listMemberFields, presentMemberField} from './queries.ts';
import type {MemberField, NewMemberField} from './schemas.ts';
import {deleteFieldValues} from './values.ts';

/** Holds the lock that library edits take, so that no item starts to use a field as it is deleted. */
async function runFieldTransaction<Result>(
  {database, publisher}: Dependencies,
  caller: MemberCaller,
  applyEdit: (transaction: Database, fields: MemberFieldRow[]) => Promise<Result>,
): Promise<Result> {
  const teamId = caller.team.id;
  const result = await runWithPermission(database, caller, 'editLibrary', async transaction =>
    applyEdit(transaction, await listMemberFields(transaction, teamId)),
  );
  publisher.publishEvent(getTeamRoom(teamId), 'team:updated', {teamId});
  return result;
}

function getField(fields: MemberFieldRow[], fieldId: string): MemberFieldRow {
  const field = fields.find(({id}) => id === fieldId);
  if (!field) {
    throw createFieldNotFoundError(fieldId);
  }
  return field;
}

/** A key is ASCII and starts with a letter, whatever the name's script. */
function getBaseKey(name: string): string {
  const key = getPlaceholderKey(getPlaceholderKey(name).replace(/\W/g, ''));
  return /^[a-z]/.test(key) && !isNameKey(key) ? key : getPlaceholderKey(`field ${key}`);
}

function assertNameIsFree(otherFields: MemberFieldRow[], name: string): void {
  const key = getPlaceholderKey(name);
  if (isNameKey(key)) {
    throw createFieldNameError(name, `That is built in as ${formatPlaceholder(key)}.`);
  }
  if (otherFields.some(field => getPlaceholderKey(field.name) === key)) {
    throw createFieldNameError(name, 'You already have a field with that name.');
  }
}

/** A renamed field still holds the key of its first name. */
function generateKey(otherFields: MemberFieldRow[], name: string): string {
  const usedKeys = new Set(otherFields.map(field => field.key));
  let key = getBaseKey(name);
  for (let suffix = 2; usedKeys.has(key); suffix += 1) {
    key = `${getBaseKey(name)}_${suffix}`;
  }
  return key;
}

async function deleteUnusedField(transaction: Database, field: MemberFieldRow): Promise<void> {
  const uses = await listFieldUses(transaction, field);
  if (uses.length > 0) {
    throw createFieldInUseError(field, uses);
  }
  await transaction.delete(memberFields).where(eq(memberFields.id, field.id));
  await deleteFieldValues(transaction, field);
}

/** A repeated `id` is a retry after a lost reply. It replaces that attempt's field if they differ. */
export function createMemberField(
  dependencies: Dependencies,
  caller: MemberCaller,
  {id, name, kind}: NewMemberField,
): Promise<MemberField> {
  return runFieldTransaction(dependencies, caller, async (transaction, fields) => {
    const earlierField = fields.find(field => field.id === id);
    if (earlierField?.name === name && earlierField.kind === kind) {
      return presentMemberField(earlierField, caller.memberFieldValues);
    }
    if (earlierField) {
      await deleteUnusedField(transaction, earlierField);
    }
    const otherFields = fields.filter(field => field !== earlierField);
    assertNameIsFree(otherFields, name);
    if (otherFields.length >= limits.memberFieldsPerTeam) {
      throw createFieldLimitError();
    }
    const [field] = await transaction
      .insert(memberFields)
      .values({id, teamId: caller.team.id, name, kind, key: generateKey(otherFields, name)})
      .onConflictDoNothing()
      .returning();
    if (!field) {
      throw createFieldNotFoundError(String(id));
    }
    return presentMemberField(field, {});
  });
}

export function renameMemberField(
  dependencies: Dependencies,
  caller: MemberCaller,
  fieldId: string,
  name: string,
): Promise<MemberField> {
  return runFieldTransaction(dependencies, caller, async (transaction, fields) => {
    const field = getField(fields, fieldId);
    assertNameIsFree(
      fields.filter(otherField => otherField !== field),
      name,
    );
    await transaction.update(memberFields).set({name}).where(eq(memberFields.id, fieldId));
    return presentMemberField({...field, name}, caller.memberFieldValues);
  });
}

export function deleteMemberField(
  dependencies: Dependencies,
  caller: MemberCaller,
  fieldId: string,
): Promise<void> {
  return runFieldTransaction(dependencies, caller, (transaction, fields) =>
    deleteUnusedField(transaction, getField(fields, fieldId)),
  );
}
