import type {MemberFieldRow} from '../../db/schema/memberFields.ts';
import {formatCount} from '../../format.ts';
import {ApiError} from '../../http/ApiError.ts';
import {limits} from '../../limits.ts';

const MAX_NAMED_USE_COUNT = 5;

const listFormat = new Intl.ListFormat('en-US');

export function createFieldNotFoundError(fieldId: string): ApiError {
  return new ApiError({
    status: 404,
    code: 'member_field_not_found',
    title: 'Your team no longer uses that field.',
    detail: `The team has no member field with id ${fieldId}`,
  });
}

export function createFieldLimitError(): ApiError {
  return new ApiError({
    status: 409,
    code: 'member_field_limit',
    title: `A team can have at most ${limits.memberFieldsPerTeam} member fields.`,
    detail: `The team already has ${limits.memberFieldsPerTeam} member fields`,
  });
}

export function createFieldNameError(name: string, title: string): ApiError {
  return new ApiError({
    status: 409,
    code: 'member_field_name_taken',
    title,
    detail: `body.name "${name}" matches another placeholder`,
    fieldErrors: [{field: 'name', message: title}],
  });
}

export function createFieldInUseError(field: MemberFieldRow, uses: string[]): ApiError {
  const otherCount = uses.length - MAX_NAMED_USE_COUNT;
  const namedUses = uses.slice(0, MAX_NAMED_USE_COUNT);
  const list = listFormat.format(
    otherCount > 0 ? [...namedUses, `${formatCount(otherCount)} more`] : namedUses,
  );
  return new ApiError({
    status: 409,
    code: 'member_field_in_use',
    title: `${field.name} is used in ${list}. Remove it there first.`,
    detail: `Member field ${field.id} has ${uses.length} uses`,
  });
}

/** The keyboards show `title` as it is. */
export function createMissingValuesError(fields: MemberFieldRow[]): ApiError {
  const names = listFormat.format(fields.map(field => field.name));
  return new ApiError({
    status: 409,
    code: 'member_field_missing',
    title: `Add your ${names} in Pitchkey, under Profile, to send this.`,
    detail: `The caller has no value for ${fields.map(field => field.key).join(', ')}`,
    fieldErrors: fields.map(field => ({field: field.id, message: `Add your ${field.name}.`})),
  });
}

export function createInvalidValueError(title: string, detail: string): ApiError {
  return new ApiError({
    status: 400,
    code: 'invalid_input',
    title,
    detail,
    fieldErrors: [{field: 'value', message: title}],
  });
}

export function createPlaceholderError(problems: {field: string; message: string}[]): ApiError {
  return new ApiError({
    status: 400,
    code: 'unknown_placeholder',
    title: problems[0]?.message ?? '',
    detail: `Unknown or unclosed placeholder in ${problems.map(({field}) => `body.${field}`).join(', ')}`,
    fieldErrors: problems,
  });
}
