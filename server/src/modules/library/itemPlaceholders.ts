import {normalizeUrlTemplate} from '../../linkUrl.ts';
import {findPlaceholderProblem, normalizePlaceholders} from '../../placeholders.ts';
import {createPlaceholderError} from '../memberFields/errors.ts';
import {findUrlTemplateProblem, type FieldDefinition} from '../memberFields/templates.ts';
import type {ItemInput} from './schemas.ts';

/** A script's own title is often private. The recipient's page translates this one. */
export const DEFAULT_RECIPIENT_TITLE = 'A message for you';

/** Rewrites spellings such as `[Shop link]`. The schema has rewritten those of the two names. */
export function normalizeItemPlaceholders<Input extends ItemInput>(
  input: Input,
  fields: FieldDefinition[],
): Input {
  const keys = fields.map(field => field.key);
  return {
    ...input,
    recipientTitle: input.recipientTitle && normalizePlaceholders(input.recipientTitle, keys),
    url: input.type === 'link' ? normalizeUrlTemplate(input.url ?? '', keys) : null,
    guideBody: input.type === 'guide' ? normalizePlaceholders(input.guideBody ?? '', keys) : null,
    versions: input.versions.map(version => ({
      ...version,
      body: normalizePlaceholders(version.body, keys),
    })),
  };
}

/** The unknown and unclosed placeholders in what recipients see of a normalized `input`. */
export function listPlaceholderProblems(
  input: ItemInput,
  fields: FieldDefinition[],
): {field: string; message: string}[] {
  const keys = fields.map(field => field.key);
  const titleField = input.recipientTitle ? 'recipientTitle' : 'title';
  const problems = [
    {field: titleField, message: findPlaceholderProblem(input.recipientTitle || input.title, keys)},
    {field: 'url', message: findUrlTemplateProblem(input.url ?? '', fields)},
    {field: 'guideBody', message: findPlaceholderProblem(input.guideBody ?? '', keys)},
    ...input.versions.map(({body}, index) => ({
      field: `versions.${index}.body`,
      message: findPlaceholderProblem(body, keys),
    })),
  ];
  return problems.flatMap(({field, message}) => (message ? {field, message} : []));
}

/** Returns `input` as it is stored, or throws `unknown_placeholder`. */
export function resolveItemPlaceholders<Input extends ItemInput>(
  input: Input,
  fields: FieldDefinition[],
): Input {
  const normalizedInput = normalizeItemPlaceholders(input, fields);
  const problems = listPlaceholderProblems(normalizedInput, fields);
  if (problems.length > 0) {
    throw createPlaceholderError(problems);
  }
  return normalizedInput;
}
