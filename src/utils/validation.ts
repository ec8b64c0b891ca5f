import {string, type StringSchema} from 'yup';
import {countCharacters, formatNumber} from './text';

/** Such as a zero-width space, which `trim` keeps. The server treats it as empty too. */
const INVISIBLE_TEXT = /^[\s\p{Default_Ignorable_Code_Point}\u2800]+$/u;

/** `label` starts the messages, as on the server. Take `maxLength` from the generated limits. */
export function createTextSchema(label: string, maxLength: number): StringSchema {
  return string()
    .trim()
    .transform((text: string) => (INVISIBLE_TEXT.test(text) ? '' : text))
    .test(
      'maxCharacterCount',
      `${label} can have at most ${formatNumber(maxLength)} characters.`,
      text => countCharacters(text ?? '') <= maxLength,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number): StringSchema<string> {
  return createTextSchema(label, maxLength).required(`${label} is required.`);
}
