import Search from 'lucide-react-native/icons/search';
import {useRef, useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {DividedRows} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {ListSkeleton} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {TextField} from '../../components/TextField';
import {useNameSearch} from '../../hooks/useNameSearch';
import {useNow} from '../../hooks/useNow';
import type {Contact} from '../../services/generated/api';
import {getErrorMessage} from '../../services/problem';
import {ContactRow} from './ContactRow';
import {useContactList} from './useContactList';

interface PickerProps {
  excludedId?: string | null;
  onSelect: (contact: Contact) => void;
}

function ContactPicker({excludedId, onSelect}: PickerProps): ReactElement {
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const list = useContactList(useNameSearch(searchText));
  const contacts = list.rows?.filter(({id}) => id !== excludedId);

  function renderResults(): ReactElement {
    if (!contacts) {
      const retryButton = (
        <Button label="Try again" variant="plain" tone="danger" onPress={list.refreshList} />
      );
      return list.error ? (
        <Banner message={getErrorMessage(list.error)} action={retryButton} />
      ) : (
        <ListSkeleton round rowCount={3} />
      );
    }
    if (contacts.length === 0) {
      return (
        <Text color="textMuted" centered>
          {searchText ? 'Nobody else has that name.' : 'There is nobody else in your list yet.'}
        </Text>
      );
    }
    return (
      <DividedRows>
        {contacts.map(contact => (
          <ContactRow
            key={contact.id}
            contact={contact}
            now={now}
            onPress={() => onSelect(contact)}
          />
        ))}
      </DividedRows>
    );
  }

  return (
    <>
      <TextField
        label="Search people"
        icon={Search}
        value={searchText}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setSearchText}
      />
      {renderResults()}
      {list.hasNextPage && <Button label="Show more" variant="plain" onPress={list.loadNextPage} />}
    </>
  );
}

interface Props extends PickerProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** Calls `onClose` on a choice, and `onSelect` once the sheet is gone, so that it may open another. */
export function ContactPickerSheet({
  visible,
  title,
  excludedId,
  onSelect,
  onClose,
}: Props): ReactElement {
  const selectedContact = useRef<Contact>(undefined);

  function reportSelection(): void {
    if (selectedContact.current) {
      onSelect(selectedContact.current);
    }
    selectedContact.current = undefined;
  }

  return (
    <Sheet visible={visible} title={title} onRequestClose={onClose} onClosed={reportSelection}>
      <ContactPicker
        excludedId={excludedId}
        onSelect={contact => {
          selectedContact.current = contact;
          onClose();
        }}
      />
    </Sheet>
  );
}
