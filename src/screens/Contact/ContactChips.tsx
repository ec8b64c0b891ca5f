import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Chip, ChipRow} from '../../components/Chip';
import {useNow} from '../../hooks/useNow';
import {describeDistinction} from './describeContact';
import type {ContactChoice} from './useContactChoice';

interface Props {
  choice: ContactChoice;
  /** Receives the name of a chosen contact, for the name field. */
  onSelectName: (name: string) => void;
}

/** "New Maria" beside the contacts that match the typed name. */
export function ContactChips({choice, onSelectName}: Props): ReactElement | null {
  const now = useNow();
  const {name, contact, options, chooseContact} = choice;
  if (options.length === 0) {
    return null;
  }
  return (
    // The key scrolls back to the start, where the chosen contact moves.
    <ChipRow key={contact?.id} role="tablist">
      {name !== '' && (
        <Chip
          label={`New ${name}`}
          icon={Plus}
          selected={contact === null}
          onPress={() => chooseContact(null)}
        />
      )}
      {options.map(option => (
        <Chip
          key={option.id}
          label={`${option.name} · ${describeDistinction(option, now)}`}
          selected={option.id === contact?.id}
          onPress={() => {
            chooseContact(option);
            onSelectName(option.name);
          }}
        />
      ))}
    </ChipRow>
  );
}
