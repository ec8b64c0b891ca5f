import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card, CardSegment} from '../../components/Card';
import {StackScreen} from '../../components/connected/AppScreen';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {useDialogs} from '../../components/DialogProvider';
import {IconButton} from '../../components/IconButton';
import {PagingFooter} from '../../components/PagingFooter';
import {ListBody} from '../../components/ScreenBody';
import {ScreenFooter} from '../../components/ScreenFooter';
import {Text} from '../../components/Text';
import {useFollowUp} from '../../hooks/useFollowUp';
import {useNow} from '../../hooks/useNow';
import {useUpdateContactMutation} from '../../services/contacts/contacts.api';
import type {ContactDetail} from '../../services/generated/api';
import type {ScreenProps} from '../routes';
import {ContactFormSheet} from './ContactFormSheet';
import {ContactPickerSheet} from './ContactPickerSheet';
import {NamesakesCard} from './NamesakesCard';
import {ProfileCard} from './ProfileCard';
import {ReminderCard} from './ReminderCard';
import {TimelineRow} from './TimelineRow';
import {useContactActions} from './useContactActions';
import {useTimeline} from './useTimeline';

interface Props extends Pick<ScreenProps<'Contact'>, 'navigation'> {
  contact: ContactDetail;
  hasRefreshFailed: boolean;
  onRefresh: () => PromiseLike<unknown>;
}

export function ContactView({
  navigation,
  contact,
  hasRefreshFailed,
  onRefresh,
}: Props): ReactElement {
  const dialogs = useDialogs();
  const now = useNow();
  const sendFollowUp = useFollowUp();
  const [updateContact] = useUpdateContactMutation();
  const {isBusy, confirmMerge, confirmDeletion} = useContactActions(contact);
  const {entries, hasNextPage, hasNextPageFailed, loadNextPage} = useTimeline(contact);
  const [openSheet, setOpenSheet] = useState<'form' | 'picker'>();
  const [isSending, setIsSending] = useState(false);
  const closeSheet = (): void => setOpenSheet(undefined);

  function showMenu(): void {
    dialogs.showMenu(contact.name, [
      {label: 'Edit details', icon: Pencil, tone: 'info', onPress: () => setOpenSheet('form')},
      {
        label: 'Merge with another person',
        description: 'For someone who is in your list twice',
        icon: Merge,
        tone: 'accent',
        onPress: () => setOpenSheet('picker'),
      },
      {
        label: 'Delete this person',
        icon: Trash,
        tone: 'danger',
        destructive: true,
        onPress: confirmDeletion,
      },
    ]);
  }

  async function sendMessage(): Promise<void> {
    setIsSending(true);
    await sendFollowUp({
      itemId: contact.itemId,
      contactId: contact.id,
      shareId: contact.followUpShareId,
      recipientName: contact.name,
    });
    setIsSending(false);
  }

  return (
    <StackScreen
      title={contact.name}
      actions={
        <IconButton
          icon={Ellipsis}
          label="More actions"
          color="onBrand"
          disabled={isBusy}
          onPress={showMenu}
        />
      }>
      <ListBody
        data={entries}
        keyExtractor={entry => entry.id}
        onRefresh={onRefresh}
        onEndReached={hasNextPageFailed ? undefined : loadNextPage}
        ListHeaderComponent={
          <>
            {hasRefreshFailed && <RefreshErrorBanner onRetry={onRefresh} />}
            <ProfileCard contact={contact} onEdit={() => setOpenSheet('form')} />
            <ReminderCard contactId={contact.id} />
            <NamesakesCard
              contact={contact}
              now={now}
              onOpen={contactId => navigation.push('Contact', {contactId})}
              onMerge={confirmMerge}
            />
          </>
        }
        ListEmptyComponent={
          <Card title="Timeline">
            <Text color="textMuted">
              Send {contact.name} something, and see here what they open, watch and tap.
            </Text>
          </Card>
        }
        ListFooterComponent={
          hasNextPage ? (
            <PagingFooter
              subject="Earlier activity"
              hasFailed={hasNextPageFailed}
              onRetry={loadNextPage}
            />
          ) : null
        }
        renderItem={({item: entry, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            heading={
              <Text variant="heading" role="heading">
                Timeline
              </Text>
            }>
            <TimelineRow
              entry={entry}
              now={now}
              onPress={() => navigation.push('ShareDetail', {shareId: entry.shareId})}
            />
          </CardSegment>
        )}
      />
      <ScreenFooter>
        <Button
          label={contact.shareCount > 0 ? 'Send a follow-up' : 'Send something'}
          icon={Send}
          busy={isSending}
          onPress={sendMessage}
        />
      </ScreenFooter>
      <ContactFormSheet
        visible={openSheet === 'form'}
        contact={contact}
        onSave={contactChange => updateContact({id: contact.id, contactChange}).unwrap()}
        onClose={closeSheet}
      />
      <ContactPickerSheet
        visible={openSheet === 'picker'}
        title={`Who else is ${contact.name}?`}
        excludedId={contact.id}
        onSelect={confirmMerge}
        onClose={closeSheet}
      />
    </StackScreen>
  );
}
