import {getIn, useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import type {ItemFormValues} from './itemForm';

/** Each field's path and label, in the order of the form. */
function listFields({versions}: ItemFormValues): {path: string; label: string}[] {
  return [
    {path: 'title', label: 'Title'},
    {path: 'categoryId', label: 'Category'},
    {path: 'url', label: 'Web address'},
    {path: 'guideBody', label: 'Guide'},
    ...versions.map((_, index) => ({path: `versions.${index}`, label: `Version ${index + 1}`})),
    {path: 'recipientTitle', label: 'Title for recipients'},
    {path: 'followUpItemId', label: 'Follow-up script'},
  ];
}

/** Names the fields that show an error, because they may be scrolled out of view. */
export function InvalidFieldsBanner(): ReactElement | null {
  const {errors, touched, values} = useFormikContext<ItemFormValues>();
  const labels = listFields(values)
    .filter(({path}) => getIn(errors, path) && getIn(touched, path))
    .map(({label}) => label);
  return labels.length > 0 ? <Banner message={`Please check: ${labels.join(', ')}`} /> : null;
}
