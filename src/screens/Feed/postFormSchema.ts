import {object} from 'yup';
import {limits} from '../../services/generated/limits';
import {createTextSchema} from '../../utils/validation';

export const postFormSchema = object({text: createTextSchema('A post', limits.postTextLength)});
