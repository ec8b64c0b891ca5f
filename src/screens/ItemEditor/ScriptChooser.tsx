import type {ReactElement} from 'react';
import {ItemChooser} from '../Library/ItemChooser';

interface Props {
  excludedItemId: string;
  onChoose: (itemId: string) => void;
}

/** Chooses a script that can be sent as a follow-up. */
export function ScriptChooser({excludedItemId, onChoose}: Props): ReactElement {
  return (
    <ItemChooser
      noun="script"
      isChoosable={({id, type, isTeamOnly}) =>
        type === 'script' && !isTeamOnly && id !== excludedItemId
      }
      emptyMessage="There is no other script in your library yet. Add the message that should come next, then choose it here."
      onChoose={onChoose}
    />
  );
}
