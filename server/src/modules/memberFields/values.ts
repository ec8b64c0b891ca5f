import {and, eq, sql} from 'drizzle-orm';
import type {Database} from '../../db/client.ts';
import {
  memberFields,
  memberFieldValues,
  type MemberFieldRow,
} from '../../db/schema/memberFields.ts';
import type {Dependencies} from '../../dependencies.ts';
import {formatCount} from '../../format.ts';
import type {MemberCaller} from '../../http/caller.ts';
import {limits} from '../../limits.ts';
import {normalizeLinkUrl} from '../../linkUrl.ts';
import {getPlaceholderValue, listFieldKeys} from '../../placeholders.ts';
import {getAccountRoom} from '../../realtime/rooms.ts';
import {
  createFieldNotFoundError,
  createInvalidValueError,
  createMissingValuesError,
} from './errors.ts';
import {listMemberFields, presentMemberField} from './queries.ts';
import type {MemberField} from './schemas.ts';

function normalizeValue({kind}: MemberFieldRow, input: string): string {
  // Braces are encoded, so that no part of a link is ever read as a placeholder.
  const value =
    kind === 'link' ? normalizeLinkUrl(input)?.replace(/[{}]/g, encodeURIComponent) : input;
  if (!value) {
    throw createInvalidValueError(
      'Enter a web address like example.com/page.',
      'body.value is not an http or https URL',
    );
  }
  const maxLength = kind === 'link' ? limits.urlLength : limits.memberFieldTextLength;
  if ([...value].length > maxLength) {
    throw createInvalidValueError(
      `This can have at most ${formatCount(maxLength)} characters.`,
      `body.value has length ${value.length}; the limit is ${maxLength}`,
    );
  }
  return value;
}

/** An empty `input` clears the value. */
export async function setMemberFieldValue(
  {database, publisher}: Dependencies,
  {user, team}: MemberCaller,
  fieldId: string,
  input: string | null,
): Promise<MemberField> {
  const savedField = await database.transaction(async transaction => {
    // The lock keeps a value from outliving its field, and passing to a later field with that key.
    const [field] = await transaction
      .select()
      .from(memberFields)
      .where(and(eq(memberFields.id, fieldId), eq(memberFields.teamId, team.id)))
      .for('key share');
    if (!field) {
      throw createFieldNotFoundError(fieldId);
    }
    const valuesByKey = input ? {[field.key]: normalizeValue(field, input)} : {};
    await transaction
      .insert(memberFieldValues)
      .values({userId: user.id, teamId: team.id, valuesByKey})
      .onConflictDoUpdate({
        target: [memberFieldValues.userId, memberFieldValues.teamId],
        set: {
          valuesByKey: sql`(${memberFieldValues.valuesByKey} - ${field.key}::text) || ${JSON.stringify(valuesByKey)}::jsonb`,
        },
      });
    return presentMemberField(field, valuesByKey);
  });
  publisher.publishEvent(getAccountRoom(user.id), 'team:updated', {teamId: team.id});
  return savedField;
}

/** Refuses a share whose `texts` need a value that the caller lacks. It queries only if one may. */
export async function assertMemberFieldsFilled(
  database: Database,
  caller: MemberCaller,
  texts: (string | null | undefined)[],
): Promise<void> {
  const keys = listFieldKeys(texts).filter(
    key => !getPlaceholderValue(caller.memberFieldValues, key),
  );
  const fields = keys.length > 0 ? await listMemberFields(database, caller.team.id) : [];
  const missingFields = fields.filter(field => keys.includes(field.key));
  if (missingFields.length > 0) {
    throw createMissingValuesError(missingFields);
  }
}

export async function deleteFieldValues(
  transaction: Database,
  {teamId, key}: MemberFieldRow,
): Promise<void> {
  const {valuesByKey} = memberFieldValues;
  await transaction
    .update(memberFieldValues)
    .set({valuesByKey: sql`${valuesByKey} - ${key}::text`})
    .where(and(eq(memberFieldValues.teamId, teamId), sql`${valuesByKey} ? ${key}`));
}

export async function deleteUserFieldValues(transaction: Database, userId: string): Promise<void> {
  await transaction.delete(memberFieldValues).where(eq(memberFieldValues.userId, userId));
}
