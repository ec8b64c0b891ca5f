import {string, type StringSchema} from 'yup';

/** `label` starts the messages, as on the server. Take `maxLength` from the generated limits. */
export function createTextSchema(label: string, maxLength: number): StringSchema {
  return string()
    .trim()
    .max(maxLength, `${label} can have at most ${maxLength.toLocaleString('en-US')} characters.`);
}

export function createRequiredTextSchema(label: string, maxLength: number): StringSchema<string> {
  return createTextSchema(label, maxLength).required(`${label} is required.`);
}
