import {randomUUID} from 'node:crypto';
import type {StoredButton} from '../../db/schema/teamPages.ts';
import {ApiError} from '../../http/ApiError.ts';
import {normalizeUrlTemplate} from '../../linkUrl.ts';
import {findPlaceholderProblem, normalizePlaceholders} from '../../placeholders.ts';
import {createPlaceholderError} from '../memberFields/errors.ts';
import {findUrlTemplateProblem, type FieldDefinition} from '../memberFields/templates.ts';
import type {ButtonInput} from './schemas.ts';

function createUrlError(field: string): ApiError {
  const title = 'Enter a web address, like example.com/shop.';
  return new ApiError({
    status: 400,
    code: 'invalid_input',
    title,
    detail: `body.${field} is not an http or https URL`,
    fieldErrors: [{field, message: title}],
  });
}

/** Normalizes the button's link and placeholders, or throws a 400 whose fields start with `prefix`. */
export function prepareButton(
  input: ButtonInput,
  fields: FieldDefinition[],
  prefix = '',
): StoredButton {
  const fieldKeys = fields.map(field => field.key);
  const url = normalizeUrlTemplate(input.url, fieldKeys);
  const label = normalizePlaceholders(input.label, fieldKeys);
  const translations = Object.entries(input.labels ?? {})
    .filter(([, text]) => text)
    .map(([language, text]) => [language, normalizePlaceholders(text, fieldKeys)] as const);

  const problems = [
    {field: 'label', message: findPlaceholderProblem(label, fieldKeys)},
    ...translations.map(([language, text]) => ({
      field: `labels.${language}`,
      message: findPlaceholderProblem(text, fieldKeys),
    })),
    {field: 'url', message: findUrlTemplateProblem(url ?? input.url, fields)},
  ].flatMap(({field, message}) => (message ? {field: prefix + field, message} : []));
  if (problems.length > 0) {
    throw createPlaceholderError(problems);
  }
  if (!url) {
    throw createUrlError(`${prefix}url`);
  }
  return {id: input.id ?? randomUUID(), label, labels: Object.fromEntries(translations), url};
}

/** Null stands for the team's buttons. */
export function prepareItemButtons(
  inputs: ButtonInput[] | null | undefined,
  fields: FieldDefinition[],
): StoredButton[] | null {
  return inputs?.map((input, index) => prepareButton(input, fields, `buttons.${index}.`)) ?? null;
}
