import {object} from 'yup';
import {limits} from '../../services/generated/limits';
import {createRequiredTextSchema} from '../../utils/validation';

export const displayNameFormSchema = object({
  displayName: createRequiredTextSchema('Your name', limits.nameLength),
});

export const teamNameFormSchema = object({
  name: createRequiredTextSchema('The team name', limits.nameLength),
});
