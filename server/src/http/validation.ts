import {z} from 'zod';
import {formatCount} from '../format.ts';
import {ApiError} from './ApiError.ts';

const DEFAULT_MESSAGE = "That value isn't valid.";

const SECRET_FIELD_NAME = /code|token|payload/i;
const MAX_QUOTED_LENGTH = 60;

/** Such as a zero-width space, which `trim` keeps. U+2800 is the blank Braille pattern. */
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}\u2800]+$/u;

/** PostgreSQL rejects NUL in text, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}

/** Trimmed text that may be empty. `label` starts the messages that the user sees. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} is required.`)
    .trim()
    .overwrite(text => (INVISIBLE_TEXT.test(text) ? '' : text))
    .max(maxLength, `${label} can have at most ${formatCount(maxLength)} characters.`)
    .refine(isStorableText, `${label} contains a character that can't be saved.`);
}

export function createRequiredTextSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength).min(1, `${label} is required.`);
}

export const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;

/** `schema` for text that is shown on one line, such as a title. */
export function refuseLineBreaks(label: string, schema: z.ZodString): z.ZodString {
  return schema.refine(text => !LINE_BREAK.test(text), `${label} must be on one line.`);
}

/** PostgreSQL returns UUIDs in lower case, and Foundation generates them in upper case. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({id: idSchema});

/** A `Date` in a handler's result, and an ISO 8601 string in JSON. */
export const dateTimeSchema = z.date();

/** The same JSON as `dateTimeSchema`, for a result that is already formatted. */
export const dateTimeTextSchema = z.string().meta({format: 'date-time'});

function describeValue(value: unknown, isSecret: boolean): string {
  if (typeof value === 'string') {
    const isQuoted = !isSecret && value.length <= MAX_QUOTED_LENGTH;
    return isQuoted ? JSON.stringify(value) : `a string of length ${value.length}`;
  }
  if (Array.isArray(value)) {
    return `an array of length ${value.length}`;
  }
  const isPrintable = value == null || (!isSecret && typeof value !== 'object');
  return isPrintable ? String(value) : `a value of type ${typeof value}`;
}

function describeIssue({path, code, input}: z.core.$ZodIssue, source: string): string {
  const name = [source, ...path].join('.');
  return `${name} is ${describeValue(input, SECRET_FIELD_NAME.test(name))} (${code})`;
}

/** Returns the parsed `input`, or throws a 400 that names each invalid field of `source`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  source: string,
): z.output<Schema> {
  const result = schema.safeParse(input, {error: () => DEFAULT_MESSAGE, reportInput: true});
  if (result.success) {
    return result.data;
  }
  const issues = result.error.issues.slice(0, 20);
  throw new ApiError({
    status: 400,
    code: 'invalid_input',
    title: issues[0]?.message ?? DEFAULT_MESSAGE,
    detail: issues.map(issue => describeIssue(issue, source)).join('; '),
    fieldErrors: issues.map(issue => ({field: issue.path.join('.'), message: issue.message})),
  });
}
