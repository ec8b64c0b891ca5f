import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import {showErrorToast, showSuccessToast} from '../../components/toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePlatform} from '../../hooks/useEnvironment';
import {useFollowUp} from '../../hooks/useFollowUp';
import {useAppSelector} from '../../hooks/useStore';
import type {Share} from '../../services/generated/api';
import {selectItem} from '../../services/library/library.slice';
import {getErrorMessage} from '../../services/problem';
import {useDeleteShareMutation} from '../../services/shares/shares.api';
import {getRecipientLabel} from '../Shares/ShareRow';
import {RenameSheet} from './RenameSheet';

export function ShareMenuButton({share}: {share: Share}): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [runAction] = useConfirmedAction();
  const {clipboard, shareSheet} = usePlatform();
  const sendFollowUp = useFollowUp();
  const [deleteShare] = useDeleteShareMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const followUpItemId = useAppSelector(
    state => selectItem(state, share.itemId ?? '')?.followUpItemId ?? null,
  );

  function copyLink(): void {
    clipboard.setText(share.url);
    showSuccessToast('Link copied.');
  }

  async function confirmDeletion(): Promise<void> {
    await runAction({
      title: 'Remove this share?',
      message: "Its link stops working, and it won't count toward your goals.",
      confirmLabel: 'Remove share',
      async perform() {
        await deleteShare(share.id).unwrap();
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
    });
  }

  function listActions(): MenuAction[] {
    const actions: (MenuAction | false)[] = [
      share.needsFollowUp && {
        label: 'Send a follow-up',
        description: followUpItemId ? "Your team's follow-up message" : 'Choose from the library',
        icon: Send,
        tone: 'warning',
        onPress: () => sendFollowUp({...share, shareId: share.id}),
      },
      share.item !== null && {
        label: 'Send again',
        description: 'The message with the same link',
        icon: RotateCw,
        tone: 'info',
        onPress: () =>
          shareSheet.shareText(share.text).catch(error => showErrorToast(getErrorMessage(error))),
      },
      {label: 'Copy link', icon: Link, tone: 'info', onPress: copyLink},
      {
        label: share.recipientName ? 'Change name' : 'Add a name',
        icon: Pencil,
        tone: 'neutral',
        onPress: () => setIsRenaming(true),
      },
      share.openCount === 0 && {
        label: "I didn't send this",
        icon: Trash,
        tone: 'danger',
        onPress: confirmDeletion,
      },
    ];
    return actions.filter(action => action !== false);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        color="onBrand"
        onPress={() => dialogs.showMenu(getRecipientLabel(share), listActions())}
      />
      <RenameSheet
        key={share.id}
        share={share}
        visible={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
