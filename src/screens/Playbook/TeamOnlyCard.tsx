import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {SettingsGroup, SettingsRow} from '../../components/SettingsRow';
import {SwitchRow} from '../../components/SwitchRow';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePermission} from '../../hooks/usePermission';
import {useAppDispatch} from '../../hooks/useStore';
import type {Item} from '../../services/generated/api';
import {refreshLibrary} from '../../services/library/librarySync';
import {useSetTeamOnlyMutation} from '../../services/playbook/playbook.api';

const rowProps = {icon: Lock, tone: 'neutral', title: 'Team only'} as const;

/** For Item Detail: a leader's switch, or for a member the reason why the item has no Share. */
export function TeamOnlyCard({item}: {item: Item}): ReactElement | null {
  const dispatch = useAppDispatch();
  const canEditLibrary = usePermission('editLibrary');
  const [setTeamOnly] = useSetTeamOnlyMutation();
  const [runAction] = useConfirmedAction();

  function confirmChange(isTeamOnly: boolean): Promise<void> {
    const confirmation = isTeamOnly
      ? {
          title: 'Make this team only?',
          message:
            'Nobody can share it, and it leaves the keyboards. Links that were already sent will say “Item removed” until you turn this off.',
          confirmLabel: 'Make team only',
        }
      : {
          title: 'Let members share this?',
          message: 'Links that were sent earlier will show it again, as it is now.',
          confirmLabel: 'Allow sharing',
        };
    return runAction({
      ...confirmation,
      destructive: false,
      skipsConfirmation: item.status === 'draft',
      async perform() {
        await setTeamOnly({id: item.id, body: {isTeamOnly}}).unwrap();
        await dispatch(refreshLibrary());
      },
    });
  }

  if (canEditLibrary) {
    return (
      <SettingsGroup>
        <SwitchRow
          {...rowProps}
          subtitle="Members can see it, not share it"
          value={item.isTeamOnly}
          onChange={confirmChange}
        />
      </SettingsGroup>
    );
  }
  return item.isTeamOnly ? (
    <SettingsGroup>
      <SettingsRow {...rowProps} subtitle="This is for you and your team, so it can't be shared." />
    </SettingsGroup>
  ) : null;
}
