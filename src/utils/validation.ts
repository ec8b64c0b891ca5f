import {string, type StringSchema} from 'yup';
import {countCharacters, formatNumber} from './text';

/** `label` starts the messages, as on the server. Take `maxLength` from the generated limits. */
export function createTextSchema(label: string, maxLength: number): StringSchema {
  return string()
    .trim()
    .test(
      'maxCharacterCount',
      `${label} can have at most ${formatNumber(maxLength)} characters.`,
      text => countCharacters(text ?? '') <= maxLength,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number): StringSchema<string> {
  return createTextSchema(label, maxLength).required(`${label} is required.`);
}
