import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactElement, type ReactNode} from 'react';
import {v4 as generateUuid} from 'uuid';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {TabScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {RefreshErrorBanner} from '../../components/connected/RefreshErrorBanner';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {NoSearchResults} from '../../components/NoSearchResults';
import {PagingFooter} from '../../components/PagingFooter';
import {ListBody} from '../../components/ScreenBody';
import {SearchField} from '../../components/SearchField';
import {ListSkeleton} from '../../components/Skeleton';
import {useNameSearch} from '../../hooks/useNameSearch';
import {useNow} from '../../hooks/useNow';
import {fetchContactsCsv, useCreateContactMutation} from '../../services/contacts/contacts.api';
import type {NewContact} from '../../services/generated/api';
import {ContactFormSheet} from '../Contact/ContactFormSheet';
import {ContactRow} from '../Contact/ContactRow';
import {useContactList} from '../Contact/useContactList';
import {useCsvExport} from '../Export/useCsvExport';

/** The Shares tab's list of contacts. `viewSwitch` leads back to the list of shares. */
export function PeopleView({viewSwitch}: {viewSwitch: ReactNode}): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const search = useNameSearch(searchText);
  const {rows: contacts, error, refreshList, ...paging} = useContactList(search);
  const {isExporting, exportFile} = useCsvExport();
  const [createContact] = useCreateContactMutation();
  const [isAdding, setIsAdding] = useState(false);
  // A retry after a lost reply has the same ID, and so saves the same person.
  const [newContactId, setNewContactId] = useState(() => generateUuid());

  async function addContact(details: NewContact): Promise<void> {
    await createContact({...details, id: newContactId}).unwrap();
    setNewContactId(generateUuid());
    setSearchText('');
  }

  function renderPlaceholder(): ReactElement {
    if (!contacts) {
      return error ? <LoadFailure error={error} onRetry={refreshList} /> : <ListSkeleton round />;
    }
    if (search) {
      return <NoSearchResults advice="Try the start of a first name, a last name or a label." />;
    }
    return (
      <EmptyState
        icon={Users}
        title="Nobody here yet"
        message="Everyone you share with by name gets a page, with your notes and reminders. Only you see it.">
        <Button label="Add your first person" onPress={() => setIsAdding(true)} />
      </EmptyState>
    );
  }

  return (
    <TabScreen
      title="People"
      actions={
        <>
          <IconButton
            icon={Download}
            label="Export as CSV"
            color="onBrand"
            disabled={isExporting}
            onPress={() => exportFile(fetchContactsCsv())}
          />
          <IconButton
            icon={UserPlus}
            label="Add a person"
            color="onBrand"
            onPress={() => setIsAdding(true)}
          />
        </>
      }>
      <ListBody
        data={contacts}
        onRefresh={refreshList}
        onEndReached={paging.loadNextPage}
        ListHeaderComponent={
          <>
            {viewSwitch}
            <SearchField
              placeholder="Search people"
              value={searchText}
              onChangeText={setSearchText}
            />
            {contacts && error !== undefined && <RefreshErrorBanner onRetry={refreshList} />}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          paging.hasNextPage ? (
            <PagingFooter
              subject="More people"
              hasFailed={paging.hasNextPageFailed}
              onRetry={paging.loadNextPage}
            />
          ) : null
        }
        renderItem={({item: contact, index}) => (
          <CardSegment isFirst={index === 0} isLast={index + 1 === contacts?.length}>
            <ContactRow
              contact={contact}
              now={now}
              onPress={() => navigation.navigate('Contact', {contactId: contact.id})}
            />
          </CardSegment>
        )}
      />
      <ContactFormSheet visible={isAdding} onSave={addContact} onClose={() => setIsAdding(false)} />
    </TabScreen>
  );
}
