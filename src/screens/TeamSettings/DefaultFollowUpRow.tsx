import Reply from 'lucide-react-native/icons/reply';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {SettingsRow} from '../../components/SettingsRow';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {reportFailure} from '../../hooks/reportFailure';
import {useAppSelector} from '../../hooks/useStore';
import {useSetDefaultFollowUpScriptMutation} from '../../services/contacts/contacts.api';
import type {Team} from '../../services/generated/api';
import {selectItem} from '../../services/library/library.slice';
import {ItemChooser} from '../Library/ItemChooser';

export function DefaultFollowUpRow({team: {followUpItemId}}: {team: Team}): ReactElement {
  const item = useAppSelector(state =>
    followUpItemId ? selectItem(state, followUpItemId) : undefined,
  );
  const script = item?.isTeamOnly ? undefined : item;
  const [setDefaultScript, {isLoading}] = useSetDefaultFollowUpScriptMutation();
  const [isChoosing, setIsChoosing] = useState(false);

  function chooseScript(itemId: string | null): void {
    setIsChoosing(false);
    reportFailure(setDefaultScript({itemId}));
  }

  return (
    <>
      <SettingsRow
        icon={Reply}
        tone="warning"
        title="Follow-up script"
        subtitle={script?.title ?? 'Choose one, so members follow up in one tap'}
        busy={isLoading}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet
        visible={isChoosing}
        title="Follow up with"
        onRequestClose={() => setIsChoosing(false)}>
        <Text color="textMuted">
          Members send this in one tap, unless the item they shared has its own follow-up script.
        </Text>
        {script && (
          <Button
            label={`Stop using “${script.title}”`}
            variant="tinted"
            compact
            onPress={() => chooseScript(null)}
          />
        )}
        <ItemChooser
          noun="script"
          isChoosable={({id, type, isTeamOnly}) =>
            type === 'script' && !isTeamOnly && id !== script?.id
          }
          emptyMessage="Add the message that should come next to your library, then choose it here."
          onChoose={chooseScript}
        />
      </Sheet>
    </>
  );
}
