import type {ReactElement} from 'react';
import {object, type StringSchema} from 'yup';
import {FormSheet} from '../../components/connected/FormSheet';
import {FormTextField} from '../../components/TextField';
import {useAppSelector} from '../../hooks/useStore';
import type {Language, MemberField, PageButton} from '../../services/generated/api';
import {limits} from '../../services/generated/limits';
import {findPlaceholderProblem} from '../../services/generated/placeholders';
import {getFieldKey, selectMemberFields} from '../../services/memberFields/memberFields';
import {createRequiredTextSchema, createTextSchema} from '../../utils/validation';
import {TemplateField} from '../MemberFields/TemplateField';
import {languageNames} from '../TeamSettings/languages';

function checkPlaceholders(schema: StringSchema, fields: MemberField[]): StringSchema {
  const fieldKeys = fields.map(getFieldKey);
  return schema.test('placeholders', (text = '', {createError}) => {
    const message = findPlaceholderProblem(text, fieldKeys);
    return !message || createError({message: () => message});
  });
}

interface Props {
  visible: boolean;
  title: string;
  button: PageButton;
  languages: Language[];
  onSave: (button: PageButton) => Promise<unknown>;
  onClose: () => void;
}

export function ButtonFormSheet({button, languages, ...sheetProps}: Props): ReactElement {
  const fields = useAppSelector(selectMemberFields);
  const labelLanguages = [
    ...new Set([...languages, ...(Object.keys(button.labels) as Language[])]),
  ];
  const labelSchema = checkPlaceholders(
    createTextSchema('The label', limits.buttonLabelLength),
    fields,
  );
  const validationSchema = object({
    label: labelSchema.required('The label is required.'),
    labels: object(Object.fromEntries(labelLanguages.map(language => [language, labelSchema]))),
    url: checkPlaceholders(createRequiredTextSchema('The link', limits.urlLength), fields),
  });
  const emptyLabels = Object.fromEntries(labelLanguages.map(language => [language, '']));
  return (
    <FormSheet
      {...sheetProps}
      savedValues={{...button, labels: {...emptyLabels, ...button.labels}}}
      validationSchema={validationSchema}>
      <FormTextField name="label" label="Label" placeholder="e.g. Order now" />
      {labelLanguages.map(language => (
        <FormTextField
          key={language}
          name={`labels.${language}`}
          label={`Label in ${languageNames[language]}`}
          optional
        />
      ))}
      <TemplateField
        name="url"
        label="Link"
        forUrl
        placeholder="example.com/shop"
        hint={
          fields.length > 0
            ? "A member field leads to each member's own link. Without their value, the button is left out."
            : "To lead to each member's own link, first add a member field in Team settings."
        }
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
