import {useField, useFormikContext} from 'formik';
import {useState, type ReactElement} from 'react';
import {Card} from '../../components/Card';
import {ChipTabs} from '../../components/Chip';
import {Field} from '../../components/Field';
import {useAppSelector} from '../../hooks/useStore';
import type {Language, PageButton} from '../../services/generated/api';
import {selectAccount} from '../../services/session/session.slice';
import {useGetTeamPageQuery} from '../../services/teamPage/teamPage.api';
import {ButtonList} from './ButtonList';
import {listOtherLanguages} from './selectOtherLanguages';

const SOURCE_OPTIONS = [
  {value: 'team', label: "The team's"},
  {value: 'own', label: 'Its own'},
] as const;

function describeTeamButtons(buttons?: PageButton[]): string | undefined {
  if (buttons?.length === 0) {
    return 'Your team has none yet. Add them in Team settings, under Your pages.';
  }
  return buttons?.map(({label}) => `“${label}”`).join(' and ');
}

/** Formik nests the errors of `buttons.0.url` like the values. */
function findFirstError(errors: unknown): string | undefined {
  if (typeof errors === 'string') {
    return errors;
  }
  return Object.values(errors ?? {})
    .map(findFirstError)
    .find(Boolean);
}

/** Edits the item form's field `buttons`, which is null while the item shows the team's. */
export function ItemButtonsCard(): ReactElement {
  const [{value: buttons}, {error}, {setValue}] = useField<PageButton[] | null>('buttons');
  const {versions} = useFormikContext<{versions: {language?: Language | null}[]}>().values;
  const teamLanguage = useAppSelector(selectAccount)?.team?.language;
  const teamButtons = useGetTeamPageQuery().data?.buttons;
  const ownHint = buttons?.length === 0 ? 'Its page has no buttons until you add one.' : undefined;
  // Kept while the team's are chosen, so that switching back loses nothing.
  const [hiddenButtons, setHiddenButtons] = useState<PageButton[]>([]);

  function chooseSource(source: 'team' | 'own'): void {
    const ownButtons = buttons ?? hiddenButtons;
    setHiddenButtons(ownButtons);
    setValue(source === 'own' ? ownButtons : null);
  }

  return (
    <Card>
      <Field
        label="Buttons on its page"
        hint={buttons ? ownHint : describeTeamButtons(teamButtons)}
        error={findFirstError(error)}>
        <ChipTabs
          options={SOURCE_OPTIONS}
          value={buttons ? 'own' : 'team'}
          onChange={chooseSource}
        />
      </Field>
      {buttons && (
        <ButtonList
          buttons={buttons}
          languages={listOtherLanguages(versions, teamLanguage)}
          onAdd={button => setValue([...buttons, button])}
          onChange={button => setValue(buttons.map(old => (old.id === button.id ? button : old)))}
          onDelete={button => setValue(buttons.filter(({id}) => id !== button.id))}
        />
      )}
    </Card>
  );
}
