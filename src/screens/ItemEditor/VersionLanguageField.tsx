import {useField} from 'formik';
import type {ReactElement} from 'react';
import {Select} from '../../components/Select';
import {useAppSelector} from '../../hooks/useStore';
import type {Language} from '../../services/generated/api';
import {selectAccount} from '../../services/session/session.slice';
import {languageNames, languageOptions} from '../TeamSettings/languages';

export function VersionLanguageField({name}: {name: string}): ReactElement {
  const [{value: language}, , {setValue}] = useField<Language | null | undefined>(name);
  const teamLanguage = useAppSelector(state => selectAccount(state)?.team?.language ?? 'en');
  return (
    <Select<Language | 'team'>
      label="Page language"
      options={[
        {value: 'team', label: `${languageNames[teamLanguage]} (team default)`},
        ...languageOptions,
      ]}
      value={language ?? 'team'}
      onChange={value => setValue(value === 'team' ? null : value)}
    />
  );
}
