import {useFormikContext} from 'formik';
import Link from 'lucide-react-native/icons/link';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Select} from '../../components/Select';
import {FormTextField} from '../../components/TextField';
import {useAppSelector} from '../../hooks/useStore';
import type {ItemType} from '../../services/generated/api';
import {selectCategories} from '../../services/library/library.slice';
import {itemTypes} from '../Library/itemTypes';
import {TemplateField} from '../MemberFields/TemplateField';
import {changeItemType, type ItemFormValues} from './itemForm';

const TITLE_EXAMPLES: Record<ItemType, string> = {
  script: '“It costs too much”',
  video: 'Customer story',
  guide: 'How it works',
  pdf: 'Price guide',
  link: 'Starter plan',
  image: 'Before and after',
};

const typeOptions = Object.entries(itemTypes).map(([type, {label}]) => ({
  value: type as ItemType,
  label,
}));

export function BasicsCard({isNew}: {isNew: boolean}): ReactElement {
  const categories = useAppSelector(selectCategories);
  const {errors, setFieldValue, setValues, touched, values} = useFormikContext<ItemFormValues>();
  return (
    <Card>
      {isNew && (
        <Select
          label="Type"
          options={typeOptions}
          value={values.type}
          onChange={type => setValues(currentValues => changeItemType(currentValues, type))}
        />
      )}
      <FormTextField
        name="title"
        label="Title"
        placeholder={`e.g. ${TITLE_EXAMPLES[values.type]}`}
      />
      <Select
        label="Category"
        placeholder="Choose a category"
        options={categories.map(({id, name}) => ({value: id, label: name}))}
        value={values.categoryId}
        error={touched.categoryId ? errors.categoryId : undefined}
        onChange={categoryId => setFieldValue('categoryId', categoryId)}
      />
      {values.type === 'link' && (
        <TemplateField
          forUrl
          name="url"
          label="Web address"
          icon={Link}
          placeholder="example.com/page"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Card>
  );
}
