import UserX from 'lucide-react-native/icons/user-x';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {StackScreen} from '../../components/connected/AppScreen';
import {LoadFailure} from '../../components/connected/LoadFailure';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScreenBody';
import {ListSkeleton} from '../../components/Skeleton';
import {useGetContactQuery} from '../../services/contacts/contacts.api';
import {hasProblemCode} from '../../services/problem';
import type {ScreenProps} from '../routes';
import {ContactView} from './ContactView';

export function ContactContainer({navigation, route}: ScreenProps<'Contact'>): ReactElement {
  const query = useGetContactQuery(route.params.contactId, {refetchOnMountOrArgChange: true});
  const {currentData: contact, error, isFetching, refetch} = query;
  const isDeleted = hasProblemCode(error, 'contact_not_found');
  const hasFailed = error !== undefined && !isFetching;

  if (contact && !isDeleted) {
    return (
      <ContactView
        key={contact.id}
        navigation={navigation}
        contact={contact}
        hasRefreshFailed={hasFailed}
        onRefresh={refetch}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (isDeleted) {
      return (
        <EmptyState
          icon={UserX}
          tone="neutral"
          title="No longer in your list"
          message="This person was deleted, or merged with someone else.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return hasFailed ? (
      <LoadFailure error={error} onRetry={refetch} />
    ) : (
      <>
        <ListSkeleton round rowCount={1} />
        <ListSkeleton round rowCount={4} />
      </>
    );
  }

  return (
    <StackScreen title="Person">
      <ScrollBody>{renderPlaceholder()}</ScrollBody>
    </StackScreen>
  );
}
