import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement} from 'react';
import {useDialogs, type MenuAction} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import {showErrorToast, showSuccessToast} from '../../components/toast';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {usePlatform} from '../../hooks/useEnvironment';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Contact, Share} from '../../services/generated/api';
import {selectItem} from '../../services/library/library.slice';
import {getErrorMessage} from '../../services/problem';
import {queuedShareFinished} from '../../services/shares/shareQueue.slice';
import {useDeleteShareMutation, useUpdateShareMutation} from '../../services/shares/shares.api';
import {verifyShareEdit} from '../../services/shares/verifyShareEdit';
import {ContactPickerSheet} from '../Contact/ContactPickerSheet';
import {getRecipientLabel} from '../Shares/ShareRow';
import {RenameSheet} from './RenameSheet';

export function ShareMenuButton({share}: {share: Share}): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [runAction] = useConfirmedAction();
  const {clipboard, shareSheet} = usePlatform();
  const dispatch = useAppDispatch();
  const [updateShare] = useUpdateShareMutation();
  const [deleteShare] = useDeleteShareMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  const [isMoving, setIsMoving] = useState(false);
  const isTeamOnly = useAppSelector(state => selectItem(state, share.itemId ?? '')?.isTeamOnly);

  async function sendAgain(): Promise<void> {
    try {
      if ((await shareSheet.shareText(share.text)) !== 'cancelled') {
        dispatch(queuedShareFinished(share.id));
      }
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  async function moveShare({id: contactId, name}: Contact): Promise<void> {
    const request = updateShare({id: share.id, shareChange: {contactId}});
    await dispatch(
      verifyShareEdit(share.id, request, edited => edited?.contactId === contactId),
    ).then(
      () => showSuccessToast(`Moved to ${name}.`),
      error => showErrorToast(getErrorMessage(error)),
    );
  }

  function copyLink(): void {
    clipboard.setText(share.url);
    showSuccessToast('Link copied.');
  }

  async function confirmDeletion(): Promise<void> {
    await runAction({
      title: 'Remove this share?',
      message: 'Its link stops working, and it no longer counts as a share or a follow-up.',
      confirmLabel: 'Remove share',
      async perform() {
        await dispatch(verifyShareEdit(share.id, deleteShare(share.id), edited => !edited));
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
    });
  }

  function listActions(): MenuAction[] {
    const actions: (MenuAction | false)[] = [
      share.item !== null &&
        !isTeamOnly && {
          label: 'Send again',
          description: 'The message with the same link',
          icon: RotateCw,
          tone: 'info',
          onPress: sendAgain,
        },
      {label: 'Copy link', icon: Link, tone: 'info', onPress: copyLink},
      {
        label: share.recipientName ? 'Change name' : 'Add a name',
        icon: Pencil,
        tone: 'neutral',
        onPress: () => setIsRenaming(true),
      },
      {
        label: 'Move to another person',
        description: 'If you picked the wrong one',
        icon: Users,
        tone: 'neutral',
        onPress: () => setIsMoving(true),
      },
      share.openCount === 0 && {
        label: "I didn't send this",
        icon: Trash,
        tone: 'danger',
        destructive: true,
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
      <ContactPickerSheet
        visible={isMoving}
        title="Who was it for?"
        excludedId={share.contactId}
        onSelect={moveShare}
        onClose={() => setIsMoving(false)}
      />
    </>
  );
}
